import { CHANNELS } from '@/core/channels';
import type { ConnectedPort } from '@/midi/ConnectedPort';
import { isNoteOn, type TimedMessage } from '@/midi/messages';
import type { MidiBytes } from '@/midi/MidiOutput';

import type { Clock } from './Clock';
import { HeldNoteTable, type TimedNote } from './HeldNoteTable';

/** At one timestamp note-ons come last, so a monophonic synth never sees two notes overlap. */
function compareMessages(first: TimedMessage, second: TimedMessage): number {
  return (
    first.timestampMs - second.timestampMs ||
    Number(isNoteOn(first.bytes)) - Number(isNoteOn(second.bytes))
  );
}

/**
 * Sends notes and clock messages in timestamp order, and pairs each note-on with one note-off. A
 * sent message cannot be recalled, so nothing is stamped earlier than the message before it.
 */
export class MessageSender {
  private readonly heldNotes = new HeldNoteTable();
  /** The channels that have had a note since the last release. */
  private readonly usedChannels = new Set<number>();
  private lastTimestampMs = -Infinity;

  constructor(
    private readonly port: ConnectedPort,
    private readonly clock: Clock
  ) {}

  hasHeldNotes(): boolean {
    return !this.heldNotes.isEmpty();
  }

  /** Returns the earliest timestamp that follows every message sent so far. */
  getEarliestTimestampMs(): number {
    return Math.max(this.clock.getTimeMs(), this.lastTimestampMs);
  }

  /** Sends `notes`, `clockMessages` and the note-offs that are due by `horizonMs`. */
  sendWindow(
    notes: readonly TimedNote[],
    clockMessages: readonly TimedMessage[],
    horizonMs: number
  ): void {
    if (!this.port.isOpen()) return;
    for (const { channel } of notes) this.usedChannels.add(channel);
    const messages = [
      ...clockMessages,
      ...this.heldNotes.holdNotes(notes),
      ...this.heldNotes.releaseEndedNotes(horizonMs),
    ];
    this.sendMessages(messages.sort(compareMessages));
  }

  /** Sends `bytes` as early as the order allows. */
  appendMessage(bytes: MidiBytes): void {
    this.sendMessages([{ bytes, timestampMs: this.getEarliestTimestampMs() }]);
  }

  /** Sends a note-off for each held note, and then CC 123 on the channels in `channelScope`. */
  releaseHeldNotes(channelScope: 'used' | 'all'): void {
    const timestampMs = this.getEarliestTimestampMs();
    this.sendMessages(this.heldNotes.releaseAllNotes(timestampMs));
    for (const channel of channelScope === 'all' ? CHANNELS : this.usedChannels) {
      this.port.sendAllNotesOff(channel, timestampMs);
    }
    this.usedChannels.clear();
    this.lastTimestampMs = timestampMs;
  }

  private sendMessages(messages: readonly TimedMessage[]): void {
    for (const { bytes, timestampMs } of messages) {
      this.lastTimestampMs = Math.max(timestampMs, this.lastTimestampMs);
      this.port.sendMessage(bytes, this.lastTimestampMs);
    }
  }
}

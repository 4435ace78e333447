import { INSTANT_MS } from '@/core/math';
import type { RandomSource } from '@/core/random';
import type { Note, SequencerEvents } from '@/core/sequencer/events';
import { NoteQuantizer } from '@/core/sequencer/NoteQuantizer';
import { Sequencer } from '@/core/sequencer/Sequencer';
import type { ConnectedPort } from '@/midi/ConnectedPort';
import { STATUS_BYTES } from '@/midi/messages';
import { useLayerStore } from '@/stores/layerStore';

import type { Clock } from './Clock';
import type { DisplayTimeline } from './DisplayTimeline';
import type { TimedNote } from './HeldNoteTable';
import type { MessageSender } from './MessageSender';
import { MidiClockGenerator } from './MidiClockGenerator';
import type { PlaybackWarnings } from './PlaybackWarnings';
import { readSequencerInput, writeSequencerState } from './storeSync';

export const LOOKAHEAD_MS = 80;
const MAX_WINDOW_MS = 20;
/** A tick that has used this much time starts no further window, so touches are still handled. */
const TICK_BUDGET_MS = 10;
/** A note-on that is more overdue than this is dropped. */
const MAX_NOTE_DELAY_MS = 30;
/** Playback that is further behind than this stops catching up and resumes from where it was. */
const MAX_BACKLOG_MS = 1000;
const INSTANTS_PER_MS = 1 / INSTANT_MS;

export interface RunDependencies {
  readonly clock: Clock;
  readonly random: RandomSource;
  readonly port: ConnectedPort;
  readonly sender: MessageSender;
  readonly timeline: DisplayTimeline;
  readonly warnings: PlaybackWarnings;
}

/** Playback from one Run to its Stop. Maps the sequencer's time since Run onto the `Clock`. */
export class PlaybackRun {
  private readonly sequencer: Sequencer;
  private readonly quantizer = new NoteQuantizer();
  private readonly midiClock = new MidiClockGenerator();
  /** The `Clock` time of beat 0. */
  private originMs: number;
  private isLayerDragged = useLayerStore.getState().isDragged;

  constructor(private readonly dependencies: RunDependencies) {
    this.sequencer = new Sequencer(readSequencerInput(), dependencies.random);
    this.originMs = dependencies.sender.getEarliestTimestampMs();
  }

  /** Returns the `Clock` time up to which messages have been sent. */
  getHorizonMs(): number {
    return this.toTimestampMs(this.sequencer.timeMs);
  }

  /** Applies the edits in the stores and moves the horizon toward `LOOKAHEAD_MS` from now. */
  advanceHorizon(): void {
    const { clock, timeline } = this.dependencies;
    const tickStartMs = clock.getTimeMs();
    this.applyEdits();
    if (tickStartMs - this.getHorizonMs() > MAX_BACKLOG_MS) this.skipBacklog();

    const targetMs = tickStartMs + LOOKAHEAD_MS - this.originMs;
    while (this.sequencer.timeMs < targetMs) {
      this.playWindow(Math.min(this.sequencer.timeMs + MAX_WINDOW_MS, targetMs));
      if (clock.getTimeMs() - tickStartMs >= TICK_BUDGET_MS) break;
    }
    writeSequencerState(this.sequencer);
    timeline.publishChanges();
  }

  restartPlayhead(playheadId: string): void {
    this.sequencer.resetPlayhead(playheadId);
  }

  discardWaitingNotes(): void {
    this.quantizer.discardWaitingNotes();
  }

  /** If the clock is still switched on, the next tick schedules Start for the next bar. */
  stopMidiClock(): void {
    const hadStarted = this.midiClock.disable();
    if (hadStarted) this.dependencies.sender.appendMessage([STATUS_BYTES.clockStop]);
  }

  private applyEdits(): void {
    const input = readSequencerInput();
    this.sequencer.applyInput(input);
    this.restoreKeyframesAfterLayerDrag();
    this.quantizer.setIntervalBeats(input.settings.quantizeBeats);
    if (input.settings.sendClock && this.dependencies.port.isOpen()) {
      this.midiClock.enable(this.sequencer.beatMotion, this.sequencer.timeMs);
    } else {
      this.stopMidiClock();
    }
  }

  /** A drag halts its layer on screen, even one that begins and ends between two ticks. */
  private restoreKeyframesAfterLayerDrag(): void {
    const { isDragged } = useLayerStore.getState();
    if (isDragged !== this.isLayerDragged) this.sequencer.emitAllKeyframes();
    this.isLayerDragged = isDragged;
  }

  private skipBacklog(): void {
    const { sender, warnings } = this.dependencies;
    sender.releaseHeldNotes('used');
    this.discardWaitingNotes();
    this.originMs = sender.getEarliestTimestampMs() - this.sequencer.timeMs;
    this.sequencer.emitAllKeyframes();
    warnings.reportOverload();
  }

  private playWindow(latestEndMs: number): void {
    const { clock, sender, timeline, warnings } = this.dependencies;
    const earliestStartMs = clock.getTimeMs() - MAX_NOTE_DELAY_MS;
    const events = this.sequencer.advanceTo(latestEndMs);
    const { beatMotion, timeMs: windowEndMs } = this.sequencer;

    const timedNotes: TimedNote[] = [];
    for (const note of this.quantizer.quantizeNotes(events.notes, beatMotion, windowEndMs)) {
      const timedNote = this.toTimedNote(note);
      if (timedNote.startMs < earliestStartMs) continue;
      timedNotes.push(timedNote);
      timeline.addFlash(note, timedNote.startMs, 'note');
    }
    const clockMessages = this.midiClock
      .takeDueEvents(beatMotion, windowEndMs)
      .map(({ status, timeMs }) => ({ bytes: [status], timestampMs: this.toTimestampMs(timeMs) }));
    sender.sendWindow(timedNotes, clockMessages, this.getHorizonMs());

    this.addTimelineEvents(events);
    if (events.outOfRangeNotes.length > 0) warnings.reportOutOfRangeNote(events.outOfRangeNotes[0]);
  }

  private addTimelineEvents({ controlHits, layerKeyframes, waveKeyframes }: SequencerEvents): void {
    const { timeline } = this.dependencies;
    for (const hit of controlHits) {
      timeline.addFlash(hit, this.toTimestampMs(hit.timeMs), 'control');
    }
    for (const keyframe of layerKeyframes) timeline.addLayerKeyframe(this.toClockTime(keyframe));
    timeline.addWaveKeyframes(waveKeyframes.map((keyframe) => this.toClockTime(keyframe)));
  }

  private toTimedNote({ timeMs, channel, pitch, velocity, lengthBeats }: Note): TimedNote {
    const startMs = this.toTimestampMs(timeMs);
    const endMs = this.toTimestampMs(timeMs + lengthBeats / this.sequencer.beatMotion.speedPerMs);
    return { channel, pitch, velocity, startMs, endMs };
  }

  private toClockTime<Keyframe extends { timeMs: number }>(keyframe: Keyframe): Keyframe {
    return { ...keyframe, timeMs: this.toTimestampMs(keyframe.timeMs) };
  }

  /** Rounds to a whole instant, so that floating-point error cannot reorder coinciding messages. */
  private toTimestampMs(timeMs: number): number {
    return this.originMs + Math.round(timeMs * INSTANTS_PER_MS) / INSTANTS_PER_MS;
  }
}

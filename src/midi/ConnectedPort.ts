import type { MidiBytes, MidiOutput } from './MidiOutput';
import { selectIsConnected, useOutputStore } from './outputStore';

/** Sends to the selected output while it is connected, and drops each message that fails. */
export class ConnectedPort {
  constructor(private readonly midiOutput: Pick<MidiOutput, 'send' | 'allNotesOff'>) {}

  isOpen(): boolean {
    return selectIsConnected(useOutputStore.getState());
  }

  sendMessage(bytes: MidiBytes, timestampMs: number): void {
    this.attemptSend(() => this.midiOutput.send(bytes, timestampMs));
  }

  sendAllNotesOff(channel: number, timestampMs: number): void {
    this.attemptSend(() => this.midiOutput.allNotesOff(channel, timestampMs));
  }

  private attemptSend(send: () => void): void {
    if (!this.isOpen()) return;
    try {
      send();
    } catch {
      // A port can vanish before its `disconnected` event arrives; that event informs the user.
    }
  }
}

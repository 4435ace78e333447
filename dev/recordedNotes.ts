import { STATUS_BYTES } from '@/midi/messages';

import type { RecordedMessage } from './FakeMidiOutput';

interface Recording {
  readonly messages: readonly RecordedMessage[];
}

/** `channel` is 1-16. */
interface ChannelMessage {
  readonly outputId: string;
  readonly timestampMs: number;
  readonly channel: number;
}

export interface NoteMessage extends ChannelMessage {
  readonly kind: 'on' | 'off';
  readonly pitch: number;
  readonly velocity: number;
}

export interface ControlChange extends ChannelMessage {
  readonly value: number;
}

function hasStatus({ bytes }: RecordedMessage, status: number): boolean {
  return (bytes[0] & 0xf0) === status;
}

function decodeChannelMessage({ outputId, timestampMs, bytes }: RecordedMessage): ChannelMessage {
  return { outputId, timestampMs, channel: (bytes[0] & 0x0f) + 1 };
}

/** Returns the note-ons and note-offs in the order sent. */
export function getSentNoteMessages({ messages }: Recording): NoteMessage[] {
  return messages
    .filter(
      (message) =>
        hasStatus(message, STATUS_BYTES.noteOn) || hasStatus(message, STATUS_BYTES.noteOff)
    )
    .map((message) => ({
      ...decodeChannelMessage(message),
      kind: hasStatus(message, STATUS_BYTES.noteOn) ? 'on' : 'off',
      pitch: message.bytes[1],
      velocity: message.bytes[2],
    }));
}

export function getSentNoteOns(recording: Recording): NoteMessage[] {
  return getSentNoteMessages(recording).filter(({ kind }) => kind === 'on');
}

function getSentNoteOffs(recording: Recording): NoteMessage[] {
  return getSentNoteMessages(recording).filter(({ kind }) => kind === 'off');
}

export function getNoteOnTimesMs(recording: Recording): number[] {
  return getSentNoteOns(recording).map(({ timestampMs }) => timestampMs);
}

export function getNoteOffTimesMs(recording: Recording): number[] {
  return getSentNoteOffs(recording).map(({ timestampMs }) => timestampMs);
}

/** Returns one list for each output, channel and pitch, in the order sent. */
export function groupNoteMessages(recording: Recording): NoteMessage[][] {
  const groups: Record<string, NoteMessage[]> = {};
  for (const message of getSentNoteMessages(recording)) {
    (groups[`${message.outputId} ${message.channel} ${message.pitch}`] ??= []).push(message);
  }
  return Object.values(groups);
}

/** Returns the note-ons that no note-off has followed. */
export function getHeldNotes(recording: Recording): NoteMessage[] {
  return groupNoteMessages(recording)
    .flatMap((group) => group.slice(-1))
    .filter(({ kind }) => kind === 'on');
}

export function getSentControlChanges(
  { messages }: Recording,
  controller: number
): ControlChange[] {
  return messages
    .filter((message) => hasStatus(message, STATUS_BYTES.controlChange))
    .filter(({ bytes }) => bytes[1] === controller)
    .map((message) => ({ ...decodeChannelMessage(message), value: message.bytes[2] }));
}

/** `status` is that of a clock pulse, Start or Stop. */
export function getClockMessageTimesMs({ messages }: Recording, status: number): number[] {
  return messages.filter(({ bytes }) => bytes[0] === status).map(({ timestampMs }) => timestampMs);
}

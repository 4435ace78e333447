import { BEATS_PER_BAR } from '@/core/settings';

/** Returns, for example, "1 trigger" or "3 triggers". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : `${value}`;
}

/** Rounds to two decimal places. */
export function formatBeats(beats: number): string {
  return formatCount(Number(beats.toFixed(2)), 'beat');
}

export function formatNoteLength(lengthBeats: number): string {
  return lengthBeats === BEATS_PER_BAR ? '1 bar' : `1/${BEATS_PER_BAR / lengthBeats}`;
}

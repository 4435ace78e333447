import { CHANNELS } from './channels';
import type { LayerId } from './geometry/layer';
import { DEFAULT_PLAYHEAD_OPTIONS, type PlayheadOptions } from './geometry/playhead';
import type { TriggerType } from './geometry/trigger';
import type { Range } from './math';

export const BEATS_PER_BAR = 4;
export const BPM_RANGE: Range = { min: 20, max: 300 };
export const RATE_RANGE: Range = { min: 0.25, max: 4 };
export const CHANNEL_OFFSET_RANGE: Range = { min: 0, max: 15 };
export const MOD_VALUE_RANGE: Range = { min: 0, max: 127 };
export const GRID_SIZES: readonly number[] = [8, 16];
export const QUANTIZE_OPTIONS_BEATS: readonly (number | null)[] = [null, 0.25, 0.5, 1];
export const CYCLE_SYNC_OPTIONS_BEATS: readonly (number | null)[] = [null, 1, BEATS_PER_BAR];

export interface Settings {
  readonly bpm: number;
  /** Multiplies the speed of every wave. */
  readonly rate: number;
  readonly channelOffset: number;
  readonly ignoreT: boolean;
  /** A note-on waits for the next multiple of this many beats since Run. */
  readonly quantizeBeats: number | null;
  /** A new playhead, or a loop at its reach, waits for the next multiple of this many beats. */
  readonly cycleSyncBeats: number | null;
  readonly sendClock: boolean;
  /** The output that the user chose last. It is selected again whenever it appears. */
  readonly midiOutputId: string | null;
  readonly networkSessionEnabled: boolean;
  /** The CC 1 value of each channel, at index `channel - 1`. */
  readonly modValues: readonly number[];
  readonly gridSnap: boolean;
  readonly gridSize: number;
  readonly advance: boolean;
  readonly currentType: TriggerType;
  readonly currentLayer: LayerId;
  readonly currentLengthBeats: number;
  readonly currentPlayheadOptions: PlayheadOptions;
  readonly smallScreenNoticeSeen: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  bpm: 120,
  rate: 1,
  channelOffset: 0,
  ignoreT: false,
  quantizeBeats: null,
  cycleSyncBeats: null,
  sendClock: false,
  midiOutputId: null,
  networkSessionEnabled: false,
  modValues: CHANNELS.map(() => 0),
  gridSnap: false,
  gridSize: 8,
  advance: false,
  currentType: 'I',
  currentLayer: 'A',
  currentLengthBeats: 0.5,
  currentPlayheadOptions: DEFAULT_PLAYHEAD_OPTIONS,
  smallScreenNoticeSeen: false,
};

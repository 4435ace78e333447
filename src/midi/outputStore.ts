import { create } from 'zustand';

import type { MidiErrorCode, OutputInfo } from './MidiOutput';

/** Messages are sent only while the status is `connected`. */
export type Connection =
  | { readonly status: 'none'; readonly output?: undefined }
  | { readonly status: 'connecting' | 'connected' | 'disconnected'; readonly output: OutputInfo }
  | { readonly status: 'failed'; readonly output: OutputInfo; readonly errorCode?: MidiErrorCode };

/** Written by `OutputSelector` alone. */
interface OutputState {
  /** With distinct names. */
  readonly outputs: readonly OutputInfo[];
  readonly listStatus: 'ready' | 'unsupported' | 'failed';
  readonly connection: Connection;
}

export const useOutputStore = create<OutputState>(() => ({
  outputs: [],
  listStatus: 'ready',
  connection: { status: 'none' },
}));

export function selectIsConnected(state: OutputState): boolean {
  return state.connection.status === 'connected';
}

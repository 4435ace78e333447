import { alea } from 'seedrandom';

import type { PitchTable } from '@/core/pitch/pitchTable';
import type { RandomSource } from '@/core/random';
import type { Geometry } from '@/core/scene';
import type { Settings } from '@/core/settings';
import { selectIsConnected, useOutputStore } from '@/midi/outputStore';
import type { Clock } from '@/playback/Clock';
import { type Engine, startEngine } from '@/playback/startEngine';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { applySceneChanges } from '@/stores/sceneStore';

import { DESK_SYNTH, FakeMidiOutput } from './FakeMidiOutput';
import { resetStores } from './resetStores';
import { VirtualClock } from './VirtualClock';

export interface VirtualEngineOptions {
  readonly geometry?: Partial<Geometry>;
  readonly pitch?: PitchTable;
  readonly settings?: Partial<Settings>;
  readonly random?: RandomSource;
}

interface ConnectedEngine<EngineClock extends Clock> extends Engine {
  readonly clock: EngineClock;
  readonly midiOutput: FakeMidiOutput;
}

export type VirtualEngine = ConnectedEngine<VirtualClock>;

function waitUntilConnected(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useOutputStore.subscribe((state) => {
      if (!selectIsConnected(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Loads a scene into the real stores and starts the real engine, stopped and connected to a fake
 * output. The stores are global: dispose one engine before the next.
 */
export async function startConnectedEngine<EngineClock extends Clock>(
  clock: EngineClock,
  { geometry, pitch, settings, random = alea('isochron') }: VirtualEngineOptions
): Promise<ConnectedEngine<EngineClock>> {
  resetStores();
  applySceneChanges({ ...geometry, ...(pitch && { pitch }) });
  usePreferencesStore.setState({ ...settings, midiOutputId: DESK_SYNTH.id });

  const midiOutput = new FakeMidiOutput();
  const engine = startEngine({ midiOutput, clock, random });
  await waitUntilConnected();
  return { ...engine, clock, midiOutput };
}

/** Calls `startConnectedEngine` with a virtual clock at time 0. */
export function startVirtualEngine(options: VirtualEngineOptions = {}): Promise<VirtualEngine> {
  return startConnectedEngine(new VirtualClock(), options);
}

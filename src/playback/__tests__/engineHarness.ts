import { createTestGeometry } from '../../../dev/sceneFactories';
import { startVirtualEngine } from '../../../dev/startVirtualEngine';

/** Plays pitch 60 on channel 1 from 500 ms to 2,500 ms. */
export const LONG_NOTE_SCENE = {
  triggers: [{ id: 'trigger', lengthBeats: 4 }],
  playheads: [{ id: 'playhead' }],
};

let engine;

afterEach(() => engine?.dispose());

/**
 * Starts a stopped engine that is disposed after the test. Each option lists only the fields that
 * differ from the defaults, which play pitch 60 on channel 1 from 500 ms to 750 ms.
 */
export async function loadStoppedScene({ triggers, playheads, layers, ...options } = {}) {
  const geometry = createTestGeometry({ triggers, playheads, layers });
  engine = await startVirtualEngine({ geometry, ...options });
  return engine;
}

/** Presses Run at time 0 and plays until `timeMs`. The horizon is then exactly 80 ms later. */
export async function playSceneUntil(timeMs, scene) {
  const { clock, scheduler } = await loadStoppedScene(scene);
  scheduler.startPlayback();
  clock.advanceTo(timeMs);
  scheduler.runTick();
  return engine;
}

/** Runs no tick before `timeMs`, and one at that time. */
export function runNextTickAt({ clock, scheduler }, timeMs) {
  clock.jumpTo(timeMs);
  scheduler.runTick();
}

/** Returns `[timestampMs, ...bytes]` for each message. */
export function listMessages({ messages }) {
  return messages.map(({ timestampMs, bytes }) => [timestampMs, ...bytes]);
}

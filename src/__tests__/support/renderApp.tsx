import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { pressControl } from './controls';
import { setWindowSize, TABLET } from './device';
import { advanceClock } from './fakeTime';
import { createLiveRows } from './storedRows';
import { DESK_SYNTH, FakeMidiOutput } from '../../../dev/FakeMidiOutput';
import { InMemoryKeyValueStore } from '../../../dev/InMemoryKeyValueStore';
import { resetStores } from '../../../dev/resetStores';

export function createMidiOutput(outputs = [DESK_SYNTH]) {
  return new FakeMidiOutput({ outputs, platform: Platform.OS });
}

/** Launches the app as a new process would. The defaults are a fresh install on a tablet. */
export async function renderApp({
  midiOutput = createMidiOutput(),
  rows = {},
  keyValueStore = new InMemoryKeyValueStore(rows),
  windowSize = TABLET,
} = {}) {
  resetStores();
  await setWindowSize(windowSize);
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App midiOutput={midiOutput} keyValueStore={keyValueStore} />
    </Profiler>
  );
  await advanceClock(0);
  return { midiOutput, keyValueStore, windowSize, onCommit };
}

/** Launches the app with a stored scene, and with Desk synth as the stored output. */
export function renderScene({ midiOutput, windowSize, rows, settings, ...scene } = {}) {
  const liveRows = createLiveRows({
    ...scene,
    settings: { midiOutputId: DESK_SYNTH.id, smallScreenNoticeSeen: true, ...settings },
  });
  return renderApp({ midiOutput, windowSize, rows: { ...liveRows, ...rows } });
}

/** Calls `renderScene`, presses the rail button `modeLabel` and returns the MIDI output. */
export async function renderMode(modeLabel, scene) {
  const { midiOutput } = await renderScene(scene);
  await pressControl(modeLabel);
  return midiOutput;
}

/** Terminates `app` without a save, and launches it again on the same key-value store. */
export async function relaunchApp({ keyValueStore, windowSize }) {
  screen.unmount();
  await advanceClock(0);
  return renderApp({ keyValueStore, windowSize });
}

import { ROW_KEYS } from '@/storage/rowKeys';

import { createSampleRows, SAMPLE_SCENE } from './sampleRows';
import { saveScreenshot } from './saveScreenshot';
import { createRandomScene } from '../../dev/sceneFactories';
import { test } from '../support/fixtures';
import { createStoredRows } from '../support/storedRows';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 844, height: 390 };

/** Presses `labels` in turn and saves the resulting state. */
async function captureState(app, name, labels = []) {
  await app.press(...labels);
  await saveScreenshot(app.page, `state-${name}`);
}

test('the small-screen notice', async ({ app, page }) => {
  await page.setViewportSize(PHONE);
  await app.launch();
  await captureState(app, 'small-screen');
});

for (const viewport of [TABLET, PHONE]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('empty states and first steps', async ({ app }) => {
      await app.launch({ rows: createStoredRows({ settings: { midiOutputId: null } }) });
      await captureState(app, 'empty-note');
      await captureState(app, 'empty-edit', ['EDIT']);
      await captureState(app, 'empty-mute', ['MUTE']);
      await captureState(app, 'empty-slots', ['READ']);
      await captureState(app, 'examples', ['Start from an example']);
      await app.press('Cancel', 'NOTE', 'Advance');
      await app.tapPlane(0.35, 0.4);
      await app.tapPlane(0.7, 0.3);
      await captureState(app, 'step-playhead');
      await app.press('PLAY', 'Reach 25%');
      await app.longPressPlane(0.5, 0.55);
      await captureState(app, 'step-output');
      await captureState(app, 'step-run', ['MIDI', 'Desk synth']);
      await app.press('EDIT', 'Grid 8 × 8');
      await app.tapPlane(0.35, 0.4);
      await captureState(app, 'selected-trigger');
      await captureState(app, 'deleted', ['Delete trigger']);
    });

    test('a selected playhead, waiting waves and dropped notes', async ({ app }) => {
      const scene = { ...SAMPLE_SCENE, pitch: { ...SAMPLE_SCENE.pitch, root: 92 } };
      await app.launch({ rows: createSampleRows({ scene, settings: { cycleSyncBeats: 4 } }) });
      await app.press('EDIT', 'Run');
      await app.tapPlane(0.5, 0.5);
      await captureState(app, 'selected-playhead');
      await captureState(app, 'out-of-range', ['Octave +1', 'PITCH']);
    });

    test('a full plane', async ({ app }) => {
      const scene = createRandomScene({ seed: 'full', triggerCount: 256, playheadCount: 16 });
      await app.launch({ rows: createStoredRows({ scene }) });
      await app.press('Run');
      await app.tapPlane(0.5, 0.5);
      await captureState(app, 'limit-reached');
    });

    test('presets', async ({ app }) => {
      await app.launch({ rows: { ...createSampleRows(), [ROW_KEYS.getPresetKey(3)]: '{"vers' } });
      await captureState(app, 'slot-damaged', ['Run', 'READ']);
      await captureState(app, 'slot-read', [/^Slot 1,/]);
      await captureState(app, 'slot-erase', ['Cancel', 'WRITE', 'WRITE', /^Slot 1,/]);
      await captureState(app, 'slot-name', ['Cancel', 'ERASE', /^Slot 6,/]);
      await app.press('Cancel');
      await app.toggleMonitorSwitches('Saves fail');
      await captureState(app, 'slot-overwrite', [/^Slot 2,/]);
      await captureState(app, 'slot-save-failed', ['Save']);
    });

    test('outputs', async ({ app, page }) => {
      await app.launch({ rows: createSampleRows() });
      await app.press('Run', 'MIDI');
      await app.toggleMonitorSwitches('Plug Desk synth');
      await captureState(app, 'output-disconnected');
      await app.toggleMonitorSwitches('Plug duplicate name', 'Plug Desk synth');
      await captureState(app, 'output-reconnected');
      await app.toggleMonitorSwitches('Slow open', 'Port busy');
      await captureState(app, 'output-connecting', ['Pocket keys']);
      await page.getByText('Another app is using it.').waitFor();
      await captureState(app, 'output-failed');
    });

    test('no outputs', async ({ app }) => {
      await app.launch({ rows: createSampleRows({ settings: { midiOutputId: null } }) });
      await app.toggleMonitorSwitches('Plug Desk synth', 'Plug Pocket keys');
      await captureState(app, 'output-none', ['Run', 'MIDI']);
      await app.toggleMonitorSwitches('No MIDI feature');
      await captureState(app, 'output-unsupported');
    });

    test('Bluetooth', async ({ app }) => {
      const pairLabel = 'Pair a Bluetooth device';
      await app.launch({ rows: createSampleRows(), platform: 'android' });
      await captureState(app, 'bluetooth-scanning', ['Run', 'MIDI', pairLabel]);
      await app.toggleMonitorSwitches('No peripherals');
      await app.press('Close', pairLabel);
      await app.getControl('Scan again').waitFor();
      await captureState(app, 'bluetooth-nothing-found');
      await app.toggleMonitorSwitches('Bluetooth off');
      await captureState(app, 'bluetooth-off', ['Scan again']);
      await app.toggleMonitorSwitches('Bluetooth denied');
      await captureState(app, 'bluetooth-denied', ['Try again']);
    });

    test('the crash screen', async ({ app, page }) => {
      await app.launch({ rows: createSampleRows() });
      // React logs the error that this test provokes.
      await page.removeAllListeners('console', { behavior: 'ignoreErrors' });
      await app.toggleMonitorSwitches('Crash');
      await captureState(app, 'crash');
    });
  });
}

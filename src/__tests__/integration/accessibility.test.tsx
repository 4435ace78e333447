import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createIntegerSequence } from '@/core/math';

import { getSentControlChanges } from '../../../dev/recordedNotes';
import {
  adjustWithScreenReader,
  forEachMode,
  getAdjustable,
  getLabel,
  pressControl,
  pressControls,
} from '../support/controls';
import { advanceToNextToast } from '../support/fakeTime';
import { tapPlane } from '../support/gestures';
import { ONE_NOTE_SCENE } from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';
import { createPresetRow } from '../support/storedRows';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** Returns the host views of all pressable controls, whatever component renders them. */
function listPressables() {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onResponderRelease && props.onClick
  );
}

test('every pressable control in every mode has a role, a unique label and its state', async () => {
  await renderScene({ ...ONE_NOTE_SCENE, rows: createPresetRow(0, 'Verse') });

  function expectAccessibleControls(view) {
    const controls = listPressables().map((control) => ({
      view,
      label: getLabel(control),
      role: control.props.role ?? control.props.accessibilityRole,
      isChecked: control.props.accessibilityState?.checked,
    }));
    const incompleteControls = controls.filter(
      ({ label, role, isChecked }, index) =>
        !label ||
        controls.findIndex((other) => other.label === label) !== index ||
        (CHECKABLE_ROLES.includes(role) ? isChecked === undefined : role !== 'button')
    );
    // The rail alone has 13.
    expect(controls.length).toBeGreaterThan(13);
    expect(incompleteControls).toEqual([]);
  }

  await forEachMode(expectAccessibleControls);
  await pressControl('EDIT');
  await tapPlane(0.625, 0.5);
  expectAccessibleControls('selected trigger');
  await tapPlane(0.5, 0.5);
  expectAccessibleControls('selected playhead');
});

describe('a screen reader', () => {
  test.each([
    ['Rate', 'PLAY', '×1.19', '×0.84'],
    ['Tempo', 'EDIT', '125 BPM', '115 BPM'],
    ['Layer A angle', 'SPIN', '15°', '345°'],
    ['Layer B angle', 'SPIN', '15°', '345°'],
    ['Layer A speed', 'SPIN', '+3 degrees a second', '-3 degrees a second'],
    ['Layer B speed', 'SPIN', '+3 degrees a second', '-3 degrees a second'],
  ])(
    'adjusts %s in %s up to %s and down to %s',
    async (name, mode, increasedText, decreasedText) => {
      await renderApp();
      await pressControl(mode);

      await adjustWithScreenReader(name, 'increment');
      expect(getAdjustable(name)).toHaveAccessibilityValue({ text: increasedText });

      await adjustWithScreenReader(name, 'decrement');
      await adjustWithScreenReader(name, 'decrement');
      expect(getAdjustable(name)).toHaveAccessibilityValue({ text: decreasedText });
    }
  );

  test.each([
    ['increment', 72],
    ['decrement', 56],
  ])('can %s each MOD slider from 64 to %i', async (actionName, value) => {
    const { midiOutput } = await renderScene({ settings: { modValues: Array(16).fill(64) } });
    const channels = createIntegerSequence(16, 1);
    await pressControl('MOD');

    for (const channel of channels) {
      await adjustWithScreenReader(`Mod wheel, channel ${channel}`, actionName);
    }

    expect(getSentControlChanges(midiOutput, 1)).toMatchObject(
      channels.map((channel) => ({ channel, value }))
    );
  });

  test('announces the new angle of a dial that is adjusted during playback', async () => {
    await renderApp();
    await pressControls('SPIN', 'Run');

    await adjustWithScreenReader('Layer A angle', 'increment');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['15°']]);
  });

  test('announces a toast', async () => {
    await renderScene(ONE_NOTE_SCENE);

    await pressControls('EDIT', 'Clear all');
    await advanceToNextToast();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Plane cleared']]);
  });
});

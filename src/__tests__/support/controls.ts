import Slider from '@react-native-community/slider';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceClock, runAction } from './fakeTime';

/** In an order in which each label is on the rail: WRITE becomes ERASE on its second press. */
export const MODE_LABELS = 'PLAY NOTE EDIT MUTE ROOT PITCH SPIN MIDI WRITE ERASE READ MOD'.split(
  ' '
);

const HOLD_STEP_MS = 40;

export function pressControl(label) {
  const control = screen.getByLabelText(label);
  return runAction(() => fireEvent.press(control));
}

export async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

/** Opens each mode in turn, and calls `visitMode` with its label. */
export async function forEachMode(visitMode) {
  for (const label of MODE_LABELS) {
    await pressControl(label === 'ERASE' ? 'WRITE' : label);
    await visitMode(label);
  }
}

/** Time advances in steps, so that React renders between the repeats of a held button. */
export function holdControl(label, durationMs) {
  async function advanceTimers(delayMs) {
    let remainingMs = delayMs;
    do {
      await advanceClock(Math.min(remainingMs, HOLD_STEP_MS));
      remainingMs -= HOLD_STEP_MS;
    } while (remainingMs > 0);
  }
  const user = userEvent.setup({ advanceTimers });
  return user.longPress(screen.getByLabelText(label), { duration: durationMs });
}

export function getAdjustable(name) {
  return screen.getByRole('adjustable', { name });
}

/** Moves the thumb of a horizontal slider to the step nearest `fraction` (0-1) of its track. */
export function moveSlider(name, fraction) {
  const slider = getAdjustable(name).findByType(Slider);
  const position = Math.round(fraction * slider.props.maximumValue);
  return runAction(() => fireEvent(slider, 'valueChange', position));
}

/** `actionName` is `increment` or `decrement`. */
export function adjustWithScreenReader(name, actionName) {
  const control = getAdjustable(name);
  return runAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } })
  );
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the MIDI note numbers that PITCH shows for the types I-VII. */
export function getPitchReadouts() {
  return screen
    .getAllByLabelText(/^Type \w+ note:/)
    .map((readout) => Number(getLabel(readout).match(/ (\d+)/)[1]));
}

/** Requires WRITE mode. `slotNumber` is 1-16. */
export async function savePreset(slotNumber, name) {
  await pressControl(new RegExp(`^Slot ${slotNumber},`));
  fireEvent.changeText(screen.getByLabelText('Preset name'), name);
  await pressControl('Save');
}

import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, pressControls, savePreset } from '../support/controls';
import { advanceClock, advanceToNextToast } from '../support/fakeTime';
import {
  getSentPitches,
  ONE_NOTE_SCENE,
  REPEATING_NOTE_SCENE,
  runPlayback,
} from '../support/playback';
import { renderApp, renderScene } from '../support/renderApp';
import { createPresetRow } from '../support/storedRows';
import { getPlaneContents } from '../support/timeplane';

const VERSE_ROW = createPresetRow(0, 'Verse', { ...ONE_NOTE_SCENE, pitch: { root: 48 } });
const VERSE_SLOT = 'Slot 1, Verse, 5 Mar 2026';

describe('WRITE', () => {
  test.each([
    ['only spaces', '   ', 'Preset 3'],
    ['accents', 'Étude à deux', 'Étude à deux'],
    ['quotes and markup', '"A" \'b\' <i>&amp;</i>', '"A" \'b\' <i>&amp;</i>'],
    ['an emoji at the 24th character', 'abcdefghijklmnopqrstuvw👩‍🎤xyz', 'abcdefghijklmnopqrstuvw👩‍🎤'],
  ])('a name with %s is stored and shown', async (_kind, typedName, expectedName) => {
    const { keyValueStore } = await renderApp();
    await pressControl('WRITE');

    await savePreset(3, typedName);

    expect(within(screen.getByLabelText(/^Slot 3,/)).getByText(expectedName)).toBeOnTheScreen();
    expect(JSON.parse(keyValueStore.items.get('isochron.preset.2')).name).toBe(expectedName);
  });

  test('the name dialog of a used slot says which preset it replaces', async () => {
    await renderApp({ rows: VERSE_ROW });

    await pressControls('WRITE', VERSE_SLOT);

    expect(screen.getByText('This replaces “Verse”.')).toBeOnTheScreen();
  });

  test('typing at the start of a full name keeps its end', async () => {
    await renderApp();
    await pressControls('WRITE', 'Slot 1, empty');

    fireEvent.changeText(screen.getByLabelText('Preset name'), 'abcdefghijklmnopqrstuvwx');
    fireEvent.changeText(screen.getByLabelText('Preset name'), '1abcdefghijklmnopqrstuvwx');

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('abcdefghijklmnopqrstuvwx');
  });

  describe('when the write fails', () => {
    beforeEach(async () => {
      const { keyValueStore } = await renderApp({ rows: VERSE_ROW });
      keyValueStore.failOperation('write');
      await pressControl('WRITE');
      await savePreset(1, 'Chorus');
    });

    test('the dialog says so and keeps the typed name', () => {
      expect(screen.getByText(/^It couldn’t be saved/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Chorus');
    });

    test('the slot shows what it held before', async () => {
      await pressControl('Cancel');

      expect(screen.getByLabelText(VERSE_SLOT)).toBeOnTheScreen();
    });
  });
});

describe('erase mode', () => {
  test('a tap on ERASE returns to WRITE', async () => {
    await renderApp();

    await pressControls('WRITE', 'WRITE', 'ERASE');

    expect(screen.getByRole('heading')).toHaveTextContent('Write');
  });

  test('Cancel keeps the preset', async () => {
    await renderApp({ rows: VERSE_ROW });

    await pressControls('WRITE', 'WRITE', VERSE_SLOT, 'Cancel');

    expect(screen.getByLabelText(VERSE_SLOT)).toBeOnTheScreen();
  });

  test('a failed erase is reported and keeps the preset', async () => {
    const { keyValueStore } = await renderApp({ rows: VERSE_ROW });
    keyValueStore.failOperation('remove');

    await pressControls('WRITE', 'WRITE', VERSE_SLOT, 'Erase');
    expect(screen.getByText(/^It couldn’t be erased/)).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(screen.getByLabelText(VERSE_SLOT)).toBeOnTheScreen();
  });

  test('a damaged slot can be erased', async () => {
    await renderApp({ rows: { 'isochron.preset.0': '{' } });

    await pressControls('WRITE', 'WRITE', 'Slot 1, damaged', 'Erase');

    expect(screen.getByLabelText('Slot 1, empty')).toBeOnTheScreen();
  });
});

describe('READ', () => {
  test.each([
    ['All', '1 trigger, 1 playhead', 'I plays C2'],
    ['Pitch only', '0 triggers, 0 playheads', 'I plays C2'],
    ['Geometry only', '1 trigger, 1 playhead', 'I plays C3'],
  ])('%s leaves %s, and %s', async (scope, expectedContents, expectedPitchLabel) => {
    await renderApp({ rows: VERSE_ROW });

    await pressControls('READ', VERSE_SLOT, scope);

    expect(getPlaneContents()).toBe(expectedContents);
    expect(screen.getByLabelText(expectedPitchLabel)).toBeOnTheScreen();
  });

  test('an empty slot is disabled', async () => {
    await renderApp({ rows: VERSE_ROW });

    await pressControl('READ');

    expect(screen.getByLabelText('Slot 2, empty')).toBeDisabled();
  });

  test('with all slots empty, the panel points to WRITE', async () => {
    await renderApp();

    await pressControl('READ');

    expect(screen.getByText('No presets yet. Save one in WRITE.')).toBeOnTheScreen();
  });

  test('a preset that is read during playback plays without another Run', async () => {
    const { midiOutput } = await renderScene({ rows: VERSE_ROW });
    await runPlayback(100);

    await pressControls('READ', VERSE_SLOT, 'All');
    await advanceClock(700);

    expect(getSentPitches(midiOutput)).toEqual([48]);
  });

  test('the toast of a read undoes it', async () => {
    await renderScene({ ...REPEATING_NOTE_SCENE, rows: VERSE_ROW });
    await pressControls('READ', VERSE_SLOT, 'All');
    await advanceToNextToast();

    await pressControl('Undo: “Verse” loaded');

    expect(getPlaneContents()).toBe('2 triggers, 1 playhead');
    expect(screen.getByLabelText('I plays C3')).toBeOnTheScreen();
  });
});

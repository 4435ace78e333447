import { assert, double, property } from 'fast-check';

import { addPlayhead } from '@/stores/edits/playheadEdits';
import { addTrigger } from '@/stores/edits/triggerEdits';
import { setLayerAngle, setLayerSpeed } from '@/stores/layerStore';
import {
  setBpm,
  setChannelOffset,
  setModValue,
  setRate,
  usePreferencesStore,
} from '@/stores/preferencesStore';
import { getScene } from '@/stores/sceneStore';

import { resetStores } from '../../../dev/resetStores';
import { parseRow, serializeRow } from '../rowFormat';
import { ROW_KEYS } from '../rowKeys';
import { geometrySchema, pitchSchema, presetSchema, settingsSchema } from '../rowSchemas';
import { getFixtureValue } from './storageHarness';

const geometry = getFixtureValue(ROW_KEYS.geometry);
const pitch = getFixtureValue(ROW_KEYS.pitch);
const settings = getFixtureValue(ROW_KEYS.settings);
const preset = getFixtureValue(ROW_KEYS.getPresetKey(0));
const [trigger] = geometry.triggers;
const [playhead] = geometry.playheads;
const [layerA, layerB] = geometry.layers;

describe('values that the app can produce', () => {
  const finiteNumbers = double({ min: -1000, max: 1000, noNaN: true });

  beforeEach(resetStores);

  test('a full plane with triggers in the corners of rotated layers loads unchanged', () => {
    for (let index = 0; index < 256; index++) {
      addTrigger({ x: index % 2, y: 1 }, { A: (index * 5) % 360, B: 0 });
    }
    for (let index = 0; index < 16; index++) addPlayhead({ x: 0, y: 1 }, { looping: true });

    expect(parseRow(serializeRow(getScene().geometry), geometrySchema)).toEqual(
      getScene().geometry
    );
  });

  test('the geometry is valid after any angle and speed', () => {
    assert(
      property(finiteNumbers, (value) => {
        setLayerAngle('A', value);
        setLayerSpeed('B', value);
        expect(parseRow(serializeRow(getScene().geometry), geometrySchema)).not.toBeNull();
      }),
      { examples: [[360], [-1e-13], [-1e-20]] }
    );
  });

  test('the settings are valid after any input to their setters', () => {
    assert(
      property(finiteNumbers, (value) => {
        setBpm(value);
        setRate(value);
        setChannelOffset(value);
        setModValue(16, value);
        expect(
          parseRow(serializeRow(usePreferencesStore.getState()), settingsSchema)
        ).not.toBeNull();
      }),
      { examples: [[Math.SQRT2], [-1000], [1000]] }
    );
  });
});

test.each([
  ['two triggers with one id', { triggers: [trigger, trigger] }],
  ['a playhead with the id of a trigger', { playheads: [{ ...playhead, id: trigger.id }] }],
  ['a trigger more than 0.21 outside the square', { triggers: [{ ...trigger, x: 1.22 }] }],
  ['an unknown trigger type', { triggers: [{ ...trigger, type: 'VIII' }] }],
  ['note length 0', { triggers: [{ ...trigger, lengthBeats: 0 }] }],
  [
    '17 playheads',
    { playheads: Array.from({ length: 17 }, (_, index) => ({ ...playhead, id: `id-${index}` })) },
  ],
  ['divider 0', { playheads: [{ ...playhead, dividerOpts: [0] }] }],
  ['channel 17', { playheads: [{ ...playhead, channelOpts: [17] }] }],
  ['an unknown rotate angle', { playheads: [{ ...playhead, rotateAngle: 60 }] }],
  ['one layer', { layers: [layerA] }],
  ['layer B before layer A', { layers: [layerB, layerA] }],
  ['angle 360', { layers: [{ ...layerA, angleDeg: 360 }, layerB] }],
  ['spin speed 61', { layers: [{ ...layerA, speedDegPerSec: 61 }, layerB] }],
])('a geometry with %s is invalid', (_, changes) => {
  expect(geometrySchema.safeParse({ ...geometry, ...changes }).success).toBe(false);
});

test.each([
  ['root 128', { root: 128 }],
  ['a fractional root', { root: 60.5 }],
  ['six intervals', { intervals: pitch.intervals.slice(1) }],
  ['semi 8', { intervals: Array(7).fill({ oct: 0, semi: 8 }) }],
  ['an unknown pattern', { scalePattern: 'blues' }],
  ['degree 7', { scaleDegree: 7 }],
])('a pitch table with %s is invalid', (_, changes) => {
  expect(pitchSchema.safeParse({ ...pitch, ...changes }).success).toBe(false);
});

test.each([
  { bpm: 301 },
  { rate: 0.24 },
  { channelOffset: 16 },
  { gridSize: 0 },
  { quantizeBeats: 0 },
  { cycleSyncBeats: 2 },
  { modValues: [0] },
])('settings with %j are invalid', (changes) => {
  expect(settingsSchema.safeParse({ ...settings, ...changes }).success).toBe(false);
});

test.each([
  { slot: 16 },
  { name: '' },
  { name: 'a'.repeat(25) },
  { savedAt: '2027-02-30T00:00:00.000Z' },
  { geometry: null },
  { pitch: null },
])('a preset with %j is invalid', (changes) => {
  expect(presetSchema.safeParse({ ...preset, ...changes }).success).toBe(false);
});

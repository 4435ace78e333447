import { resetStores } from '../../../dev/resetStores';
import {
  setBpm,
  setChannelOffset,
  setModValue,
  setRate,
  usePreferencesStore,
} from '../preferencesStore';

beforeEach(resetStores);

test.each([
  ['bpm', 19, 20, setBpm],
  ['bpm', 301, 300, setBpm],
  ['bpm', 99.6, 100, setBpm],
  ['rate', 0, 0.25, setRate],
  ['rate', 5, 4, setRate],
  ['channelOffset', -1, 0, setChannelOffset],
  ['channelOffset', 16, 15, setChannelOffset],
])('a %s of %d is stored as %d', (field, value, expected, setValue) => {
  setValue(value);
  expect(usePreferencesStore.getState()[field]).toBe(expected);
});

test('a mod value is stored for its channel as an integer in 0-127', () => {
  setModValue(1, 63.6);
  setModValue(3, 200);
  expect(usePreferencesStore.getState().modValues.slice(0, 4)).toEqual([64, 0, 127, 0]);
});

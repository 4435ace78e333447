import { resetStores } from '../../../dev/resetStores';
import { resetLayers, setLayerAngle, setLayerSpeed, useLayerStore } from '../layerStore';

beforeEach(resetStores);

test('angles are stored modulo 360', () => {
  setLayerAngle('A', 370);
  setLayerAngle('B', -90);
  expect(useLayerStore.getState().layers).toMatchObject([{ angleDeg: 10 }, { angleDeg: 270 }]);
});

test('speeds are clamped to 60° a second in either direction', () => {
  setLayerSpeed('A', 61);
  setLayerSpeed('B', -61);
  expect(useLayerStore.getState().layers).toMatchObject([
    { speedDegPerSec: 60 },
    { speedDegPerSec: -60 },
  ]);
});

test('reset zeroes the angle and speed of both layers', () => {
  setLayerAngle('A', 10);
  setLayerSpeed('B', 20);
  resetLayers();
  expect(useLayerStore.getState().layers).toEqual([
    { layer: 'A', angleDeg: 0, speedDegPerSec: 0 },
    { layer: 'B', angleDeg: 0, speedDegPerSec: 0 },
  ]);
});

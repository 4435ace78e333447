import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { undoEdit } from '@/stores/historyStore';
import { setLayerAngle } from '@/stores/layerStore';
import { getScene } from '@/stores/sceneStore';

import { resetStores } from '../../../../dev/resetStores';
import { createLayers, createPlayhead, createTrigger } from '../../../../dev/sceneFactories';
import { loadScene } from '../loadScene';

const PRESET = {
  name: 'Preset 1',
  geometry: {
    triggers: [createTrigger({ x: 0.1 })],
    playheads: [createPlayhead({ x: 0.2 })],
    layers: createLayers({ A: { angleDeg: 90 } }),
  },
  pitch: { ...DEFAULT_PITCH_TABLE, root: 48 },
};
const LOADED_GEOMETRY = {
  triggers: [{ x: 0.1 }],
  playheads: [{ x: 0.2 }],
  layers: [{ angleDeg: 90 }, { angleDeg: 0 }],
};
const PREVIOUS_GEOMETRY = {
  triggers: [],
  playheads: [],
  layers: [{ angleDeg: 30 }, { angleDeg: 0 }],
};

beforeEach(() => {
  resetStores();
  setLayerAngle('A', 30);
});

test.each([
  ['all', LOADED_GEOMETRY, 48],
  ['geometry', LOADED_GEOMETRY, 60],
  ['pitch', PREVIOUS_GEOMETRY, 48],
])('reading %s replaces that and keeps the rest', (scope, geometry, root) => {
  loadScene(PRESET, scope);
  expect(getScene()).toMatchObject({ geometry, pitch: { root } });
});

test('one undo reverts a read, including the layers', () => {
  loadScene(PRESET, 'all');
  undoEdit();
  expect(getScene()).toMatchObject({ geometry: PREVIOUS_GEOMETRY, pitch: { root: 60 } });
});

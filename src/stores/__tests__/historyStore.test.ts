import { resetStores } from '../../../dev/resetStores';
import { createTrigger } from '../../../dev/sceneFactories';
import { setSelectedId, useEditorStore } from '../editorStore';
import { setRoot } from '../edits/pitchEdits';
import { moveTrigger } from '../edits/triggerEdits';
import { commitEdit, redoEdit, undoEdit, useHistoryStore } from '../historyStore';
import { setLayerAngle, setLayerSpeed } from '../layerStore';
import { applySceneChanges, flipTriggerMutes, getScene } from '../sceneStore';
import { removeDragPoint, setDragPoint } from '../touchStore';

const getRoot = () => getScene().pitch.root;

beforeEach(resetStores);

test('undo and redo step through the edits in order', () => {
  setRoot(61);
  setRoot(62);
  const roots = [undoEdit, undoEdit, redoEdit, redoEdit].map((applyStep) => {
    applyStep();
    return getRoot();
  });
  expect(roots).toEqual([61, 60, 61, 62]);
});

test('undo and redo do nothing while the history is empty', () => {
  undoEdit();
  redoEdit();
  expect(useHistoryStore.getState()).toEqual({ undoSteps: [], redoSteps: [] });
});

test('a new edit discards the redo steps', () => {
  setRoot(61);
  undoEdit();
  setRoot(70);
  redoEdit();
  expect(getRoot()).toBe(70);
});

test('the history holds the last 100 steps', () => {
  for (let root = 1; root <= 105; root++) setRoot(root);
  for (let count = 0; count < 105; count++) undoEdit();
  expect(getRoot()).toBe(5);
});

test('the edits of one gesture are one step', () => {
  setRoot(61);
  setRoot(62, { isContinuation: true });
  setRoot(63, { isContinuation: true });
  undoEdit();
  expect(getRoot()).toBe(60);
  redoEdit();
  expect(getRoot()).toBe(63);
});

test('one drag is one undo step', () => {
  applySceneChanges({ triggers: [createTrigger({ id: 'dragged', x: 0.25 })] });
  for (const x of [0.3, 0.5, 0.75]) setDragPoint('dragged', { x, y: 0.5 });
  moveTrigger('dragged', { x: 0.75, y: 0.5 }, { A: 0, B: 0 });
  removeDragPoint('dragged');
  expect(useHistoryStore.getState().undoSteps).toHaveLength(1);
  undoEdit();
  expect(getScene().geometry.triggers).toMatchObject([{ x: 0.25 }]);
});

test('undoing a pitch edit does not rewind a spinning layer', () => {
  setLayerSpeed('A', 30);
  setRoot(62);
  setLayerAngle('A', 75);
  undoEdit();
  expect(getRoot()).toBe(60);
  expect(getScene().geometry.layers[0]).toEqual({ layer: 'A', angleDeg: 75, speedDegPerSec: 30 });
});

test('undoing the placement of the selected object clears the selection', () => {
  commitEdit({ triggers: [createTrigger({ id: 'selected' })] });
  setSelectedId('selected');
  undoEdit();
  expect(useEditorStore.getState().selectedId).toBeNull();
});

test('undoing another edit keeps the selection', () => {
  commitEdit({ triggers: [createTrigger({ id: 'selected' })] });
  setSelectedId('selected');
  setRoot(62);
  undoEdit();
  expect(useEditorStore.getState().selectedId).toBe('selected');
});

test('undoing a move keeps a mute that Flip has set since', () => {
  applySceneChanges({ triggers: [createTrigger({ id: 'flipped', x: 0.25 })] });
  moveTrigger('flipped', { x: 0.75, y: 0.5 }, { A: 0, B: 0 });
  flipTriggerMutes(new Set(['flipped']));
  undoEdit();
  expect(getScene().geometry.triggers).toMatchObject([{ x: 0.25, muted: true }]);
});

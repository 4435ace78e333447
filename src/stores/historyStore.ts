import { create } from 'zustand';

import { setSelectedId, useEditorStore } from './editorStore';
import { applySceneChanges, getScene, type SceneChanges, useSceneStore } from './sceneStore';

const MAX_UNDO_STEP_COUNT = 100;

/** A step holds only the parts of the scene that its edit replaced; the newest step is last. */
interface HistoryState {
  readonly undoSteps: readonly SceneChanges[];
  readonly redoSteps: readonly SceneChanges[];
}

export interface EditOptions {
  /** Joins the edit to the previous undo step, because both belong to one gesture. */
  readonly isContinuation?: boolean;
}

export const useHistoryStore = create<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));

/** Applies `changes` and returns the changes that revert them. */
function applyReversibleChanges(changes: SceneChanges): SceneChanges {
  const { geometry, pitch } = getScene();
  applySceneChanges(changes);
  clearStaleSelection();
  return {
    ...(changes.triggers && { triggers: geometry.triggers }),
    ...(changes.playheads && { playheads: geometry.playheads }),
    ...(changes.layers && { layers: geometry.layers }),
    ...(changes.pitch && { pitch }),
  };
}

function clearStaleSelection(): void {
  const { selectedId } = useEditorStore.getState();
  const { triggers, playheads } = useSceneStore.getState();
  if (![...triggers, ...playheads].some(({ id }) => id === selectedId)) setSelectedId(null);
}

/** Applies a user's edit as one undo step. */
export function commitEdit(changes: SceneChanges, { isContinuation }: EditOptions = {}): void {
  const undoSteps = [...useHistoryStore.getState().undoSteps];
  const joinedStep = isContinuation ? undoSteps.pop() : undefined;
  undoSteps.push({ ...applyReversibleChanges(changes), ...joinedStep });
  useHistoryStore.setState({ undoSteps: undoSteps.slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] });
}

export function undoEdit(): void {
  const { undoSteps, redoSteps } = useHistoryStore.getState();
  const step = undoSteps.at(-1);
  if (!step) return;
  useHistoryStore.setState({
    undoSteps: undoSteps.slice(0, -1),
    redoSteps: [...redoSteps, applyReversibleChanges(step)],
  });
}

export function redoEdit(): void {
  const { undoSteps, redoSteps } = useHistoryStore.getState();
  const step = redoSteps.at(-1);
  if (!step) return;
  useHistoryStore.setState({
    undoSteps: [...undoSteps, applyReversibleChanges(step)],
    redoSteps: redoSteps.slice(0, -1),
  });
}

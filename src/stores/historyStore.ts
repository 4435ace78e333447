import { create } from 'zustand';

import type { Trigger } from '@/core/geometry/trigger';

import { setSelectedId, useEditorStore } from './editorStore';
import { applySceneChanges, getScene, type SceneChanges, useSceneStore } from './sceneStore';

const MAX_UNDO_STEP_COUNT = 100;

interface HistoryStep {
  /** Only the parts of the scene that the edit replaced. */
  readonly changes: SceneChanges;
  /** The triggers as the edit left them. */
  readonly editedTriggers: readonly Trigger[];
}

/** The newest step is last. */
interface HistoryState {
  readonly undoSteps: readonly HistoryStep[];
  readonly redoSteps: readonly HistoryStep[];
}

export interface EditOptions {
  /** Joins the edit to the previous undo step, because both belong to one gesture. */
  readonly isContinuation?: boolean;
}

export const useHistoryStore = create<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));

/** Applies `changes` and returns the step that reverts them. */
function applyReversibleChanges(changes: SceneChanges): HistoryStep {
  const { geometry, pitch } = getScene();
  applySceneChanges(changes);
  clearStaleSelection();
  return {
    changes: {
      ...(changes.triggers && { triggers: geometry.triggers }),
      ...(changes.playheads && { playheads: geometry.playheads }),
      ...(changes.layers && { layers: geometry.layers }),
      ...(changes.pitch && { pitch }),
    },
    editedTriggers: useSceneStore.getState().triggers,
  };
}

/** Applies `step`, but keeps each `muted` that Flip has changed since. Returns the inverse step. */
function applyStep({ changes, editedTriggers }: HistoryStep): HistoryStep {
  const flippedMutes = new Map(
    useSceneStore
      .getState()
      .triggers.filter(({ muted }, index) => muted !== editedTriggers[index].muted)
      .map(({ id, muted }) => [id, muted])
  );
  const triggers = changes.triggers?.map((trigger) => ({
    ...trigger,
    muted: flippedMutes.get(trigger.id) ?? trigger.muted,
  }));
  return applyReversibleChanges({ ...changes, ...(triggers && { triggers }) });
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
  const step = applyReversibleChanges(changes);
  undoSteps.push({ ...step, changes: { ...step.changes, ...joinedStep?.changes } });
  useHistoryStore.setState({ undoSteps: undoSteps.slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] });
}

export function undoEdit(): void {
  const { undoSteps, redoSteps } = useHistoryStore.getState();
  const step = undoSteps.at(-1);
  if (!step) return;
  useHistoryStore.setState({
    undoSteps: undoSteps.slice(0, -1),
    redoSteps: [...redoSteps, applyStep(step)],
  });
}

export function redoEdit(): void {
  const { undoSteps, redoSteps } = useHistoryStore.getState();
  const step = redoSteps.at(-1);
  if (!step) return;
  useHistoryStore.setState({
    undoSteps: [...undoSteps, applyStep(step)],
    redoSteps: redoSteps.slice(0, -1),
  });
}

import { create } from 'zustand';

export type Mode =
  | 'play'
  | 'note'
  | 'edit'
  | 'mute'
  | 'root'
  | 'pitch'
  | 'spin'
  | 'midi'
  | 'write'
  | 'erase'
  | 'read'
  | 'mod';

interface EditorState {
  readonly mode: Mode;
  /** The trigger or playhead whose fields EDIT shows. */
  readonly selectedId: string | null;
  readonly isExamplePickerOpen: boolean;
}

export const useEditorStore = create<EditorState>(() => ({
  mode: 'note',
  selectedId: null,
  isExamplePickerOpen: false,
}));

export function setMode(mode: Mode): void {
  useEditorStore.setState({ mode, selectedId: null });
}

export function setSelectedId(selectedId: string | null): void {
  useEditorStore.setState({ selectedId });
}

export function setExamplePickerOpen(isExamplePickerOpen: boolean): void {
  useEditorStore.setState({ isExamplePickerOpen });
}

export function resetEditor(): void {
  useEditorStore.setState(useEditorStore.getInitialState());
}

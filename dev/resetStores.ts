import type { StoreApi } from 'zustand';

import { useOutputStore } from '@/midi/outputStore';
import { useEditorStore } from '@/stores/editorStore';
import { useHistoryStore } from '@/stores/historyStore';
import { useLayerStore } from '@/stores/layerStore';
import { useNoticeStore } from '@/stores/noticeStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { usePresetStore } from '@/stores/presetStore';
import { useSceneStore } from '@/stores/sceneStore';
import { useTouchStore } from '@/stores/touchStore';
import { useTransportStore } from '@/stores/transportStore';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Returns every store to its state in a newly launched process. */
export function resetStores(): void {
  resetStore(useEditorStore);
  resetStore(useHistoryStore);
  resetStore(useLayerStore);
  resetStore(useNoticeStore);
  resetStore(useOutputStore);
  resetStore(usePreferencesStore);
  resetStore(usePresetStore);
  resetStore(useSceneStore);
  resetStore(useTouchStore);
  resetStore(useTransportStore);
}

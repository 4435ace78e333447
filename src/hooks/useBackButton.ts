import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { setSelectedId, useEditorStore } from '@/stores/editorStore';

/** Makes Android's back button clear the selection. A dialog registers later, so it closes first. */
export function useBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const hasSelection = useEditorStore.getState().selectedId !== null;
      setSelectedId(null);
      return hasSelection;
    });
    return () => subscription.remove();
  }, []);
}

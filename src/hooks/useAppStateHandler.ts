import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Saves whenever the app stops being active, and stops playback in the background. */
export function useAppStateHandler(): void {
  const { engine, storage } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') engine.scheduler.stopPlayback();
      if (status !== 'active') void storage.saveChanges();
    });
    return () => subscription.remove();
  }, [engine, storage]);
}

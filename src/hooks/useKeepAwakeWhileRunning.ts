import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useTransportStore } from '@/stores/transportStore';

const KEEP_AWAKE_TAG = 'playback';

export function useKeepAwakeWhileRunning(): void {
  useEffect(
    () =>
      useTransportStore.subscribe(({ isRunning }, previous) => {
        if (isRunning === previous.isRunning) return;
        const setKeepAwake = isRunning ? activateKeepAwakeAsync : deactivateKeepAwake;
        setKeepAwake(KEEP_AWAKE_TAG).catch((error: unknown) => {
          console.warn(`keep-awake could not follow isRunning = ${isRunning}`, error);
        });
      }),
    []
  );
}

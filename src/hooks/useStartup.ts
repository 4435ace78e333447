import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { MidiOutput } from '@/midi/MidiOutput';
import { systemClock } from '@/playback/Clock';
import { startEngine } from '@/playback/startEngine';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { openStorage } from '@/storage/openStorage';
import { fontAssets } from '@/theme/fontAssets';

import type { Services } from './useServices';

async function startServices(
  midiOutput: MidiOutput,
  keyValueStore: KeyValueStore
): Promise<Services> {
  const storage = await openStorage(keyValueStore, systemClock);
  const engine = startEngine({ midiOutput, clock: systemClock, random: Math.random });
  return { engine, storage };
}

function disposeServices({ engine, storage }: Services): void {
  engine.dispose();
  storage.dispose();
}

/** Loads the fonts and the stored state behind the splash screen. Returns null until then. */
export function useStartup(midiOutput: MidiOutput, keyValueStore: KeyValueStore): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const startup = startServices(midiOutput, keyValueStore);
    void startup.then(setServices);
    return () => void startup.then(disposeServices);
  }, [midiOutput, keyValueStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? services : null;
}

import { registerRootComponent } from 'expo';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import keyValueStore from 'expo-sqlite/kv-store';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeMidiOutput } from '@/midi/nativeMidiOutput';

void SplashScreen.preventAutoHideAsync();

// Newer iPadOS and Android versions may refuse the lock; the layout then follows the window.
ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.LANDSCAPE).catch((error: unknown) => {
  console.warn('lockAsync(LANDSCAPE) was rejected', error);
});

const midiOutput = createNativeMidiOutput();

registerRootComponent(() => createElement(App, { midiOutput, keyValueStore }));

import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { runAction } from './fakeTime';

export const TABLET = { width: 1180, height: 820 };
export const PORTRAIT_TABLET = { width: 820, height: 1180 };
export const PHONE = { width: 844, height: 390 };

export const hapticImpactSpy = jest.spyOn(Haptics, 'impactAsync');
export const activateKeepAwakeSpy = jest.spyOn(KeepAwake, 'activateKeepAwakeAsync');
export const deactivateKeepAwakeSpy = jest.spyOn(KeepAwake, 'deactivateKeepAwake');

/** Defines the tests under the preset of `platform` only. */
export function describeOnPlatform(platform, title, defineTests) {
  if (Platform.OS === platform) describe(title, defineTests);
}

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  return runAction(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Calls the listeners that are still subscribed to React Native's mock of `AppState`. */
export function setAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  return runAction(() =>
    calls.forEach(([eventName, listener], callIndex) => {
      const isSubscribed = results[callIndex].value.remove.mock.calls.length === 0;
      if (eventName === 'change' && isSubscribed) listener(status);
    })
  );
}

export function pressBackButton() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

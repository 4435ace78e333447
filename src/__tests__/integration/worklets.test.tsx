import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { forEachMode } from '../support/controls';
import { inspectWorklets } from '../support/inspectWorklets';
import { REPEATING_NOTE_SCENE, runPlayback } from '../support/playback';
import { renderScene } from '../support/renderApp';

// Jest runs worklets on the JavaScript thread, where one that calls a plain function does not crash.
// The packages' indexes export read-only getters, so each spy is on the defining module.
const ENTRY_POINT_MODULES = {
  useAnimatedProps: 'react-native-reanimated/lib/module/hook/useAnimatedProps',
  useAnimatedStyle: 'react-native-reanimated/lib/module/hook/useAnimatedStyle',
  useDerivedValue: 'react-native-reanimated/lib/module/hook/useDerivedValue',
  useFrameCallback: 'react-native-reanimated/lib/module/hook/useFrameCallback',
  scheduleOnUI: 'react-native-worklets/lib/module/threads',
};

function isLibraryWorklet(callback) {
  return callback.__initData?.location.includes('node_modules') ?? false;
}

describe('in every mode, during playback', () => {
  const callsByEntryPoint = {};
  const gestures = new Set();

  beforeAll(async () => {
    const spies = Object.entries(ENTRY_POINT_MODULES).map(([name, modulePath]) => [
      name,
      jest.spyOn(jest.requireActual(modulePath), name),
    ]);
    await renderScene(REPEATING_NOTE_SCENE);
    await runPlayback(600);
    await forEachMode(() => {
      for (const { props } of screen.UNSAFE_queryAllByType(GestureDetector)) {
        for (const gesture of props.gesture.toGestureArray()) gestures.add(gesture);
      }
    });
    screen.unmount();

    for (const [name, spy] of spies) {
      callsByEntryPoint[name] = spy.mock.calls.filter(([callback]) => !isLibraryWorklet(callback));
    }
  });

  test.each(Object.keys(ENTRY_POINT_MODULES))(
    'all that %s hands to the UI thread can run there',
    (name) => {
      const { faults, workletNames } = inspectWorklets(callsByEntryPoint[name].flat());

      expect(faults).toEqual([]);
      expect(workletNames).not.toEqual([]);
    }
  );

  test('the check reaches drawFrame and the deepest functions that it calls', () => {
    const { workletNames } = inspectWorklets(callsByEntryPoint.useDerivedValue.flat());

    expect(workletNames).toEqual(expect.arrayContaining(['drawFrame', 'rotatePoint', 'clamp']));
  });

  test('each gesture either runs on the JavaScript thread or has only worklets', () => {
    const callbacks = [...gestures]
      .filter(({ config }) => !config.runOnJS)
      .flatMap(({ handlers }) => Object.values(handlers));

    expect(inspectWorklets(callbacks).faults).toEqual([]);
    expect([...gestures].map(({ config }) => config.testId)).toEqual(
      expect.arrayContaining(['timeplane', 'dial-A', 'mod-16'])
    );
  });
});

describe('inspectWorklets', () => {
  test('reports a plain function that a nested worklet calls', () => {
    function getPlainValue() {
      return 1;
    }
    function getInnerValue() {
      'worklet';
      return getPlainValue();
    }
    function getOuterValue() {
      'worklet';
      return getInnerValue();
    }

    expect(inspectWorklets([getOuterValue]).faults).toEqual([
      'getOuterValue > getInnerValue > getPlainValue is not a worklet',
    ]);
  });

  test('reports a worklet that is used before its definition', () => {
    function getOuterValue() {
      'worklet';
      return getInnerValue();
    }
    function getInnerValue() {
      'worklet';
      return 1;
    }

    expect(inspectWorklets([getOuterValue]).faults).toEqual([
      'getOuterValue > getInnerValue is undefined',
    ]);
  });
});

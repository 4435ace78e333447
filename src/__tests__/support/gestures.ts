import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DIAL_SIZE } from '@/components/Spin/DialFace';
import { TOUCH_MARGIN } from '@/components/Timeplane/planeMetrics';
import { computeScreenLayout } from '@/theme/screenLayout';

import { advanceClock, runAction } from './fakeTime';

/** Gesture Handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancelled: 4 };

// `fireGestureHandler` emits no touch events and always completes its gesture, so these helpers emit
// the native module's events one at a time.
function emitGestureEvent(testId, event) {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  return runAction(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

export function getPlaneSize() {
  const { width, height } = Dimensions.get('window');
  return computeScreenLayout(width, height).planeSize;
}

let nextPointerId = 0;

/** Puts a new pointer on the timeplane and returns it. Coordinates are in plane units. */
export async function touchPlane(x, y) {
  const id = nextPointerId++;
  let point = { x, y };
  function emitTouch(type) {
    const touch = {
      id,
      x: TOUCH_MARGIN + point.x * getPlaneSize(),
      y: TOUCH_MARGIN + point.y * getPlaneSize(),
    };
    const event = { eventType: TOUCH_EVENT_TYPES[type], changedTouches: [touch] };
    return emitGestureEvent('timeplane', event);
  }
  await emitTouch('down');
  return {
    moveTo(newX, newY) {
      point = { x: newX, y: newY };
      return emitTouch('move');
    },
    release: () => emitTouch('up'),
    cancel: () => emitTouch('cancelled'),
  };
}

export async function tapPlane(x, y) {
  const pointer = await touchPlane(x, y);
  await pointer.release();
}

export async function holdPlane(x, y, durationMs = 500) {
  const pointer = await touchPlane(x, y);
  await advanceClock(durationMs);
  await pointer.release();
}

/** Each point is `[x, y]`. */
export async function dragOnPlane(startPoint, ...points) {
  const pointer = await touchPlane(...startPoint);
  for (const point of points) await pointer.moveTo(...point);
  await pointer.release();
}

/** Begins a pan and returns its pointer. Coordinates are fractions of `size`. */
async function beginPan(testId, size, x, y) {
  let point = { x, y };
  const emitPan = (states) =>
    emitGestureEvent(testId, { x: point.x * size, y: point.y * size, ...states });
  await emitPan({ oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitPan({ oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveTo(newX, newY) {
      point = { x: newX, y: newY };
      return emitPan({ state: State.ACTIVE });
    },
    release: () => emitPan({ oldState: State.ACTIVE, state: State.END }),
  };
}

export function touchDial(layer, x, y) {
  return beginPan(`dial-${layer}`, DIAL_SIZE, x, y);
}

/** `level` is 0 at the bottom of the slider's card and 1 at its top. */
export async function touchModSlider(channel, level) {
  const card = screen.getByLabelText(`Mod wheel, channel ${channel}`);
  const { height } = StyleSheet.flatten(card.props.style);
  const pointer = await beginPan(`mod-${channel}`, height, 0, 1 - level);
  return { ...pointer, moveTo: (newLevel) => pointer.moveTo(0, 1 - newLevel) };
}

import { VirtualClock } from '../../../../../dev/VirtualClock';
import { TouchTracker } from '../TouchTracker';

/**
 * Each touch gets the handlers in `handlerNames` and `onEnd`. `callsByTouch` holds, for each touch
 * in order of its start, the names of the handlers called.
 */
function createTracker(...handlerNames) {
  const clock = new VirtualClock();
  const callsByTouch = [];
  const points = [];

  function beginTouch(startPoint) {
    const calls = [];
    callsByTouch.push(calls);
    points.push(startPoint);
    const createHandler = (name) => (point) => {
      calls.push(name);
      if (point) points.push(point);
    };
    return Object.fromEntries(
      [...handlerNames, 'onEnd'].map((name) => [name, createHandler(name)])
    );
  }

  const context = { engine: { clock }, planeSize: 400, touchRadius: 0.055 };
  const tracker = new TouchTracker(beginTouch, context);
  return { tracker, clock, callsByTouch, points };
}

function createPointer(x, id = 0) {
  return { id, x, y: 200 };
}

describe('a tap', () => {
  test('is a release before 500 ms, and cancels the long press', () => {
    const { tracker, clock, callsByTouch } = createTracker('onTap', 'onLongPress');

    tracker.handleDown(createPointer(100));
    clock.advanceTo(499);
    tracker.handleUp(createPointer(100));
    clock.advanceTo(1000);

    expect(callsByTouch).toEqual([['onTap', 'onEnd']]);
  });

  test('has no time limit without onLongPress', () => {
    const { tracker, clock, callsByTouch } = createTracker('onTap');

    tracker.handleDown(createPointer(100));
    clock.advanceTo(2000);
    tracker.handleUp(createPointer(100));

    expect(callsByTouch).toEqual([['onTap', 'onEnd']]);
  });

  test.each([
    [19, ['onTap', 'onEnd']],
    [20, ['onEnd']],
  ])('without onDrag, a release %i pt away calls %j', (distance, expectedCalls) => {
    const { tracker, callsByTouch } = createTracker('onTap');

    tracker.handleDown(createPointer(100));
    tracker.handleUp(createPointer(100 + distance));

    expect(callsByTouch).toEqual([expectedCalls]);
  });
});

describe('a long press', () => {
  test('ends its touch at 500 ms, so the release is no tap', () => {
    const { tracker, clock, callsByTouch } = createTracker('onTap', 'onLongPress');

    tracker.handleDown(createPointer(100));
    clock.advanceTo(500);
    tracker.handleUp(createPointer(100));

    expect(callsByTouch).toEqual([['onLongPress', 'onEnd']]);
  });

  test('is cancelled by a move of 20 pt', () => {
    const { tracker, clock, callsByTouch } = createTracker('onLongPress');

    tracker.handleDown(createPointer(100));
    tracker.handleMove(createPointer(120));
    clock.advanceTo(500);

    expect(callsByTouch).toEqual([['onEnd']]);
  });
});

describe('a drag', () => {
  test.each([
    [7, ['onTap', 'onEnd']],
    [8, ['onDrag', 'onEnd']],
  ])('with onDrag, a release %i pt away calls %j', (distance, expectedCalls) => {
    const { tracker, callsByTouch } = createTracker('onTap', 'onDrag');

    tracker.handleDown(createPointer(100));
    tracker.handleUp(createPointer(100 + distance));

    expect(callsByTouch).toEqual([expectedCalls]);
  });

  test('that returns to its start is no tap', () => {
    const { tracker, callsByTouch } = createTracker('onTap', 'onDrag');

    tracker.handleDown(createPointer(100));
    tracker.handleMove(createPointer(150));
    tracker.handleUp(createPointer(100));

    expect(callsByTouch).toEqual([['onDrag', 'onDrag', 'onEnd']]);
  });

  test('reports points in plane units, clamped to the square', () => {
    const { tracker, points } = createTracker('onDrag');

    tracker.handleDown(createPointer(100));
    tracker.handleMove(createPointer(300));
    tracker.handleMove({ id: 0, x: 450, y: -30 });

    expect(points).toEqual([
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.5 },
      { x: 1, y: 0 },
    ]);
  });
});

describe('several pointers', () => {
  test('are recognized independently', () => {
    const { tracker, callsByTouch } = createTracker('onTap', 'onDrag');

    tracker.handleDown(createPointer(100, 0));
    tracker.handleDown(createPointer(300, 1));
    tracker.handleMove(createPointer(150, 0));
    tracker.handleUp(createPointer(300, 1));

    expect(callsByTouch).toEqual([['onDrag'], ['onTap', 'onEnd']]);
  });

  test('a reused pointer id ends the touch that still holds it', () => {
    const { tracker, callsByTouch } = createTracker('onTap');

    tracker.handleDown(createPointer(100));
    tracker.handleDown(createPointer(300));

    expect(callsByTouch).toEqual([['onEnd'], []]);
  });

  test('endAllTouches ends each once, with no tap or long press', () => {
    const { tracker, clock, callsByTouch } = createTracker('onTap', 'onLongPress');
    tracker.handleDown(createPointer(100, 0));
    tracker.handleDown(createPointer(300, 1));

    tracker.endAllTouches();
    tracker.handleUp(createPointer(100, 0));
    clock.advanceTo(500);

    expect(callsByTouch).toEqual([['onEnd'], ['onEnd']]);
  });
});

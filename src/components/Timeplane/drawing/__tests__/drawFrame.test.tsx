import { rasterizeDrawing } from '@/__tests__/support/rasterizeDrawing';
import { ZERO_MOTION } from '@/core/linearMotion';

import { createPlayhead, createTrigger } from '../../../../../dev/sceneFactories';
import { drawFrame } from '../drawFrame';
import { createDrawingResources } from '../drawingResources';

const SIZE = 400;
const BACKGROUND = '#000000';
const TYPE_I_COLOR = '#FF7A59';

const resources = createDrawingResources(13, null);
/** At pixel (200, 200). */
const trigger = createTrigger({ x: 0.5, y: 0.5 });
/** At pixel (100, 200). */
const playhead = createPlayhead({ x: 0.25, y: 0.5 });

function rasterizeFrame({ waves = {}, ...fields }) {
  return rasterizeDrawing(SIZE, (canvas) =>
    drawFrame({
      canvas,
      resources,
      size: SIZE,
      cornerRadius: 24,
      timeMs: 0,
      triggers: [trigger],
      playheads: [],
      tracks: { layers: { A: [ZERO_MOTION], B: [ZERO_MOTION] }, waves },
      anglesDeg: { A: 0, B: 0 },
      flashes: [],
      dragPoints: {},
      longPresses: [],
      selectedId: null,
      hasHandles: false,
      isMotionReduced: false,
      ...fields,
    })
  );
}

function getRedLevel(color) {
  return parseInt(color.slice(1, 3), 16);
}

describe('a trigger', () => {
  test('on layer A is filled with the color of its type', () => {
    expect(rasterizeFrame({})(200, 200)).toBe(TYPE_I_COLOR);
  });

  test('on layer B is blue', () => {
    expect(rasterizeFrame({ triggers: [{ ...trigger, layer: 'B' }] })(200, 200)).toBe('#42A5F5');
  });

  test('is hollow when muted', () => {
    const getColor = rasterizeFrame({ triggers: [{ ...trigger, muted: true }] });

    expect(getColor(200, 200)).toBe('#050505');
    expect(getRedLevel(getColor(212, 200))).toBeGreaterThan(200);
  });

  test('turns clockwise with its own layer only', () => {
    const getColor = rasterizeFrame({
      triggers: [createTrigger({ x: 0.75 }), createTrigger({ x: 0.75, layer: 'B' })],
      anglesDeg: { A: 90, B: 0 },
    });

    expect([getColor(200, 300), getColor(300, 200)]).toEqual([TYPE_I_COLOR, '#42A5F5']);
  });

  test('outside the square is pinned to the edge, and is smaller than one on the edge', () => {
    const getPinnedColor = rasterizeFrame({
      triggers: [createTrigger({ x: 1, y: 0 })],
      anglesDeg: { A: 45, B: 0 },
    });
    const getEdgeColor = rasterizeFrame({ triggers: [createTrigger({ x: 1, y: 0.5 })] });

    expect(getPinnedColor(398, 200)).toBe(TYPE_I_COLOR);
    expect(getPinnedColor(389, 200)).not.toBe(TYPE_I_COLOR);
    expect(getEdgeColor(389, 200)).toBe(TYPE_I_COLOR);
  });

  test('has a white ring while selected', () => {
    expect(getRedLevel(rasterizeFrame({})(223, 200))).toBeLessThan(20);
    expect(getRedLevel(rasterizeFrame({ selectedId: trigger.id })(223, 200))).toBeGreaterThan(200);
  });
});

describe('a hit at 1,000 ms', () => {
  const HALO_PIXEL = [200, 230];
  const RAY_PIXEL = [135, 200];

  function rasterizeHit(fields) {
    const flash = {
      timeMs: 1000,
      triggerId: trigger.id,
      playheadId: playhead.id,
      velocity: 127,
      soundingType: 'I',
    };
    return rasterizeFrame({ playheads: [playhead], flashes: [flash], ...fields });
  }

  test.each([1000, 1150])('has a halo and a ray at %i ms', (timeMs) => {
    const getColor = rasterizeHit({ timeMs });

    expect(getColor(...HALO_PIXEL)).not.toBe(BACKGROUND);
    expect(getColor(...RAY_PIXEL)).not.toBe(BACKGROUND);
  });

  test.each([999, 1300])('lights nothing at %i ms', (timeMs) => {
    const getColor = rasterizeHit({ timeMs });

    expect(getColor(...HALO_PIXEL)).toBe(BACKGROUND);
    expect(getColor(...RAY_PIXEL)).toBe(BACKGROUND);
  });

  test('has no halo with Reduce Motion', () => {
    expect(rasterizeHit({ timeMs: 1000, isMotionReduced: true })(...HALO_PIXEL)).toBe(BACKGROUND);
  });
});

describe('a playhead', () => {
  /** The wave's radius is 100 pixels. */
  function rasterizeWave({ state = 'expanding', looping = false, isMotionReduced = false }) {
    const keyframe = { state, timeMs: 0, value: 0, speedPerMs: 0.00025, reach: 1 };
    return rasterizeFrame({
      timeMs: 1000,
      triggers: [],
      playheads: [{ ...playhead, looping }],
      waves: { [playhead.id]: [keyframe] },
      isMotionReduced,
    });
  }

  test.each([false, true])(
    'has its ring at the radius of the frame time (Reduce Motion: %s)',
    (isMotionReduced) => {
      const getColor = rasterizeWave({ isMotionReduced });

      expect(getRedLevel(getColor(199, 200))).toBeGreaterThan(200);
      expect(getColor(202, 200)).toBe(BACKGROUND);
    }
  );

  test('has a second ring when it loops', () => {
    expect(getRedLevel(rasterizeWave({ looping: false })(193, 200))).toBeLessThan(60);
    expect(getRedLevel(rasterizeWave({ looping: true })(193, 200))).toBeGreaterThan(100);
  });

  test.each([
    ['expanding', '#FFFFFF'],
    ['idle', '#8E8E93'],
  ])('that is %s has an origin of %s', (state, expectedColor) => {
    expect(rasterizeWave({ state })(100, 200)).toBe(expectedColor);
  });
});

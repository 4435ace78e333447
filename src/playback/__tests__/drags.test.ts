import { moveTrigger } from '@/stores/edits/triggerEdits';
import { setLayerAngle, setLayerDragged } from '@/stores/layerStore';
import { removeDragPoint, setDragPoint } from '@/stores/touchStore';

import { playSceneUntil, runNextTickAt } from './engineHarness';
import { getNoteOnTimesMs } from '../../../dev/recordedNotes';

/** Drags the object with id `dragged` along y = 0.5, to one of `xValues` every 10 ms. */
function dragObject(engine, xValues) {
  for (const x of xValues) {
    setDragPoint('dragged', { x, y: 0.5 });
    runNextTickAt(engine, engine.clock.getTimeMs() + 10);
  }
}

describe('a dragged trigger', () => {
  const triggers = [{ id: 'dragged', x: 1 }];

  test('sounds where the finger is, and not where it was', async () => {
    const engine = await playSceneUntil(0, { triggers: [{ id: 'dragged' }] });
    dragObject(engine, [0.75]);
    engine.clock.advanceTo(3000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
  });

  test('does not turn with its spinning layer', async () => {
    const engine = await playSceneUntil(0, {
      triggers,
      playheads: [{ x: 1, y: 0.25 }],
      layers: { A: { speedDegPerSec: 60 } },
    });
    dragObject(engine, [1]);
    engine.clock.advanceTo(3000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
  });

  test('sounds when one touch event carries it across the whole wavefront', async () => {
    const engine = await playSceneUntil(910, { triggers });
    dragObject(engine, [0.9, 0.55]);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
  });

  test('sounds when it crosses the ring from inside', async () => {
    const engine = await playSceneUntil(910, { triggers });
    dragObject(engine, [0.55, 0.9]);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
  });

  test('sounds once per cycle, however often it crosses and wherever it is dropped', async () => {
    const engine = await playSceneUntil(910, { triggers });
    dragObject(engine, [0.9, 0.55, 0.9, 0.55, 0.9]);
    moveTrigger('dragged', { x: 0.9, y: 0.5 }, { A: 0, B: 0 });
    removeDragPoint('dragged');
    engine.clock.advanceTo(3000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
  });

  test('of type T restarts the wave that it crosses', async () => {
    const engine = await playSceneUntil(910, {
      triggers: [{ ...triggers[0], type: 'T' }, { x: 0.5 }],
    });
    dragObject(engine, [0.9, 0.6]);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([0, 1000]);
  });

  test('returns to its stored position when the drag is canceled', async () => {
    const engine = await playSceneUntil(0, { triggers });
    dragObject(engine, [0.75]);
    removeDragPoint('dragged');
    engine.clock.advanceTo(3000);
    expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([2000]);
  });
});

test('a dragged playhead carries its wave along without a restart', async () => {
  const engine = await playSceneUntil(200, { playheads: [{ id: 'dragged' }] });
  dragObject(engine, [0.375]);
  engine.clock.advanceTo(3000);
  expect(getNoteOnTimesMs(engine.midiOutput)).toEqual([1000]);
});

describe('a dragged layer', () => {
  const layers = { A: { speedDegPerSec: 60 }, B: { speedDegPerSec: 10 } };

  test('is drawn at the dragged angle without the delay of the look-ahead', async () => {
    const { timeline } = await playSceneUntil(1000, { layers });
    setLayerDragged('A', true);
    setLayerAngle('A', 200);
    expect(timeline.getAnglesDeg().A).toBe(200);
  });

  test('stands still while the other layer spins', async () => {
    const { clock, timeline } = await playSceneUntil(1000, { layers });
    setLayerDragged('A', true);
    setLayerAngle('A', 200);
    clock.advanceTo(2000);
    expect(timeline.getAnglesDeg()).toEqual({ A: 200, B: 20 });
  });

  test('spins on from the dragged angle when it is released', async () => {
    const engine = await playSceneUntil(900, { layers });
    setLayerDragged('A', true);
    setLayerAngle('A', 200);
    runNextTickAt(engine, 920);
    setLayerDragged('A', false);
    engine.clock.advanceTo(2000);
    expect(engine.timeline.getAnglesDeg().A).toBeCloseTo(260);
  });

  test('spins on after a touch that begins and ends between two ticks', async () => {
    const { clock, timeline } = await playSceneUntil(1000, { layers });
    setLayerDragged('A', true);
    setLayerDragged('A', false);
    clock.advanceTo(2000);
    expect(timeline.getAnglesDeg().A).toBeCloseTo(120);
  });
});

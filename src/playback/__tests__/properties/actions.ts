import * as fc from 'fast-check';

import { deletePlayhead, deleteTrigger } from '@/stores/edits/deletionEdits';
import { loadScene } from '@/stores/edits/loadScene';
import { updatePitchTable } from '@/stores/edits/pitchEdits';
import { addPlayhead, updatePlayhead } from '@/stores/edits/playheadEdits';
import { addTrigger, moveTrigger, setTriggerLayer, toggleMutes } from '@/stores/edits/triggerEdits';
import { redoEdit, undoEdit } from '@/stores/historyStore';
import { setLayerAngle, setLayerDragged, setLayerSpeed } from '@/stores/layerStore';
import { setModValue, usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';
import { removeDragPoint, setDragPoint } from '@/stores/touchStore';

import * as arbitraries from './arbitraries';
import { DESK_SYNTH, POCKET_KEYS } from '../../../../dev/FakeMidiOutput';
import { runTicks } from '../../../../dev/simulate/simulateScenario';

const { layerId, point } = arbitraries;
const objectIndex = fc.nat(31);
const output = fc.constantFrom(DESK_SYNTH, POCKET_KEYS);

function getObjectId(listName, index) {
  const objects = useSceneStore.getState()[listName];
  return objects[index % objects.length]?.id ?? 'absent';
}

/** By name: the arbitraries of an action's parameters, and the function that performs it. */
const ACTIONS = {
  run: [[], ({ scheduler }) => scheduler.startPlayback()],
  stop: [[], ({ scheduler }) => scheduler.stopPlayback()],
  stopAndRun: [
    [fc.nat(120)],
    ({ clock, scheduler }, pauseMs) => {
      scheduler.stopPlayback();
      clock.advanceTo(clock.getTimeMs() + pauseMs);
      scheduler.startPlayback();
    },
  ],
  stall: [[fc.nat(2000)], ({ clock }, durationMs) => clock.jumpTo(clock.getTimeMs() + durationMs)],
  playTestNote: [[], ({ scheduler }) => scheduler.playTestNote()],
  sendAllNotesOff: [[], ({ scheduler }) => scheduler.sendAllNotesOff()],
  restartPlayhead: [
    [objectIndex],
    ({ scheduler }, index) => scheduler.restartPlayhead(getObjectId('playheads', index)),
  ],

  selectOutput: [[output], ({ outputSelector }, chosen) => outputSelector.selectOutput(chosen)],
  toggleOutputPresence: [
    [output],
    ({ midiOutput }, toggled) =>
      midiOutput.hasOutput(toggled.id)
        ? midiOutput.disconnectOutput(toggled.id)
        : midiOutput.connectOutput(toggled),
  ],

  changeSetting: [[arbitraries.settingChange], (_, change) => usePreferencesStore.setState(change)],
  setModValue: [
    [fc.integer({ min: 1, max: 16 }), fc.double({ min: -10, max: 140, noNaN: true })],
    (_, channel, value) => setModValue(channel, value),
  ],
  updatePitchTable: [[arbitraries.pitchTable], (_, table) => updatePitchTable(table)],
  setLayerAngle: [[layerId, arbitraries.angleDeg], (_, ...values) => setLayerAngle(...values)],
  setLayerSpeed: [
    [layerId, arbitraries.speedDegPerSec],
    (_, ...values) => setLayerSpeed(...values),
  ],
  setLayerDragged: [[layerId, fc.boolean()], (_, ...values) => setLayerDragged(...values)],

  addTrigger: [[point], ({ timeline }, position) => addTrigger(position, timeline.getAnglesDeg())],
  addPlayhead: [[point, fc.boolean()], (_, origin, looping) => addPlayhead(origin, { looping })],
  updatePlayhead: [
    [objectIndex, arbitraries.playhead],
    (_, index, fields) => updatePlayhead(getObjectId('playheads', index), fields),
  ],
  setTriggerLayer: [
    [objectIndex, layerId],
    ({ timeline }, index, layer) =>
      setTriggerLayer(getObjectId('triggers', index), layer, timeline.getAnglesDeg()),
  ],
  toggleLayerMutes: [[layerId], (_, layer) => toggleMutes((trigger) => trigger.layer === layer)],
  deleteTrigger: [[objectIndex], (_, index) => deleteTrigger(getObjectId('triggers', index))],
  deletePlayhead: [[objectIndex], (_, index) => deletePlayhead(getObjectId('playheads', index))],
  dragObject: [
    [fc.constantFrom('triggers', 'playheads'), objectIndex, fc.array(point, { minLength: 1 })],
    (engine, listName, index, path) => {
      const id = getObjectId(listName, index);
      for (const position of path) {
        setDragPoint(id, position);
        runTicks(engine, [16], 16);
      }
      if (listName === 'playheads') updatePlayhead(id, path.at(-1));
      else moveTrigger(id, path.at(-1), engine.timeline.getAnglesDeg());
      removeDragPoint(id);
    },
  ],
  readPreset: [
    [arbitraries.scene, fc.constantFrom('all', 'pitch', 'geometry')],
    (_, scene, scope) => loadScene({ ...scene, name: 'Preset' }, scope),
  ],
  undo: [[], undoEdit],
  redo: [[], redoEdit],
};

export const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [parameters]]) =>
    fc.record({ name: fc.constant(name), values: fc.tuple(...parameters) })
  )
);

export function performAction(engine, { name, values }) {
  const [, perform] = ACTIONS[name];
  perform(engine, ...values);
}

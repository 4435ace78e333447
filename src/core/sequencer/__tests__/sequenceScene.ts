import { DEFAULT_PITCH_TABLE } from '@/core/pitch/pitchTable';
import { DEFAULT_SETTINGS } from '@/core/settings';

import { createTestGeometry } from '../../../../dev/sceneFactories';
import { createSequencerEvents } from '../events';
import { Sequencer } from '../Sequencer';

/**
 * Runs a sequencer for `durationMs` and returns it with its events. Each option lists only the
 * fields that differ from the defaults, with which a wave travels 0.25 plane units a second.
 */
export function sequenceScene(
  durationMs,
  { triggers, playheads, layers, pitch, settings, random = () => 0, windowMs = 20 } = {}
) {
  const input = {
    ...createTestGeometry({ triggers, playheads, layers }),
    pitch: { ...DEFAULT_PITCH_TABLE, ...pitch },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    dragPoints: {},
  };
  const sequencer = new Sequencer(input, random);
  const events = createSequencerEvents();
  const windowEndTimesMs = [];
  while (sequencer.timeMs < durationMs) {
    const windowEvents = sequencer.advanceTo(Math.min(sequencer.timeMs + windowMs, durationMs));
    for (const name of Object.keys(events)) events[name].push(...windowEvents[name]);
    windowEndTimesMs.push(sequencer.timeMs);
  }
  return { ...events, sequencer, windowEndTimesMs };
}

/** Rounds to 0.001 ms. */
export function getTimesMs(events) {
  return events.map(({ timeMs }) => Number(timeMs.toFixed(3)));
}

export function getPitches(notes) {
  return notes.map(({ pitch }) => pitch);
}

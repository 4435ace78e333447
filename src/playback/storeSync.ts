import { shallow } from 'zustand/shallow';

import type { Sequencer, SequencerInput } from '@/core/sequencer/Sequencer';
import { setLayerAngle, useLayerStore } from '@/stores/layerStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { flipTriggerMutes, useSceneStore } from '@/stores/sceneStore';
import { useTouchStore } from '@/stores/touchStore';
import { useTransportStore } from '@/stores/transportStore';

export function readSequencerInput(): SequencerInput {
  const { triggers, playheads, pitch } = useSceneStore.getState();
  const { layers, isDragged } = useLayerStore.getState();
  return {
    triggers,
    playheads,
    pitch,
    layers: layers.map((state) =>
      isDragged[state.layer] ? { ...state, speedDegPerSec: 0 } : state
    ),
    settings: usePreferencesStore.getState(),
    dragPoints: useTouchStore.getState().dragPoints,
  };
}

/** Writes to the stores what one tick has changed: angles, flipped mutes and finished one-shots. */
export function writeSequencerState(sequencer: Sequencer): void {
  const anglesDeg = sequencer.getAnglesDeg();
  for (const { layer, angleDeg } of useLayerStore.getState().layers) {
    if (anglesDeg[layer] !== angleDeg) setLayerAngle(layer, anglesDeg[layer]);
  }

  const flippedTriggerIds = sequencer.getFlippedTriggerIds();
  if (flippedTriggerIds.size > 0) flipTriggerMutes(flippedTriggerIds);

  const transport = useTransportStore.getState();
  const finishedPlayheadIds = sequencer.getFinishedPlayheadIds();
  if (!shallow(finishedPlayheadIds, transport.finishedPlayheadIds)) {
    useTransportStore.setState({ finishedPlayheadIds });
  }

  const { triggers, playheads } = useSceneStore.getState();
  if (!transport.hasRunScene && triggers.length > 0 && playheads.length > 0) {
    useTransportStore.setState({ hasRunScene: true });
  }
}

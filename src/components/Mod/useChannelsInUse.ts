import { listOutputChannels } from '@/core/geometry/playhead';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';

/** Returns the channels on which the placed playheads send notes, after the channel offset. */
export function useChannelsInUse(): readonly number[] {
  const playheads = useSceneStore((state) => state.playheads);
  const channelOffset = usePreferencesStore((state) => state.channelOffset);
  return listOutputChannels(playheads, channelOffset);
}

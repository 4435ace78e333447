import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { Grid } from '@/components/common/Grid';
import { OptionChip } from '@/components/common/OptionChip';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { ToggleSection } from '@/components/common/ToggleSection';
import { TypeTile } from '@/components/common/TypeTile';
import { LAYER_IDS, type LayerId } from '@/core/geometry/layer';
import { type Trigger, TRIGGER_TYPES, type TriggerType } from '@/core/geometry/trigger';
import { toggleMutes, unmuteAllTriggers } from '@/stores/edits/triggerEdits';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';
import { layerColors } from '@/theme/tokens';

interface MuteCounts {
  readonly placedCount: number;
  readonly mutedCount: number;
  readonly areAllMuted: boolean;
}

function useMuteCounts(isMatch: (trigger: Trigger) => boolean): MuteCounts {
  const placedCount = useSceneStore((state) => state.triggers.filter(isMatch).length);
  const mutedCount = useSceneStore(
    (state) => state.triggers.filter((trigger) => trigger.muted && isMatch(trigger)).length
  );
  return { placedCount, mutedCount, areAllMuted: placedCount > 0 && mutedCount === placedCount };
}

function MuteSummary(): ReactElement {
  const { mutedCount } = useMuteCounts(() => true);
  return (
    <>
      <PanelHeader
        title="Mute"
        hint="Tap a trigger to silence it or bring it back."
        trailing={`${mutedCount} muted`}
      />
      <Section>
        <ActionButton
          label="Unmute all"
          glyph="volume-high"
          variant="primary"
          isDisabled={mutedCount === 0}
          onPress={unmuteAllTriggers}
        />
      </Section>
    </>
  );
}

function TypeMuteTile({ type }: { type: TriggerType }): ReactElement {
  const isMatch = (trigger: Trigger): boolean => trigger.type === type;
  const { placedCount, mutedCount, areAllMuted } = useMuteCounts(isMatch);
  const soundingCount = placedCount - mutedCount;
  return (
    <TypeTile
      role="checkbox"
      aria-label={`Mute type ${type}`}
      aria-checked={areAllMuted}
      accessibilityHint={`${soundingCount} of ${placedCount} sounding`}
      type={type}
      caption={`${soundingCount}/${placedCount}`}
      isHollow={areAllMuted}
      disabled={placedCount === 0}
      onPress={() => toggleMutes(isMatch)}
    />
  );
}

function LayerMuteChip({ layer }: { layer: LayerId }): ReactElement {
  const isMatch = (trigger: Trigger): boolean => trigger.layer === layer;
  const { placedCount, areAllMuted } = useMuteCounts(isMatch);
  return (
    <OptionChip
      role="checkbox"
      variant="option"
      label={areAllMuted ? `${layer} muted` : `Layer ${layer}`}
      accessibilityLabel={`Mute layer ${layer}`}
      dotColor={layerColors[layer]}
      isSelected={areAllMuted}
      isDisabled={placedCount === 0}
      onPress={() => toggleMutes(isMatch)}
    />
  );
}

export function MutePanel(): ReactElement {
  const isIgnoringT = usePreferencesStore((state) => state.ignoreT);
  return (
    <>
      <MuteSummary />
      <ToggleSection
        title="Ignore T"
        detail="Waves pass through T triggers"
        isOn={isIgnoringT}
        onChange={(ignoreT) => updatePreferences({ ignoreT })}
      />
      <Section label="Mute by type" annotation="sounding / placed">
        <Grid columnCount={4}>
          {TRIGGER_TYPES.map((type) => (
            <TypeMuteTile key={type} type={type} />
          ))}
        </Grid>
      </Section>
      <Section label="Mute by layer">
        <Grid columnCount={LAYER_IDS.length}>
          {LAYER_IDS.map((layer) => (
            <LayerMuteChip key={layer} layer={layer} />
          ))}
        </Grid>
      </Section>
    </>
  );
}

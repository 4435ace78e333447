import type { ReactElement } from 'react';

import { PanelHeader } from '@/components/common/PanelHeader';
import { ToggleSection } from '@/components/common/ToggleSection';
import { MAX_TRIGGER_COUNT } from '@/core/geometry/trigger';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';

import { TriggerFields } from './TriggerFields';

function NoteHeader(): ReactElement {
  const triggerCount = useSceneStore((state) => state.triggers.length);
  return (
    <PanelHeader
      title="Triggers"
      hint="Pick a type, then tap the plane."
      trailing={`${triggerCount} / ${MAX_TRIGGER_COUNT}`}
    />
  );
}

export function NotePanel(): ReactElement {
  const type = usePreferencesStore((state) => state.currentType);
  const layer = usePreferencesStore((state) => state.currentLayer);
  const lengthBeats = usePreferencesStore((state) => state.currentLengthBeats);
  const isAdvanceOn = usePreferencesStore((state) => state.advance);
  return (
    <>
      <NoteHeader />
      <TriggerFields
        options={{ type, layer, lengthBeats }}
        onTypeChange={(currentType) => updatePreferences({ currentType })}
        onLayerChange={(currentLayer) => updatePreferences({ currentLayer })}
        onLengthChange={(currentLengthBeats) => updatePreferences({ currentLengthBeats })}
      >
        <ToggleSection
          title="Advance"
          detail="Move to the next type after each tap"
          isOn={isAdvanceOn}
          onChange={(advance) => updatePreferences({ advance })}
        />
      </TriggerFields>
    </>
  );
}

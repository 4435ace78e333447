import type { ReactElement } from 'react';

import { ToggleSection } from '@/components/common/ToggleSection';
import { TriggerFields } from '@/components/Note/TriggerFields';
import type { Trigger } from '@/core/geometry/trigger';
import { useServices } from '@/hooks/useServices';
import { deleteTrigger } from '@/stores/edits/deletionEdits';
import { setTriggerLayer, updateTrigger } from '@/stores/edits/triggerEdits';

import { InspectorHeader } from './InspectorHeader';

interface TriggerInspectorProps {
  trigger: Trigger;
}

export function TriggerInspector({ trigger }: TriggerInspectorProps): ReactElement {
  const { timeline } = useServices().engine;
  const { id } = trigger;
  return (
    <>
      <InspectorHeader
        title="Trigger"
        hint={`Type ${trigger.type} on layer ${trigger.layer}`}
        onDelete={() => deleteTrigger(id)}
      />
      <TriggerFields
        options={trigger}
        onTypeChange={(type) => updateTrigger(id, { type })}
        onLayerChange={(layer) => setTriggerLayer(id, layer, timeline.getAnglesDeg())}
        onLengthChange={(lengthBeats) => updateTrigger(id, { lengthBeats })}
      >
        <ToggleSection
          title="Muted"
          detail="Waves pass through it"
          isOn={trigger.muted}
          onChange={(muted) => updateTrigger(id, { muted })}
        />
      </TriggerFields>
    </>
  );
}

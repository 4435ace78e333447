import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Section } from '@/components/common/Section';
import { clearPlane, clearPlayheads, clearTriggers } from '@/stores/edits/deletionEdits';
import { useSceneStore } from '@/stores/sceneStore';

export function ClearSection(): ReactElement {
  const hasPlayheads = useSceneStore((state) => state.playheads.length > 0);
  const hasTriggers = useSceneStore((state) => state.triggers.length > 0);
  return (
    <Section label="Clear">
      <ButtonRow>
        <ActionButton
          label="Playheads"
          accessibilityLabel="Clear playheads"
          isDisabled={!hasPlayheads}
          onPress={clearPlayheads}
        />
        <ActionButton
          label="Triggers"
          accessibilityLabel="Clear triggers"
          isDisabled={!hasTriggers}
          onPress={clearTriggers}
        />
        <ActionButton
          label="All"
          accessibilityLabel="Clear all"
          variant="destructive"
          isDisabled={!hasPlayheads && !hasTriggers}
          onPress={clearPlane}
        />
      </ButtonRow>
    </Section>
  );
}

import { type ReactElement, useDeferredValue } from 'react';

import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { SectionStack } from '@/components/common/SectionStack';
import { ExampleButton } from '@/components/Examples/ExampleButton';
import { useEditorStore } from '@/stores/editorStore';
import { useSceneStore } from '@/stores/sceneStore';

import { ChannelOffsetSection } from './ChannelOffsetSection';
import { ClearSection } from './ClearSection';
import { ClockSection } from './ClockSection';
import { PlayheadInspector } from './PlayheadInspector';
import { TimingSections } from './TimingSections';
import { TriggerInspector } from './TriggerInspector';

export function EditPanel(): ReactElement {
  const selectedId = useDeferredValue(useEditorStore((state) => state.selectedId));
  const trigger = useSceneStore((state) => state.triggers.find(({ id }) => id === selectedId));
  const playhead = useSceneStore((state) => state.playheads.find(({ id }) => id === selectedId));

  if (trigger) return <TriggerInspector trigger={trigger} />;
  if (playhead) return <PlayheadInspector playhead={playhead} />;
  return (
    <>
      <PanelHeader title="Edit" hint="Drag anything to move it. Tap it to change it." />
      <SectionStack>
        <ClockSection />
        <ChannelOffsetSection />
      </SectionStack>
      <TimingSections />
      <Section label="Examples" isAtBottom>
        <ExampleButton />
      </Section>
      <ClearSection />
    </>
  );
}

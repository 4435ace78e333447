import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { SectionStack } from '@/components/common/SectionStack';
import { ToggleSection } from '@/components/common/ToggleSection';
import { useServices } from '@/hooks/useServices';
import { selectIsConnected, useOutputStore } from '@/midi/outputStore';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { palette } from '@/theme/tokens';

import { BluetoothSection } from './BluetoothSection';
import { OutputList } from './OutputList';

function OutputActions(): ReactElement {
  const { scheduler } = useServices().engine;
  const isConnected = useOutputStore(selectIsConnected);
  return (
    <Section>
      <ButtonRow>
        <ActionButton
          label="Test note"
          glyph="music-note"
          isDisabled={!isConnected}
          onPress={() => scheduler.playTestNote()}
        />
        <ActionButton
          label="All notes off"
          glyph="alert-octagon-outline"
          isDisabled={!isConnected}
          onPress={() => scheduler.sendAllNotesOff()}
        />
      </ButtonRow>
    </Section>
  );
}

function ConnectionOptions(): ReactElement {
  const { midiOutput, outputSelector } = useServices().engine;
  const hasOutputs = useOutputStore((state) => state.outputs.length > 0);
  const isNetworkOn = usePreferencesStore((state) => state.networkSessionEnabled);
  const isClockOn = usePreferencesStore((state) => state.sendClock);
  return (
    <SectionStack>
      {hasOutputs && <OutputActions />}
      {midiOutput.networkSession && (
        <ToggleSection
          title="Network session"
          detail="Reach a computer over Wi-Fi"
          isOn={isNetworkOn}
          onChange={(isOn) => void outputSelector.setNetworkSessionEnabled(isOn)}
        />
      )}
      <ToggleSection
        title="Send MIDI clock"
        detail="Start, stop and tempo for other gear"
        isOn={isClockOn}
        onChange={(sendClock) => updatePreferences({ sendClock })}
      />
      <BluetoothSection />
    </SectionStack>
  );
}

export function MidiPanel(): ReactElement {
  const isSupported = useOutputStore((state) => state.listStatus !== 'unsupported');
  return (
    <>
      <PanelHeader title="MIDI output" hint="Isochron makes no sound. It plays your gear." />
      <OutputList />
      {isSupported && <ConnectionOptions />}
      <Section isAtBottom isFullWidth>
        <AppText variant="caption" color={palette.textSecondary} isCentered>
          {`Isochron ${Constants.expoConfig?.version} · No data is collected`}
        </AppText>
      </Section>
    </>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppStateHandler } from '@/hooks/useAppStateHandler';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeepAwakeWhileRunning } from '@/hooks/useKeepAwakeWhileRunning';
import { PlaybackAnimationContext, useUiThreadMirror } from '@/hooks/usePlaybackAnimation';
import { ScreenLayoutContext, useWindowLayout } from '@/hooks/useScreenLayout';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import type { MidiOutput } from '@/midi/MidiOutput';
import { CrashScreen } from '@/screens/CrashScreen';
import { SequencerScreen } from '@/screens/SequencerScreen';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { resetEditor } from '@/stores/editorStore';
import { paperTheme } from '@/theme/paperTheme';
import { palette } from '@/theme/tokens';

interface AppProps {
  midiOutput: MidiOutput;
  keyValueStore: KeyValueStore;
}

function LoadedApp(): ReactElement {
  const { engine, storage } = useServices();
  const layout = useWindowLayout();
  const animation = useUiThreadMirror(engine);
  useAppStateHandler();
  useBackButton();
  useKeepAwakeWhileRunning();

  function handleCrash(): void {
    engine.scheduler.stopPlayback();
    void storage.saveChanges();
  }

  // Dialogs get a portal host of their own, so that the error boundary covers them too.
  return (
    <ScreenLayoutContext value={layout}>
      <PlaybackAnimationContext value={animation}>
        <PaperProvider theme={paperTheme}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={handleCrash}
            onReset={resetEditor}
          >
            <Portal.Host>
              <SequencerScreen />
            </Portal.Host>
          </ErrorBoundary>
        </PaperProvider>
      </PlaybackAnimationContext>
    </ScreenLayoutContext>
  );
}

export function App({ midiOutput, keyValueStore }: AppProps): ReactElement {
  const services = useStartup(midiOutput, keyValueStore);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>{services && <LoadedApp />}</ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: palette.background, flex: 1 },
});

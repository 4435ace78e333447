import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import type { Geometry } from '@/core/scene';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { surfaces } from '@/theme/surfaces';
import { palette, radii, sizes, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FadeInView } from './FadeInView';
import type { IconGlyph } from './Icon';
import { IconDisc } from './IconDisc';
import { SceneThumbnail } from './SceneThumbnail';

const REGULAR_METRICS = { maxWidth: 440, padding: space.lg, gap: space.md, imageSize: sizes.image };
const SHORT_METRICS = { maxWidth: 580, padding: space.md, gap: space.ms, imageSize: sizes.button };

interface AppDialogProps {
  /** A dialog with a text field sits at the top, above the keyboard, and ignores backdrop taps. */
  hasTextField?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

interface DialogHeaderProps {
  title: string;
  detail: string;
  isError?: boolean;
  /** A scene to show as a thumbnail, or an icon. */
  image: Geometry | IconGlyph;
}

function useDialogMetrics(): typeof REGULAR_METRICS | typeof SHORT_METRICS {
  return useScreenLayout().isShort ? SHORT_METRICS : REGULAR_METRICS;
}

export function DialogHeader({ title, detail, isError, image }: DialogHeaderProps): ReactElement {
  const { imageSize } = useDialogMetrics();
  return (
    <View style={styles.header}>
      {typeof image === 'string' ? (
        <IconDisc glyph={image} color={isError ? palette.warning : palette.wave} size={imageSize} />
      ) : (
        <SceneThumbnail geometry={image} size={imageSize} />
      )}
      <View style={styles.headerText}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="hint" color={isError ? palette.warning : palette.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** Renders in the background, so that React can yield to the scheduler's timer. */
function DialogCard({ children }: Pick<AppDialogProps, 'children'>): ReactElement | null {
  const { padding, gap } = useDialogMetrics();
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <FadeInView role="dialog" style={[surfaces.card, styles.dialog]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap, padding }}
      >
        {children}
      </ScrollView>
    </FadeInView>
  );
}

/** Shown while mounted. Android's back button calls `onDismiss`. */
export function AppDialog({ hasTextField, onDismiss, children }: AppDialogProps): ReactElement {
  const { isShort } = useScreenLayout();
  const { maxWidth } = useDialogMetrics();
  // On iOS, Paper applies `width` and `maxWidth` to different views, so only `width` is given.
  const width = Math.min(maxWidth, useWindowDimensions().width - 2 * space.sm);
  return (
    <Portal>
      <Modal
        visible
        dismissable={!hasTextField}
        dismissableBackButton
        overlayAccessibilityLabel="Close dialog"
        style={[styles.overlay, hasTextField && (isShort ? styles.atTop : styles.inUpperHalf)]}
        contentContainerStyle={[styles.container, { width }]}
        onDismiss={onDismiss}
      >
        <DialogCard>{children}</DialogCard>
      </Modal>
      <DoubleTapGuard />
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', padding: space.sm },
  atTop: { justifyContent: 'flex-start' },
  inUpperHalf: { justifyContent: 'flex-start', paddingTop: space.xl },
  container: { borderRadius: radii.surface, maxHeight: '100%' },
  dialog: { borderColor: palette.track, borderRadius: radii.surface, flexShrink: 1 },
  header: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  headerText: { flex: 1, gap: space.xxs },
});

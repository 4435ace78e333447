import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyph } from '@/components/common/Icon';
import { SpringButton } from '@/components/common/SpringButton';
import { undoEdit } from '@/stores/historyStore';
import type { Notice } from '@/stores/noticeStore';
import { surfaces } from '@/theme/surfaces';
import { palette, sizes, space } from '@/theme/tokens';

const ICONS: Record<Notice['kind'], { glyph: IconGlyph; color: string }> = {
  success: { glyph: 'check-circle', color: palette.connected },
  warning: { glyph: 'alert', color: palette.warning },
  deletion: { glyph: 'trash-can-outline', color: palette.textSecondary },
};

interface NoticeToastProps {
  notice: Notice;
  /** False while the toast fades out. */
  isOpen: boolean;
  onDismiss: () => void;
}

export function NoticeToast({ notice, isOpen, onDismiss }: NoticeToastProps): ReactElement {
  return (
    <View style={[surfaces.card, styles.toast]}>
      <Pressable role="alert" style={styles.message} onPress={onDismiss}>
        <Icon {...ICONS[notice.kind]} />
        <View style={styles.text}>
          <AppText variant="strong">{notice.title}</AppText>
          {notice.detail !== undefined && (
            <AppText variant="caption" color={palette.textSecondary}>
              {notice.detail}
            </AppText>
          )}
        </View>
      </Pressable>
      {notice.isUndoable && (
        <SpringButton
          aria-label={`Undo: ${notice.title}`}
          disabled={!isOpen}
          style={styles.undo}
          onPress={undoEdit}
        >
          <AppText variant="strong" color={palette.wave}>
            Undo
          </AppText>
        </SpringButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    borderColor: palette.track,
    flexDirection: 'row',
    marginTop: space.grid,
    minHeight: sizes.button + space.xs,
    width: '100%',
  },
  message: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.ms,
    paddingHorizontal: space.section,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: space.md },
});

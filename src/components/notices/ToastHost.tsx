import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useHistoryStore } from '@/stores/historyStore';
import { type Notice, removeNotice, useNoticeStore } from '@/stores/noticeStore';
import { NOTE_STRIP_HEIGHT } from '@/theme/screenLayout';
import { space } from '@/theme/tokens';

import { NoticeToast } from './NoticeToast';
import { ToastPresenter } from './ToastPresenter';

const MAX_TOAST_WIDTH = 360;
/** The library keeps only the last of the toasts that it is given in one frame. */
const SHOW_INTERVAL_MS = 50;

interface ToastHostProps {
  /** Over an editor, toasts cover the note strip rather than a row of controls. */
  isOverEditor: boolean;
}

/** Shows the pending notices as toasts at the bottom of its parent, the plane. */
export function ToastHost({ isOverEditor }: ToastHostProps): ReactElement {
  const { planeSize, hasBars } = useScreenLayout();
  const nextNotice = useNoticeStore((state) => state.pendingNotices.at(0));
  const [container, setContainer] = useState<ToastContainer | null>(null);
  const presenter = useMemo(() => container && new ToastPresenter(container), [container]);

  // Undo reverts the latest edit, so the offer ends with the next change of the history.
  useEffect(() => useHistoryStore.subscribe(() => presenter?.hideUndoToast()), [presenter]);

  useEffect(() => {
    if (!nextNotice || !presenter) return undefined;
    const timerId = setTimeout(() => {
      removeNotice(nextNotice);
      presenter.showNotice(nextNotice);
    }, SHOW_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [nextNotice, presenter]);

  const isOverStrip = isOverEditor && hasBars;
  const bottom = isOverStrip ? space.xxs - NOTE_STRIP_HEIGHT : space.md;
  const width = isOverStrip ? planeSize : Math.min(planeSize - 2 * space.ms, MAX_TOAST_WIDTH);
  return (
    <View style={[styles.anchor, { bottom, transform: [{ translateX: -width / 2 }], width }]}>
      <ToastContainer
        ref={setContainer}
        offset={0}
        swipeEnabled={false}
        renderToast={({ data, open, onHide }) => (
          <NoticeToast notice={data as Notice} isOpen={open} onDismiss={onHide} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { left: '50%', pointerEvents: 'box-none', position: 'absolute', top: 0 },
});

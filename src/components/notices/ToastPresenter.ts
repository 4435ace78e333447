import { AccessibilityInfo } from 'react-native';
import type ToastContainer from 'react-native-toast-notifications';
import { shallow } from 'zustand/shallow';

import type { Notice } from '@/stores/noticeStore';

const MIN_DURATION_MS = 3000;
const MIN_UNDO_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 70;
const UNDO_TOPIC = 'undo';

/** Shows notices in the toast library's container, at most one per topic. */
export class ToastPresenter {
  private readonly toastsByTopic = new Map<string, { id: string; notice: Notice }>();

  constructor(private readonly container: ToastContainer) {}

  showNotice(notice: Notice): void {
    const topic = notice.isUndoable ? UNDO_TOPIC : (notice.topic ?? notice.title);
    const previous = this.toastsByTopic.get(topic);
    if (previous && this.container.isOpen(previous.id) && shallow(previous.notice, notice)) return;
    this.hideToast(topic);

    const text = [notice.title, notice.detail].filter(Boolean).join('. ');
    const minDurationMs = notice.isUndoable ? MIN_UNDO_DURATION_MS : MIN_DURATION_MS;
    const durationMs = Math.max(text.length * READING_MS_PER_CHARACTER, minDurationMs);
    const id = this.container.show(text, { duration: durationMs, data: notice });
    this.toastsByTopic.set(topic, { id, notice });
    AccessibilityInfo.announceForAccessibility(text);
  }

  hideUndoToast(): void {
    this.hideToast(UNDO_TOPIC);
  }

  private hideToast(topic: string): void {
    const toast = this.toastsByTopic.get(topic);
    if (toast) this.container.hide(toast.id);
    this.toastsByTopic.delete(topic);
  }
}

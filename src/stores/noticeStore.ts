import { create } from 'zustand';

/** A short message for the user, shown as a toast. */
export interface Notice {
  readonly kind: 'success' | 'warning' | 'deletion';
  readonly title: string;
  readonly detail?: string;
  /** A notice replaces the one before it with the same topic. Defaults to `title`. */
  readonly topic?: string;
  /** Offers to undo the latest edit. */
  readonly isUndoable?: boolean;
}

interface NoticeState {
  /** Notices wait here until the screen shows them, so none raised during start-up is lost. */
  readonly pendingNotices: readonly Notice[];
}

export const useNoticeStore = create<NoticeState>(() => ({ pendingNotices: [] }));

export function postNotice(notice: Notice): void {
  useNoticeStore.setState((state) => ({ pendingNotices: [...state.pendingNotices, notice] }));
}

export function removeNotice(notice: Notice): void {
  useNoticeStore.setState((state) => ({
    pendingNotices: state.pendingNotices.filter((other) => other !== notice),
  }));
}

import type { StateCreator } from 'zustand';

export interface Question {
  readonly title: string;
  readonly detail?: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

export interface NoticesSlice {
  question: Question | null;
  /** An object, so that the same message twice is still a change. */
  toast: { readonly message: string } | null;
  /** Why the last key was refused, until a key is accepted or the screen changes. */
  refusal: string | null;
  /** Where a setting has turned the question off, `isWanted` is false and it counts as confirmed. */
  askToConfirm: (question: Question, isWanted?: boolean) => void;
  answerQuestion: (isConfirmed: boolean) => void;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export const noticesSlice: StateCreator<NoticesSlice> = (set, get) => ({
  question: null,
  toast: null,
  refusal: null,
  askToConfirm: (question, isWanted = true) =>
    isWanted ? set({ question }) : question.onConfirm(),
  answerQuestion: (isConfirmed) => {
    const { question } = get();
    set({ question: null });
    if (isConfirmed) question?.onConfirm();
  },
  showToast: (message) => set({ toast: { message } }),
  hideToast: () => set({ toast: null }),
});

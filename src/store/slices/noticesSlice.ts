import type { StateCreator } from 'zustand';

export interface QuestionAnswer {
  readonly label: string;
  readonly testID: string;
  readonly onChoose: () => void;
}

export interface Question {
  readonly title: string;
  readonly detail?: string;
  /** Besides Cancel. The first is the main one. */
  readonly answers: readonly QuestionAnswer[];
}

interface Confirmation extends Omit<Question, 'answers'> {
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

export interface NoticesSlice {
  question: Question | null;
  /** An object, so that the same message twice is still a change. */
  toast: { readonly message: string } | null;
  /** Why the last key was refused, until a key is accepted or the screen changes. */
  refusal: string | null;
  ask: (question: Question) => void;
  /** Where a setting has turned the question off, `isWanted` is false and it counts as confirmed. */
  askToConfirm: (confirmation: Confirmation, isWanted?: boolean) => void;
  /** With no answer, it is cancelled. */
  closeQuestion: (answer?: QuestionAnswer) => void;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export const noticesSlice: StateCreator<NoticesSlice> = (set, get) => ({
  question: null,
  toast: null,
  refusal: null,
  ask: (question) => set({ question }),
  askToConfirm: ({ confirmLabel, onConfirm, ...words }, isWanted = true) => {
    const answers = [{ label: confirmLabel, testID: 'dialog-confirm', onChoose: onConfirm }];
    if (isWanted) get().ask({ ...words, answers });
    else onConfirm();
  },
  closeQuestion: (answer) => {
    set({ question: null });
    answer?.onChoose();
  },
  showToast: (message) => set({ toast: { message } }),
  hideToast: () => set({ toast: null }),
});

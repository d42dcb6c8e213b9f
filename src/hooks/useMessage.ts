import { useRoute } from '@react-navigation/native';

import { useStore } from '@/store';

export interface Message {
  /** Localised. */
  readonly words: string;
  readonly isToast?: boolean;
}

/** The toast, for the screen in view only. */
export function useToast(): Message | null {
  const { name } = useRoute();
  const words = useStore(({ toast, screen }) => (screen === name ? toast?.message : undefined));
  return words ? { words, isToast: true } : null;
}

/** The one message that a keypad's screen has room for: a toast, a refusal, or else its own note. */
export function useMessage(note: string | null = null): Message | null {
  const { name } = useRoute();
  const words = useStore(({ refusal, screen }) => (screen === name ? refusal : null)) ?? note;
  return useToast() ?? (words ? { words } : null);
}

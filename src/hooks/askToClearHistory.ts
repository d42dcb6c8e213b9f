import { useStore } from '@/store';

export function askToClearHistory(): void {
  const { askToConfirm, clearHistory, showToast } = useStore.getState();
  askToConfirm({
    title: 'Clear all history?',
    detail: 'This cannot be undone.',
    confirmLabel: 'Clear',
    onConfirm: () => {
      clearHistory();
      showToast('History cleared');
    },
  });
}

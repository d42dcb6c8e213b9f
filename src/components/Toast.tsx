import { useToastTimer } from '@/hooks/useToastTimer';

export function Toast(): null {
  useToastTimer();
  return null;
}

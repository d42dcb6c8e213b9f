import { announce, giveHaptic, playKeyClick } from '@/services/feedback';
import { useStore } from '@/store';

/** What came of a key. One with neither field has done something that speaks for itself. */
export interface KeyResponse {
  readonly refusal?: string;
  /** Put into words only once the display has changed. */
  readonly describe?: () => string;
}

/** What a keypad's keys do. */
export interface KeypadActions<Action> {
  readonly press: (action: Action) => KeyResponse;
  /** Asked as a finger lands, so that a key about to be refused never looks accepted. */
  readonly wouldRefuse: (action: Action) => boolean;
}

export function giveKeyFeedback({ refusal, describe }: KeyResponse): void {
  const { settings } = useStore.getState();
  void giveHaptic(settings.haptics, refusal !== undefined);
  useStore.setState({ refusal: refusal ?? null });
  if (refusal) return announce(refusal);
  if (settings.soundsOn) playKeyClick();
  if (describe) announce(describe());
}

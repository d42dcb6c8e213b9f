import { getStringAsync } from 'expo-clipboard';

import { announcements, type Wording } from '@/services/announcements';
import { pasteNumber, pasteSum } from '@/services/calculator';
import { readPastedText, type Reading } from '@/services/reader';

import { useStore } from '.';
import { giveFeedback, refused, type PressOutcome } from './feedback';

const ONLY_AN_AMOUNT = 'Paste one amount here';

/** The only place that reads the clipboard. `onRead` gets what the text says, if it can be read. */
async function paste(
  { format }: Wording,
  onRead: (reading: Reading) => PressOutcome
): Promise<void> {
  const text = await getStringAsync().catch(() => null);
  const reading =
    text === null
      ? { refusal: 'Clipboard access denied' }
      : readPastedText(text, format.decimalMark);
  giveFeedback('refusal' in reading ? refused(reading.refusal) : onRead(reading));
}

/** Into the calculator's sum or, while it is open, the line editor. */
export function pasteIntoSum(wording: Wording): Promise<void> {
  return paste(wording, (reading) => {
    const { calculation: before, applyStep } = useStore.getState();
    if ('lines' in reading && before.edit) return refused(ONLY_AN_AMOUNT);
    const { calculation, refusal } =
      'lines' in reading
        ? applyStep(pasteSum, reading.lines)
        : applyStep(pasteNumber, reading.number);
    return refusal
      ? refused(refusal)
      : { announcement: announcements.notice(calculation, wording) };
  });
}

export function pasteIntoConverter(wording: Wording): Promise<void> {
  return paste(wording, (reading) => {
    if ('lines' in reading || reading.number.percent) return refused(ONLY_AN_AMOUNT);
    useStore.getState().receiveAmount(reading.number.entry);
    return { announcement: announcements.pastedAmount(useStore.getState(), wording) };
  });
}

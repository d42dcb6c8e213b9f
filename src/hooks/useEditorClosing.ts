import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { announcements } from '@/services/announcements';
import { cancelEdit } from '@/services/calculator';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import { resumeTyping } from '@/store/typing';

import { useWording } from './useWording';

/** The editor's screen and its edit end together: Save closes the screen, and Back cancels. */
export function useEditorClosing(): void {
  const navigation = useNavigation();
  const wording = useWording();
  const hasEnded = useStore(({ calculation }) => calculation.edit === null);

  useEffect(() => {
    if (hasEnded && navigation.isFocused()) navigation.goBack();
  }, [hasEnded, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        resumeTyping('LineEditor');
        const { calculation, applyStep } = useStore.getState();
        if (!calculation.edit) return;
        announce(announcements.correction(applyStep(cancelEdit).calculation, wording));
      }),
    [navigation, wording]
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import { resumeTyping } from '@/store/typing';

import { useEditorActions } from './useEditorActions';

/** The editor's screen and its edit end together: Save closes the screen, and Back cancels. */
export function useEditorClosing(): void {
  const navigation = useNavigation();
  const { press } = useEditorActions();
  const hasEnded = useStore(({ calculation }) => calculation.edit === null);

  useEffect(() => {
    if (hasEnded && navigation.isFocused()) navigation.goBack();
  }, [hasEnded, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        resumeTyping('LineEditor');
        if (useStore.getState().calculation.edit) announce(press('clear').announcement!);
      }),
    [navigation, press]
  );
}

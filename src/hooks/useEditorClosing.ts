import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { cancelEdit } from '@/services/calculator';
import { useStore } from '@/store';

/** The editor's screen and its edit end together: Save closes the screen, and Back cancels. */
export function useEditorClosing(): void {
  const navigation = useNavigation();
  const hasEnded = useStore(({ calculation }) => calculation.edit === null);

  useEffect(() => {
    if (hasEnded && navigation.isFocused()) navigation.goBack();
  }, [hasEnded, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => useStore.getState().applyStep(cancelEdit)),
    [navigation]
  );
}

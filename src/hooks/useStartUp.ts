import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreAndKeepSaved } from '@/store/persistence';
import { typeface } from '@/theme';

/** Holds the splash screen until fonts and stored data are in, so no wrong theme ever flashes. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts({
    [typeface.plain]: Lexend_500Medium,
    [typeface.heavy]: Lexend_800ExtraBold,
  });
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    const restoring = restoreAndKeepSaved();
    void restoring.then(() => setIsRestored(true));
    return () => void restoring.then((stopSaving) => stopSaving());
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { connectScreenReader, hush, loadKeyClick, loadVoice } from '@/services/feedback';
import { useStore, type StoreState } from '@/store';
import { useLook } from '@/theme';
import type { SoundKind } from '@/types/settings';

function selectSound({ settings, isScreenReaderOn }: StoreState): SoundKind | null {
  const wouldTalkOver = settings.soundKind === 'voice' && isScreenReaderOn;
  return settings.soundsOn && !wouldTalkOver ? settings.soundKind : null;
}

/** Connects the screen reader, and keeps the chosen sound loaded while it is wanted and only then. */
export function useSoundAndSpeech(): void {
  const { numberFormat } = useLook();
  const [{ languageTag }] = useLocales();

  useEffect(() => {
    const disconnect = connectScreenReader((isScreenReaderOn) =>
      useStore.setState({ isScreenReaderOn })
    );
    return () => {
      disconnect();
      hush();
    };
  }, []);

  useEffect(() => {
    const loaders = {
      click: loadKeyClick,
      voice: () =>
        loadVoice(languageTag, numberFormat, (hasVoice) => useStore.setState({ hasVoice })),
    };
    let loaded: SoundKind | null = null;
    let unload: (() => void) | null = null;

    function follow(state: StoreState): void {
      if (selectSound(state) === loaded) return;
      unload?.();
      loaded = selectSound(state);
      unload = loaded && loaders[loaded]();
    }

    follow(useStore.getState());
    // Not on a render, which would come after the sample that follows a change.
    const unsubscribe = useStore.subscribe(follow);
    return () => {
      unsubscribe();
      unload?.();
    };
  }, [languageTag, numberFormat]);
}

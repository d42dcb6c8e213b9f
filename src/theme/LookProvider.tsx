import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { numberFormatOf, type NumberFormat } from '@/services/numbers';
import { useStore } from '@/store';

import { PALETTES, type Theme } from './palettes';
import { SYSTEM_SCALE_CAP } from './scales';

/** Everything that decides how text and numbers are drawn. */
export interface Look {
  readonly theme: Theme;
  readonly fontScale: number;
  /** Ours and the system's together, as they act on text that has a fixed space. */
  readonly fittedScale: number;
  /** Both scales together, as they act on text that is free to wrap. */
  readonly flowingScale: number;
  readonly numberFormat: NumberFormat;
}

export const LookContext = createContext<Look | null>(null);

export function LookProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useStore(({ settings }) => PALETTES[settings.themeId]);
  const fontScale = useStore(({ settings }) => settings.fontScale);
  const deviceScale = useWindowDimensions().fontScale;
  const [locale] = useLocales();
  const numberFormat = useMemo(() => numberFormatOf(locale!), [locale]);
  const look = useMemo(() => {
    const fittedScale = fontScale * Math.min(deviceScale, SYSTEM_SCALE_CAP.fitted);
    const flowingScale = fontScale * Math.min(deviceScale, SYSTEM_SCALE_CAP.flowing);
    return { theme, fontScale, fittedScale, flowingScale, numberFormat };
  }, [theme, fontScale, deviceScale, numberFormat]);
  return <LookContext value={look}>{children}</LookContext>;
}

export function useLook(): Look {
  const look = useContext(LookContext);
  if (!look) throw new Error('useLook needs a LookProvider above it');
  return look;
}

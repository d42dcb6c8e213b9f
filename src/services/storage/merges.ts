// What each key's value becomes when this run of the app and the storage both have one to keep.
import { pressKey, type Calculation } from '@/services/calculator';
import { DEFAULT_CONVERTER, type ConverterState } from '@/services/converter';
import { mergeRates, type RateSnapshot } from '@/services/rates';
import { DEFAULT_SETTINGS, settingsOfProfile, type Preferences } from '@/services/settings';

import type { ItemMerges } from './itemAdapter';

/** `stored`, with each field of `own` that is no longer at its default. */
function withChanges<Fields extends object>(own: Fields, stored: Fields, defaults: Fields): Fields {
  const merged = { ...stored };
  for (const name in own) if (own[name] !== defaults[name]) merged[name] = own[name];
  return merged;
}

export const settingsMerges: ItemMerges<Preferences> = {
  afterFailedRead: (own, stored) => {
    const customSettings = withChanges(own.customSettings, stored.customSettings, DEFAULT_SETTINGS);
    const { activeProfile } = own.settings;
    const settings =
      activeProfile === 'custom' || activeProfile === 'default'
        ? withChanges(own.settings, stored.settings, DEFAULT_SETTINGS)
        : settingsOfProfile(activeProfile, customSettings);
    return { settings, customSettings };
  },
};

export const calculationMerges: ItemMerges<{ calculation: Calculation }> = {
  // The sum being typed stays, and Bring back gives the stored one, as if C had cleared it.
  afterFailedRead: ({ calculation: own }, { calculation: stored }) => {
    const { kept } = pressKey({ ...own, sum: stored.sum }, 'clear').calculation;
    return { calculation: { ...own, kept } };
  },
  acrossTabs: (own) => own,
};

export const converterMerges: ItemMerges<{ converter: ConverterState }> = {
  afterFailedRead: ({ converter: own }, { converter: stored }) => {
    // The pair is taken whole: half of each would be one that nobody chose.
    const isOwnPair =
      own.fromCode !== DEFAULT_CONVERTER.fromCode || own.toCode !== DEFAULT_CONVERTER.toCode;
    const { fromCode, toCode } = isOwnPair ? own : stored;
    const { amount } = withChanges(own, stored, DEFAULT_CONVERTER);
    const favourites = Array.from(new Set([...stored.favourites, ...own.favourites]));
    return { converter: { fromCode, toCode, amount, favourites } };
  },
  acrossTabs: (own, stored) => ({
    converter: { ...stored.converter, amount: own.converter.amount },
  }),
};

export const ratesMerges: ItemMerges<{ snapshot: RateSnapshot }> = {
  afterFailedRead: (own, stored) => ({
    snapshot: mergeRates(stored.snapshot, own.snapshot, Date.now()),
  }),
};

import Constants from 'expo-constants';

import bundledRates from '../../../assets/bundled-rates.json';
import { frankfurterSource } from './frankfurter';
import type { RateSnapshot, RateSource } from './snapshot';

export * from './merge';
export * from './snapshot';

/** Validated by the script that writes it. */
export const BUNDLED_SNAPSHOT = bundledRates as RateSnapshot;

export const rateSource: RateSource = frankfurterSource(Constants.expoConfig?.extra?.ratesUrl);

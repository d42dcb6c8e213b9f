// What the first screen can be drawn without. On the web, this is a second file.
import { ConverterScreen } from '@/screens/ConverterScreen';
import { CurrencyPickerScreen } from '@/screens/CurrencyPickerScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ProfilesScreen } from '@/screens/ProfilesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SumScreen } from '@/screens/SumScreen';

export { FadingView } from '@/components/keypad/FadingView';

// Behind a function, a screen's code runs only once it is opened (see metro.config.js).
export const SCREENS = {
  Converter: () => ConverterScreen,
  Settings: () => SettingsScreen,
  History: () => HistoryScreen,
  Sum: () => SumScreen,
  Profiles: () => ProfilesScreen,
  CurrencyPicker: () => CurrencyPickerScreen,
};

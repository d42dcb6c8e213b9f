import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { ConverterScreen } from '@/screens/ConverterScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

// Behind a function, a screen's code runs only once it is opened (see metro.config.js).
export const TAB_SCREENS = {
  Calculator: () => CalculatorScreen,
  Converter: () => ConverterScreen,
  Settings: () => SettingsScreen,
};

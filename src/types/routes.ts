export type TabRoutes = {
  Calculator: undefined;
  Converter: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  History: undefined;
  Sum: undefined;
  LineEditor: undefined;
  SavedSum: { entryId: string };
  Profiles: undefined;
  CurrencyPicker: { side: 'fromCode' | 'toCode' };
};

declare global {
  // React Navigation types useNavigation through this global.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, TabRoutes {}
  }
}

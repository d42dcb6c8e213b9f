import type { NavigationContainerRef } from '@react-navigation/native';

export type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** A phone's Back is the native stack's own; the web has a twin of this file. */
export function useBrowserBack(_navigation: Navigation): void {}

import { useNavigation, type Route } from '@react-navigation/native';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { TitledScreen } from '@/components/TitledScreen';

import type { SCREENS } from './laterParts';
import { loadLaterParts, useLaterParts } from './LaterPartsLoader';

interface LaterScreenProps {
  route: Route<keyof typeof SCREENS>;
}

/** If the code cannot be had, the crash screen offers a way back. */
function Loading(): ReactElement {
  const navigation = useNavigation();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void loadLaterParts().catch(showBoundary), [showBoundary]);

  const isTab = navigation.getState()?.type === 'tab';
  return <TitledScreen title="Loading…" onBack={isTab ? undefined : navigation.goBack} />;
}

/** The screen that its route names. */
export function LaterScreen(props: LaterScreenProps): ReactElement {
  const screens = useLaterParts()?.SCREENS;
  if (!screens) return <Loading />;
  return createElement(screens[props.route.name]() as ComponentType<object>, props);
}

import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useSetupAnswers } from '@/hooks/setup-store';

const WIZARD_ROUTE_NAME = 'setup';

/** The wizard, and the pages that it opens on top of itself. */
const SETUP_ROUTE_NAMES = [
  WIZARD_ROUTE_NAME,
  'limits/apps',
  'pin/recovery',
  'pin/setup',
  'prayer-settings/location',
  'protection/setup',
  'settings/privacy',
];

/** Wraps each screen of the root stack. Until setup is complete, it replaces the whole history with the wizard. */
export function SetupGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { data: answers, isPending } = useSetupAnswers();
  const wizardKey = navigation.getState()?.routes.find((route) => route.name === WIZARD_ROUTE_NAME)?.key;
  const isOpenedBySetup = routeName === WIZARD_ROUTE_NAME || (wizardKey && SETUP_ROUTE_NAMES.includes(routeName));
  const isBlocked = answers === null && !isOpenedBySetup;

  useFocusEffect(
    useCallback(() => {
      if (!isBlocked) return;
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: WIZARD_ROUTE_NAME, key: wizardKey }] } });
    }, [isBlocked, navigation, wizardKey]),
  );

  return isPending || isBlocked ? null : children;
}

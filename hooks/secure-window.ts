import { useEffect, useState } from 'react';

import type { AppServices } from '@/types/app-services';
import { defineSingleton } from '@/utils/singleton';

import { useServices } from './services-provider';

/** The PIN prompt can open over the page that sets a PIN. */
const getCallers = defineSingleton((_services: AppServices) => ({ count: 0 }));

/**
 * Keeps the window out of screenshots and screen recordings while the caller is mounted. Returns true once the request
 * has settled: a `Modal` copies the window's flag only when it opens.
 */
export function useSecureWindow(): boolean {
  const services = useServices();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const { screenGuard, system } = services;
    const callers = getCallers(services);
    callers.count++;
    screenGuard
      .setWindowSecure(true)
      .catch(system.logError)
      .finally(() => setIsSettled(true));
    return () => {
      callers.count--;
      if (callers.count === 0) screenGuard.setWindowSecure(false).catch(system.logError);
    };
  }, [services]);
  return isSettled;
}

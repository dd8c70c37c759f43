import { useEffect, useSyncExternalStore } from 'react';

import type { AppServices } from '@/types/app-services';

import { useServices } from './services-provider';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}

/** Runs the module-level function `runTask` at launch and on each return to the foreground, and logs a failure. */
export function useForegroundTask(runTask: (services: AppServices) => Promise<unknown>): void {
  const services = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) runTask(services).catch(services.system.logError);
  }, [isForeground, runTask, services]);
}

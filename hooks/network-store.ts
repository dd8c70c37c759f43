import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

const NETWORK_KEY = ['network'];

/** True until the phone reports that it is offline. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => network.subscribe((isOnline) => queryClient.setQueryData(NETWORK_KEY, isOnline)),
    [network, queryClient],
  );
  return useServiceQuery(NETWORK_KEY, () => network.isOnline(), { isLive: true }).data ?? true;
}

import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { endAuthorization, type ProtectedAction } from '@/services/pin/authorization';
import { getPinStatus, type PinStatus } from '@/services/pin/pin-service';
import { getPinChanges } from '@/services/pin/pin-storage';
import { SECOND_MS } from '@/utils/local-date';

import { usePinPrompt } from './pin-prompt-provider';
import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

const PIN_KEY = ['pin'];

/** Follows every change of the PIN, and ticks each second while a lockout or an authorization is running out. */
export function usePinStatus(): UseQueryResult<PinStatus> {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => getPinChanges(services).subscribe(() => void queryClient.invalidateQueries({ queryKey: PIN_KEY })),
    [queryClient, services],
  );
  return useServiceQuery(PIN_KEY, getPinStatus, {
    isLive: true,
    refetchInterval: ({ state: { data } }) => (data?.isUnlocked || data?.lockoutRemainingMs ? SECOND_MS : false),
  });
}

export function useIsPinSet(): boolean {
  return usePinStatus().data?.isSet ?? false;
}

/**
 * Returns a function that asks for the PIN even when an entry is current, and then calls `onAccepted`. Changes to the
 * PIN itself use it, so that a phone handed over just after an entry cannot be taken over.
 */
export function useFreshPinEntry(): (action: ProtectedAction, onAccepted: () => void) => Promise<void> {
  const services = useServices();
  const { requestPinEntry } = usePinPrompt();
  return async (action, onAccepted) => {
    endAuthorization(services);
    if (await requestPinEntry(action)) onAccepted();
  };
}

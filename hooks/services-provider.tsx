import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { AppServices } from '@/types/app-services';

import { getQueryCache } from './query-cache';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={getQueryCache(services).queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside a ServicesProvider');
  return services;
}

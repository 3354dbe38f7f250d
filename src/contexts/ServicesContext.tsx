import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from '@tanstack/react-query';
import { createContext, useLayoutEffect, useMemo, type ReactNode } from 'react';

import type { AppConfig } from '../config';
import { createApiClient, type ApiClient } from '../services/api/client';
import type { DeviceServices } from '../services/device/types';
import { useRequiredContext } from './useRequiredContext';

interface ServicesContextValue {
  services: DeviceServices;
  config: AppConfig;
  apiClient: ApiClient;
}

export interface ServicesProviderProps {
  services: DeviceServices;
  config: AppConfig;
  queryClient: QueryClient;
  children: ReactNode;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

export function ServicesProvider({
  services,
  config,
  queryClient,
  children,
}: ServicesProviderProps) {
  const value = useMemo(
    () => ({ services, config, apiClient: createApiClient(config.apiBaseUrl) }),
    [services, config],
  );

  // A layout effect, so that the managers are connected before a child's first query.
  useLayoutEffect(() => {
    onlineManager.setEventListener(services.connectivity.subscribe);
    focusManager.setEventListener(services.foreground.subscribe);
  }, [services]);

  return (
    <ServicesContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

function useServicesContext(): ServicesContextValue {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useDeviceServices(): DeviceServices {
  return useServicesContext().services;
}

export function useAppConfig(): AppConfig {
  return useServicesContext().config;
}

export function useApiClient(): ApiClient {
  return useServicesContext().apiClient;
}

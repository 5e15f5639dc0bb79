import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/create-services';

export const SNAPSHOT_QUERY_KEY = ['snapshot'];
/** The prefix of every query that reads the device. They refetch on return to the app. */
export const DEVICE_QUERY_KEY = ['device'];

const ServicesContext = createContext<Services | null>(null);

/** Every query and mutation is local, so none waits for a network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const copySnapshot = (): void => {
      queryClient.setQueryData(SNAPSHOT_QUERY_KEY, services.getSnapshot());
    };
    copySnapshot();
    return services.subscribe(copySnapshot);
  }, [services, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void services.reconcile();
      void queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
    });
    return () => subscription.remove();
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor.');
  return services;
}

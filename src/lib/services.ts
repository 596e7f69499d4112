import { createContext, use } from 'react';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Everything that differs between entry points. Each entry point passes its own to `Root`. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices must be called below ServicesContext');
  return services;
}

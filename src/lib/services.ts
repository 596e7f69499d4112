import { type ComponentType, createContext, use } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { Schemas } from './api/types';
import type { CreateUploadBody } from './api/upload-file';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** `purchased` includes a payment that is still pending; the server asks the store which it is. */
export type PurchaseResult =
  { status: 'purchased'; providerRef: string } | { status: 'cancelled' | 'refused' };

export interface Billing {
  /** Shows the store's payment sheet. */
  purchase: (productId: Schemas['PurchaseClaim']['productId']) => Promise<PurchaseResult>;
  /** Lists the purchases of the store account that this device uses. */
  restore: () => Promise<Schemas['PurchaseClaim'][]>;
}

export interface AdSlot {
  Banner: ComponentType<{ isPersonalized: boolean }>;
}

export interface TextFile {
  name: string;
  content: string;
}

/** Everything that differs between entry points. Each entry point passes its own to `Root`. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  createUploadBody: CreateUploadBody;
  billing: Billing | null;
  adSlot: AdSlot | null;
  /** Resolves to whether ads may be personalized. */
  requestTrackingConsent: () => Promise<boolean>;
  /** Opens the share sheet with a UTF-8 file. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Themes what the system draws inside the app, such as scroll indicators, pickers and the share sheet. */
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices must be called below ServicesContext');
  return services;
}

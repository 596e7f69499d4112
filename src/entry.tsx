import { registerRootComponent } from 'expo';

import { secureTokenStorage } from '@/lib/secure-token-storage';
import type { Services } from '@/lib/services';
import { Root } from '@/root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services: Services = {
  apiUrl,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => <Root services={services} />);

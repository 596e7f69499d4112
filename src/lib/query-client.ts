import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// networkMode "always": by default an offline request would pause, and neither read the offline cache nor
// report "Needs a connection". Retrying is the user's choice, since one attempt can take 15 s.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Makes queries refetch when the connection returns or the app comes to the foreground. */
export function connectQueriesToDeviceState(): void {
  // NetInfo's reachability probe would otherwise poll a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}

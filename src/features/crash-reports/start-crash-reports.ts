import { init, setUser } from '@sentry/react-native';

import { useSessionStore } from '@/features/account/session-store';

function tagUser(): void {
  const { user } = useSessionStore.getState();
  setUser(user && { id: user.id });
}

/** Does nothing without a `dsn`. Sentry sends in the background, so an unreachable server delays nothing. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;

  // Breadcrumbs would record request URLs and console output, which hold what learners type.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  tagUser();
  useSessionStore.subscribe(tagUser);
}

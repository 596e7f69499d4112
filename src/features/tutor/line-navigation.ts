import { router } from 'expo-router';

import type { LyricLine } from '@/lib/api/types';

/** Opens a screen that is built on LineScreen. */
export function openLineScreen(pathname: '/grammar' | '/tutor', line: LyricLine): void {
  router.navigate({ pathname, params: { songId: line.songId, lineId: line.id } });
}

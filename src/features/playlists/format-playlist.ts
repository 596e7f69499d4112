import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { type Language, translateByLanguage } from '@/lib/i18n';

export function formatSongCount(count: number, language: Language): string {
  return translateByLanguage[language]('playlists.songCount', {
    count,
    value: count.toLocaleString(language),
  });
}

export function formatPlayingTime(durationMs: number, language: Language): string {
  const totalMinutes = Math.ceil(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const key = hours > 0 ? 'playlists.duration.hours' : 'playlists.duration.minutes';
  return translateByLanguage[language](key, { hours, minutes: totalMinutes % minutesInHour });
}

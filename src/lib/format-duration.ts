/** Formats milliseconds as m:ss, rounding down. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(Math.max(0, durationMs) / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

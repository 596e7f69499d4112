import type { TextFile } from '@/lib/services';

/** The browser preview's stand-in for the share sheet. */
export async function downloadTextFile({ name, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/plain;charset=utf-8' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

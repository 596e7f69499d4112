import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';

const TARGET_COLUMN_WIDTH = 190;

/** Half of the gap between cards; the grid's own padding supplies the rest of the screen margin. */
export const CARD_MARGIN = 7;

export function useColumnCount(): number {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return Math.max(2, Math.floor(contentWidth / TARGET_COLUMN_WIDTH));
}

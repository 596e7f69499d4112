import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True on a phone in landscape, where layouts give up decoration to leave room for content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > height;
}

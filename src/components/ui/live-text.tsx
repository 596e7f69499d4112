import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

type LiveTextProps = ComponentProps<typeof Text> & { children: string };

/**
 * Text that screen readers announce when it changes, and as an alert also when it appears.
 * iOS has no live regions, and React Native drops aria-live from a Text.
 */
export function LiveText(props: LiveTextProps): ReactElement {
  const { children: text, role } = props;
  const knownTextRef = useRef(role === 'alert' ? null : text);

  useEffect(() => {
    if (text !== knownTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    knownTextRef.current = text;
  }, [text]);

  return <Text aria-live="polite" {...props} />;
}

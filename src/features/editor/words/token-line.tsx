import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AnnotatedText } from '@/components/ui/annotated-text';
import { Text } from '@/components/ui/text';

import { AuditionButton } from '../audio/audition-button';
import type { DraftSession } from '../draft/draft-session';
import type { DraftLine } from '../draft/draft-types';
import { toWrittenTokens } from '../draft/token-edits';
import { useDraftLines } from '../draft/use-draft-session';

interface TokenLineProps {
  session: DraftSession;
  line: DraftLine;
  tokenIndex: number;
}

/** A line with one token highlighted, as the context in which to check a word. */
export function TokenLine({ session, line, tokenIndex }: TokenLineProps): ReactElement {
  const lineIndex = useDraftLines(session).findIndex(({ id }) => id === line.id);

  return (
    <XStack alignItems="center" gap="$sm" paddingLeft="$xs">
      <YStack flex={1} gap={2}>
        <AnnotatedText
          tokens={toWrittenTokens(line)}
          align="left"
          isHighlighted={(_, index) => index === tokenIndex}
        />
        {line.translationEn !== '' && <Text color="textMuted">{line.translationEn}</Text>}
      </YStack>
      <AuditionButton session={session} lineIndex={lineIndex} />
    </XStack>
  );
}

import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { ReportSheet, type ReportTarget } from '@/features/reports/report-sheet';
import { useTranslation } from '@/hooks/use-translation';

import { AnswerBubble, PendingAnswerBubble, QuestionBubble } from './message-bubbles';
import { useTutorMessages } from './tutor-queries';
import { useAnswerScroll } from './use-answer-scroll';

const SUGGESTION_KEYS = ['wordOrder', 'everyday', 'practice'] as const;

interface MessageListProps {
  lineId: string;
  pendingQuestion: string | null;
  canSend: boolean;
  onSuggestionPress: (text: string) => void;
}

export function MessageList({
  lineId,
  pendingQuestion,
  canSend,
  onSuggestionPress,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const history = useTutorMessages(lineId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { scrollViewRef, onScrollViewLayout, onNewestAnswerLayout } = useAnswerScroll();
  const newestMessageId = pendingQuestion === null ? history.data?.at(-1)?.messageId : undefined;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLayout={onScrollViewLayout}
      >
        {history.isPending && <LoadingState />}
        {history.isLoadingError && <ErrorState error={history.error} onRetry={history.refetch} />}
        {history.hasNextPage && (
          <Button
            label={t('tutor.showEarlier')}
            variant="link"
            size="small"
            isLoading={history.isFetchingNextPage}
            onPress={history.fetchNextPage}
          />
        )}
        {history.data?.length === 0 && pendingQuestion === null && (
          <Suggestions canSend={canSend} onSuggestionPress={onSuggestionPress} />
        )}
        {history.data?.map(({ messageId, role, text }) =>
          role === 'user' ? (
            <QuestionBubble key={`${messageId}:${role}`} text={text} />
          ) : (
            <View
              key={`${messageId}:${role}`}
              onLayout={(event) => messageId === newestMessageId && onNewestAnswerLayout(event, messageId)}
            >
              <AnswerBubble
                text={text}
                onReport={() => setReportTarget({ lineId, messageId, kinds: ['tutor_answer'] })}
              />
            </View>
          ),
        )}
        {pendingQuestion !== null && (
          <>
            <QuestionBubble text={pendingQuestion} />
            <View onLayout={(event) => onNewestAnswerLayout(event, null)}>
              <PendingAnswerBubble />
            </View>
          </>
        )}
      </ScrollView>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

function Suggestions({
  canSend,
  onSuggestionPress,
}: Pick<MessageListProps, 'canSend' | 'onSuggestionPress'>): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`tutor.suggestions.${key}`));
  return (
    <YStack flexGrow={1} justifyContent="center" gap="$sm">
      <YStack paddingHorizontal="$xl" paddingBottom="$sm">
        <Text color="textMuted" align="center">
          {t('tutor.introduction')}
        </Text>
      </YStack>
      {suggestions.map((text) => (
        <Button
          key={text}
          label={text}
          variant="tinted"
          size="small"
          isDisabled={!canSend}
          onPress={() => onSuggestionPress(text)}
        />
      ))}
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

import { YStack } from '@tamagui/stacks';
import { randomUUID } from 'expo-crypto';
import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, ErrorBanner } from '@/components/ui/banner';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ScreenFooter } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode } from '@/lib/api/api-error';
import { limits } from '@/lib/api/limits.generated';

import { PinnedLineCard } from './line-card';
import { LineScreen } from './line-screen';
import { MessageList } from './message-list';
import { QuestionComposer } from './question-composer';
import { useSendQuestion, useTutorMessages, useTutorQuota } from './tutor-queries';

export function TutorScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The text lives here so that it survives a sign-in after an expired session.
  const [text, setText] = useState('');

  return (
    // The keyboard covers the home indicator, whose inset the footer already includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <LineScreen
        title={t('tutor.title')}
        signedOutMessage={t('tutor.signedOut', { limit: limits.tutorQuestionsPerDay })}
        renderContent={({ line, onLineTokenPress }) => (
          // What does not fit above the keyboard is clipped at the top, so that the input stays visible.
          <YStack flex={1} justifyContent="flex-end" overflow="hidden">
            <PinnedLineCard line={line} onTokenPress={onLineTokenPress} />
            <Conversation lineId={line.id} text={text} setText={setText} />
          </YStack>
        )}
      />
      <DiscardGuard hasUnsavedText={text.trim() !== ''} />
    </KeyboardAvoidingView>
  );
}

interface ConversationProps {
  lineId: string;
  text: string;
  setText: Dispatch<SetStateAction<string>>;
}

function Conversation({ lineId, text, setText }: ConversationProps): ReactElement {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const hasHistory = useTutorMessages(lineId).data !== undefined;
  const remainingCount = useTutorQuota().data?.remainingCount;
  const { mutateAsync, variables: lastQuestion, error, isPending } = useSendQuestion(lineId, language);
  const isLimitReached = remainingCount === 0;
  const canSend = isOnline && hasHistory && !isLimitReached && !isPending;
  const hasFailed =
    error !== null && isOnline && !isLimitReached && getErrorCode(error) !== 'tutor_limit_reached';

  function sendQuestion(questionText: string): void {
    // A question that timed out may have been answered; its id makes the retry free.
    const messageId = error && lastQuestion?.text === questionText ? lastQuestion.messageId : randomUUID();
    mutateAsync({ messageId, text: questionText }).catch(() =>
      setText((newerText) => `${questionText} ${newerText}`.trim()),
    );
  }

  function sendTypedQuestion(): void {
    sendQuestion(text.trim());
    setText('');
  }

  return (
    <>
      <MessageList
        lineId={lineId}
        pendingQuestion={isPending ? lastQuestion.text : null}
        canSend={canSend}
        onSuggestionPress={sendQuestion}
      />
      <ScreenFooter>
        {!isOnline && hasHistory && <Banner icon="cloud-offline-outline" message={t('errors.offline')} />}
        {isLimitReached && (
          <Banner icon="moon-outline" variant="warning" message={t('errors.tutor_limit_reached')} />
        )}
        {hasFailed && <ErrorBanner error={error} />}
        <QuestionComposer
          text={text}
          onChangeText={setText}
          onSend={sendTypedQuestion}
          canSend={canSend}
          remainingCount={remainingCount}
        />
      </ScreenFooter>
    </>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useSessionStore } from './session-store';
import { finishSignInPrompt, useSignInPromptStore } from './sign-in-prompt';
import { useCodeRequest } from './use-code-request';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore((session) => session.user !== null);
  const expiredEmail = useSignInPromptStore((prompt) => prompt.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const codeRequest = useCodeRequest();

  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  // Pending actions resume on unmount, because some of them navigate.
  useEffect(() => finishSignInPrompt, []);

  return (
    <Screen>
      <ScreenHeader title={t('signIn.title')} variant="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!isOnline && <Banner icon="cloud-offline-outline" message={t('errors.offline')} />}
        {expiredEmail !== null && step === 'email' && (
          <Banner icon="time-outline" variant="warning" message={t('signIn.sessionExpired')} />
        )}
        {step === 'email' ? (
          <EmailStep
            initialEmail={email}
            codeRequest={codeRequest}
            onContinue={(enteredEmail) => {
              setEmail(enteredEmail);
              setStep('code');
            }}
          />
        ) : (
          <CodeStep email={email} codeRequest={codeRequest} onChangeEmail={() => setStep('email')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingTop: spacing.lg },
});

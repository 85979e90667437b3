import { useState, type ReactNode } from 'react';

import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { UNREACHABLE_MESSAGE } from '@/constants/messages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCountdown } from '@/hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '@/hooks/useSignIn';
import { ConnectionError, getErrorMessage, hasStatus } from '@/services/api/errors';
import { showSuccess } from '@/services/feedback';
import type { ScreenProps } from '@/types/navigation';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const { mutateAsync: requestCode } = useRequestCode();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const isUnreachable = verification.error instanceof ConnectionError;
  const errorMessage = verification.error && !isUnreachable ? getErrorMessage(verification.error) : undefined;

  function verifyCode(enteredCode: string): void {
    verification.mutate(enteredCode, { onError: (error) => hasStatus(error, 400) && setCode('') });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
    else verification.reset();
  }

  const resend = useAsyncAction(async () => {
    await requestCode(email);
    countdown.restart();
    showSuccess('A new code is on its way');
  });

  return (
    <SignInLayout>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          Enter your code
        </AppText>
        <AppText color="textSecondary">{`We sent six digits to ${email}.`}</AppText>
      </Column>
      <Column gap="sm">
        <CodeInput code={code} hasError={errorMessage !== undefined} onChange={changeCode} />
        <FieldError message={errorMessage} />
        {isUnreachable && <Banner tone="warning" icon="cloud-offline-outline" message={UNREACHABLE_MESSAGE} />}
      </Column>
      <Button
        label={isUnreachable ? 'Retry' : 'Sign in'}
        isLoading={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <Row justify="space-between" wrap>
        <TextButton label="Use another email" onPress={navigation.goBack} />
        {countdown.remainingSeconds > 0 ? (
          <AppText
            variant="caption"
            color="textTertiary"
            isTabular
          >{`Resend code in ${countdown.remainingSeconds} s`}</AppText>
        ) : (
          <TextButton label="Resend code" onPress={resend.run} />
        )}
      </Row>
    </SignInLayout>
  );
}

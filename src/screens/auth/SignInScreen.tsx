import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SignInLayout } from '@/components/auth/SignInLayout';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { UNREACHABLE_MESSAGE } from '@/constants/messages';
import { useRequestCode } from '@/hooks/useSignIn';
import { signInSchema } from '@/schemas/signIn';
import { ApiError, ConnectionError } from '@/services/api/errors';
import type { ScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const isUnreachable = error instanceof ConnectionError;

  const submit = handleSubmit(({ email }) => {
    if (isPending) return;
    requestCode(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (cause) => cause instanceof ApiError && setError('email', { message: cause.message }),
    });
  });

  return (
    <SignInLayout>
      <AppText variant="title" role="heading">
        Sign in
      </AppText>
      <TextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="you@yourbusiness.in"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {isUnreachable && <Banner tone="warning" icon="cloud-offline-outline" message={UNREACHABLE_MESSAGE} />}
      <Button label={isUnreachable ? 'Retry' : 'Send code'} isLoading={isPending} onPress={submit} />
      <AppText variant="caption" color="textTertiary" align="center">
        {'We’ll email you a six-digit code.\nUse the address your chapter invited.'}
      </AppText>
    </SignInLayout>
  );
}

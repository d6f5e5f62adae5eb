import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifySignInCodeContract,
} from '@emmaus/contracts/signIn';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { showToast } from '@/components/Toast';
import { getErrorMessage } from '@/core/domain/errorMessages';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useServices } from '@/services/ServicesContext';
import { fonts, spacing, typography } from '@/theme';

import { SignInLayout } from './SignInLayout';
import { requestSignInCode, signInWithCode } from '../../data/auth.repository';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { backend } = useServices();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: createFormResolver(verifySignInCodeContract.request),
    defaultValues: { email, code: '' },
  });
  const signIn = useMutation({
    mutationFn: (code: string) => signInWithCode(backend, email, code),
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(backend, email),
    onSuccess() {
      reset();
      showToast('A new code is on its way.');
    },
  });

  // The screen stays open after a success until the profile has been read.
  const isSigningIn = signIn.isPending || signIn.isSuccess;
  const submitCode = handleSubmit(({ code }) => {
    if (!isSigningIn) signIn.mutate(code);
  });

  return (
    <SignInLayout
      title="Check your email"
      message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
        style={styles.code}
      />
      <Button label="Continue" isBusy={isSigningIn} onPress={submitCode} />
      <View>
        <Button
          label="Send a new code"
          variant="plain"
          isCompact
          isBusy={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
        <Button label="Use a different email" variant="plain" isCompact onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.heading.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});

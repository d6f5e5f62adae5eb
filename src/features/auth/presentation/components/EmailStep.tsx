import { requestSignInCodeContract } from '@emmaus/contracts/signIn';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Note } from '@/components/Note';
import { getErrorMessage } from '@/core/domain/errorMessages';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { PasskeySignInButton } from '@/features/passkeys/presentation/components/PasskeySignInButton';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { SignInLayout } from './SignInLayout';
import { requestSignInCode } from '../../data/auth.repository';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { backend } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(requestSignInCodeContract.request),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestSignInCode(backend, email),
    onSuccess: (_result, email) => onCodeSent(email),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email);
  });

  return (
    <SignInLayout
      title="Welcome to Emmaus"
      message="Sign in to talk, write and find friends near you. There’s no password to remember."
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon={Mail}
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={codeRequest.isError ? 'Try again' : 'Email me a code'}
        isBusy={codeRequest.isPending}
        onPress={submitEmail}
      />
      <PasskeySignInButton />
      <View style={styles.privacyNote}>
        <Note icon={ShieldCheck} iconColor="success">
          Other members never see your email, and our message won’t say what this app is about.
        </Note>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: spacing.lg, paddingHorizontal: spacing.sm },
});

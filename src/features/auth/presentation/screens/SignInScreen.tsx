import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/screen/navigateBack';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { useAccount } from '../hooks/useAccount';

export function SignInScreen() {
  const { status } = useAccount();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (status === 'needsProfile') router.replace('/profile-setup');
    if (status === 'active' || status === 'suspended') navigateBack();
  }, [status]);

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}

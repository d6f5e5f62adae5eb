import EyeOff from 'lucide-react-native/icons/eye-off';

import { Banner } from '@/components/Banner';

export function SharedPhoneBanner() {
  return (
    <Banner
      icon={EyeOff}
      tone="warning"
      title="Do you share this phone?"
      message="Then emailed codes are safer. Anyone who can unlock it, or who shares your password manager, could see the passkey and sign in as you."
    />
  );
}

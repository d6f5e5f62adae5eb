import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { DataExportRow } from '@/features/account/presentation/components/DataExportRow';
import { SignOutRow } from '@/features/account/presentation/components/SignOutRow';
import { useAccount } from '@/features/auth/presentation/hooks/useAccount';
import { useSessionStore } from '@/store/session.store';

/** Signing out is offered even while the profile cannot be read. */
export function AccountGroup() {
  const { status } = useAccount();
  const userId = useSessionStore((session) => session.userId);
  // A person without a profile leaves through profile setup, which erases their address too.
  if (!userId || status === 'needsProfile') return null;

  const hasProfile = status === 'active' || status === 'suspended';
  return (
    <ListGroup title="Account">
      {status === 'active' && (
        <ListRow
          icon={KeyRound}
          title="Passkeys"
          onPress={() => router.push('/settings/passkeys')}
        />
      )}
      {hasProfile && <DataExportRow />}
      <SignOutRow />
      {hasProfile && (
        <ListRow
          icon={Trash}
          tone="error"
          title="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      )}
    </ListGroup>
  );
}

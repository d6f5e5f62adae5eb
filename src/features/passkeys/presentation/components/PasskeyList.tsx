import type { Passkey } from '@emmaus/contracts/passkeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useNow } from '@/core/presentation/hooks/useNow';

import { describePasskeyUse, getPasskeyName } from '../../domain/passkeyLabels';

interface PasskeyListProps {
  passkeys: Passkey[];
  onRemove: (passkey: Passkey) => void;
}

export function PasskeyList({ passkeys, onRemove }: PasskeyListProps) {
  const now = useNow();
  return (
    <ListGroup>
      {passkeys.map((passkey) => (
        <ListRow
          key={passkey.credentialId}
          icon={KeyRound}
          title={getPasskeyName(passkey)}
          subtitle={describePasskeyUse(passkey, now)}
          action={
            <IconButton
              icon={Trash}
              color="error"
              label={`Remove ${getPasskeyName(passkey)}`}
              onPress={() => onRemove(passkey)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { getSessionEmail } from '@/features/auth/data/auth.repository';
import { useSignOut } from '@/features/auth/presentation/hooks/useSignOut';
import { useServices } from '@/services/ServicesContext';

export function SignOutRow() {
  const { backend } = useServices();
  const { signOut, forceSignOut } = useSignOut();
  const [isOpen, setIsOpen] = useState(false);
  const [isStillVisible, setIsStillVisible] = useState(false);
  const attempt = useMutation({ mutationFn: signOut, onError: () => setIsStillVisible(true) });
  const forcedAttempt = useMutation({ mutationFn: forceSignOut });
  const confirmation = isStillVisible ? forcedAttempt : attempt;

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        subtitle={getSessionEmail(backend)}
        subtitleLineLimit={1}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        title="Sign out of this phone?"
        message="Your drafts, favorites, bookmarks and reminders will be erased from this phone. Your profile, posts and messages stay in your account."
        confirmLabel={isStillVisible ? 'Sign out anyway' : 'Erase and sign out'}
        isOpen={isOpen}
        isBusy={confirmation.isPending}
        onConfirm={confirmation.mutate}
        onClose={() => setIsOpen(false)}
        onClosed={() => setIsStillVisible(false)}
      >
        {isStillVisible && (
          <Banner
            icon={MapPin}
            tone="warning"
            title="Your location isn’t hidden yet"
            message="We couldn’t reach the server. If you sign out now, members nearby can see your rough area for up to 7 days."
            action={{ label: 'Try again', isBusy: attempt.isPending, onPress: attempt.mutate }}
          />
        )}
      </ConfirmDialog>
    </>
  );
}

import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { MemberContext, useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { LiveTalkRemindersRow } from '@/features/liveTalks/presentation/components/LiveTalkRemindersRow';
import { LocationSharingRow } from '@/features/nearby/presentation/components/LocationSharingRow';

import { AccountGroup } from '../components/AccountGroup';
import { AccountSummary } from '../components/AccountSummary';
import { AppearancePicker } from '../components/AppearancePicker';
import { DirectMessagesRow } from '../components/DirectMessagesRow';
import { PrayerReminderRow } from '../components/PrayerReminderRow';

export function ProfileScreen() {
  const member = useOptionalMember();
  const isAdult = member?.ageGroup === 'adult';
  return (
    <MemberContext value={member}>
      <Screen title="Profile" isTab>
        {/* The key returns the screen to its top after a sign-out. */}
        <ScreenScrollView key={member?.id}>
          <AccountSummary />
          {member?.role === 'editor' && (
            <ListGroup>
              <ListRow
                icon={ClipboardList}
                title="Editor console"
                subtitle="Reports, proposals and content"
                onPress={() => router.push('/editor')}
              />
            </ListGroup>
          )}
          <ListGroup title="Privacy">
            {isAdult && <LocationSharingRow />}
            {isAdult && <DirectMessagesRow />}
            {member && (
              <ListRow
                icon={Ban}
                tone="neutral"
                title="Blocked members"
                onPress={() => router.push('/settings/blocked')}
              />
            )}
            <ListRow
              icon={LockKeyhole}
              title="App lock"
              subtitle="Ask for a PIN when the app opens"
              onPress={() => router.push('/settings/app-lock')}
            />
          </ListGroup>
          <ListGroup title="Reminders">
            {member && <LiveTalkRemindersRow />}
            <PrayerReminderRow />
          </ListGroup>
          <AppearancePicker />
          <ListGroup title="Support">
            <ListRow
              icon={LifeBuoy}
              tone="success"
              title="Need help now?"
              subtitle="Someone to call or text"
              onPress={() => router.push('/help')}
            />
            <ListRow
              icon={Info}
              tone="info"
              title="About Emmaus"
              subtitle="Guidelines, privacy and contact"
              onPress={() => router.push('/about')}
            />
          </ListGroup>
          <AccountGroup />
        </ScreenScrollView>
      </Screen>
    </MemberContext>
  );
}

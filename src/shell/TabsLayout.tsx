import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';

import { TabBar } from '@/components/TabBar';
import { useHasUnreadDirectChat } from '@/features/chat/presentation/hooks/useHasUnreadDirectChat';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const hasUnreadDirectChat = useHasUnreadDirectChat();
  return (
    <TabBar
      tabs={[
        { name: 'index', label: 'Home', icon: House },
        { name: 'near', label: 'Near', icon: MapPin },
        { name: 'talk', label: 'Talk', icon: MessagesSquare, hasUnread: hasUnreadDirectChat },
        { name: 'write', label: 'Write', icon: PenLine },
        { name: 'profile', label: 'Profile', icon: CircleUserRound },
      ]}
      selectedName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary isTab>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <AppTabBar {...props} />}
    />
  );
}

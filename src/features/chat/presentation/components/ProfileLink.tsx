import { router } from 'expo-router';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Touchable';
import { spacing } from '@/theme';

type ProfileLinkProps = Pick<TouchableProps, 'style' | 'children' | 'aria-hidden' | 'tabIndex'> & {
  /** With `null`, a deleted account, the children are not pressable. */
  userId: string | null;
};

/** Makes a name or an avatar open the member's profile. */
export function ProfileLink({ userId, ...props }: ProfileLinkProps) {
  if (userId === null) return <View {...props} />;
  return (
    <Touchable
      {...props}
      label={null}
      role="link"
      hitSlop={spacing.md}
      onPress={() => router.push(`/members/${userId}`)}
    />
  );
}

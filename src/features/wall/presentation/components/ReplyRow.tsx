import type { Reply } from '@emmaus/contracts/wall';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import { AuthorLink, COMPACT_NAME_INSET } from './AuthorLink';
import { TimeAgo } from './TimeAgo';

interface ReplyRowProps {
  reply: Reply;
  onOpenMenu: (reply: Reply) => void;
}

export const ReplyRow = memo(function ReplyRow({ reply, onOpenMenu }: ReplyRowProps) {
  const openMenu = () => onOpenMenu(reply);
  return (
    <View>
      <View style={styles.header}>
        <AuthorLink isCompact authorId={reply.authorId}>
          <TimeAgo time={reply.createdAt} />
        </AuthorLink>
        <IconButton
          icon={Ellipsis}
          label="Reply options"
          variant="plain"
          color="textSecondary"
          onPress={openMenu}
        />
      </View>
      <Touchable label={null} role="article" onLongPress={openMenu} style={styles.body}>
        <Text>{reply.text}</Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  body: {
    marginTop: -spacing.sm,
    marginLeft: COMPACT_NAME_INSET,
    marginRight: spacing.lg,
    overflow: 'hidden',
  },
});

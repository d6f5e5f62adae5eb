import { LinearGradient } from 'expo-linear-gradient';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { LoadingMore } from '@/components/LoadingMore';
import { useScreenLayout } from '@/components/screen/screenLayout';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { MessageRow, type MessageControls } from './MessageRow';
import type { TimelineRow } from '../../domain/timeline';

/** Within this distance of the newest message the list follows new ones; beyond it, it stays still. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
const JUMP_BUTTON_DISTANCE = 320;
const INITIAL_ROW_COUNT = 15;

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps extends MessageControls {
  ref: Ref<MessageListHandle>;
  /** Newest first. */
  rows: TimelineRow[];
  /** Drawn above the oldest message, once that has loaded. */
  intro: ReactElement;
  hasMore: boolean;
  onLoadMore: () => void;
}

export function MessageList({
  ref,
  rows,
  intro,
  hasMore,
  onLoadMore,
  ...controls
}: MessageListProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { paddingBottom, paddingHorizontal } = useScreenLayout().contentPadding;
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <MessageRow {...item} {...controls} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListFooterComponent={hasMore ? <LoadingMore /> : intro}
        ListFooterComponentStyle={styles.intro}
        onEndReached={onLoadMore}
        onEndReachedThreshold={0.5}
        onScroll={(event) =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > JUMP_BUTTON_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        // The list is flipped, so its top padding is at the bottom of the screen.
        contentContainerStyle={[styles.content, { paddingTop: paddingBottom, paddingHorizontal }]}
      />
      {/* The same color at alpha 0: `transparent` is black, which would tint the fade gray. */}
      <LinearGradient colors={[colors.background, `${colors.background}00`]} style={styles.fade} />
      {isScrolledBack && (
        <View style={[styles.jumpButton, { bottom: paddingBottom }]}>
          <IconButton icon={ArrowDown} label="Go to the newest message" onPress={scrollToNewest} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  intro: { flexGrow: 1, justifyContent: 'center' },
  fade: { position: 'absolute', top: 0, width: '100%', height: spacing.xxl, pointerEvents: 'none' },
  jumpButton: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));

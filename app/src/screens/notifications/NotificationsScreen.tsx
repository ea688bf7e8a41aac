import type { Notification } from '@roomtide/core/contract';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings-2';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHomes } from '../../api/homes';
import {
  useDeleteNotification,
  useDeletingIds,
  useInbox,
  useMarkRead,
  useRestoreNotification,
  useUnreadCount,
} from '../../api/notifications';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Section,
  toast,
} from '../../components';
import { loadMore, PageFooter } from '../../components/states/PageFooter';
import { formatAge, formatNumber } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { makeStyles, space } from '../../theme';
import { NotificationCard } from './NotificationCard';
import { useOpenNotification } from './useOpenNotification';

/** Otherwise the list holds on to the cached first card, and newer ones land out of sight above it. */
const FOLLOW_THE_TOP = { disabled: true };

/** A phone's default. A browser's is twice this, and every card drawn costs in each frame. */
const DRAW_DISTANCE = 250;

function UnreadLine(): ReactNode {
  const unread = useUnreadCount();
  const online = useOnline();
  const markRead = useMarkRead();
  const action = {
    label: 'Mark all read',
    disabled: !online || markRead.isPending,
    onPress: () => markRead.mutate({}, { onError: toast.failure }),
  };
  if (unread === 0) return <Section title="All read" />;
  return <Section title={`${formatNumber(unread)} unread`} action={action} />;
}

function Inbox(): ReactNode {
  const styles = useStyles();
  const inbox = useInbox();
  const deletingIds = useDeletingIds();
  const { data: homes = [] } = useHomes();
  const now = useNow();
  const online = useOnline();
  const open = useOpenNotification();
  const { mutateAsync: erase } = useDeleteNotification();
  const { mutateAsync: restore } = useRestoreNotification();
  const remove = useCallback(
    (id: string) => {
      const undo = { label: 'Undo', onPress: () => void restore(id).catch(toast.failure) };
      erase(id).then(() => toast.success('Notification deleted', undo), toast.failure);
    },
    [erase, restore],
  );

  const pages = inbox.data?.pages;
  const notifications = useMemo(
    () => pages?.flatMap((page) => page.items).filter(({ id }) => !deletingIds.includes(id)) ?? [],
    [pages, deletingIds],
  );

  function footnoteOf({ createdAt, homeId }: Notification): string {
    const home = homes.length > 1 && homes.find(({ id }) => id === homeId);
    return home ? `${formatAge(createdAt, now)} · ${home.name}` : formatAge(createdAt, now);
  }

  return (
    <QueryView query={inbox}>
      {() =>
        notifications.length === 0 && !inbox.hasNextPage ? (
          <EmptyState
            icon={Bell}
            title="No notifications"
            message="Open windows, low batteries and anything else that needs you will show here."
          />
        ) : (
          <>
            <UnreadLine />
            <FlashList
              testID="inbox"
              data={notifications}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <NotificationCard
                  notification={item}
                  footnote={footnoteOf(item)}
                  canDelete={online}
                  onOpen={open}
                  onDelete={remove}
                />
              )}
              maintainVisibleContentPosition={FOLLOW_THE_TOP}
              drawDistance={DRAW_DISTANCE}
              contentContainerStyle={styles.cards}
              showsVerticalScrollIndicator={false}
              onEndReached={() => loadMore(inbox)}
              onEndReachedThreshold={3}
              ListFooterComponent={<PageFooter query={inbox} />}
            />
          </>
        )
      }
    </QueryView>
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const styles = useStyles();
  const settings = (
    <IconButton
      icon={Settings}
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen
      header={<BackHeader title="Notifications" right={settings} />}
      scroll={false}
      padded={false}
    >
      <View style={styles.page}>
        <Inbox />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A browser scrolls text on an opaque ground without painting it again.
  cards: { backgroundColor: colors.page },
  page: { flex: 1, gap: space.md, paddingTop: space.md, paddingHorizontal: space.lg },
}));

import type { Notification } from '@roomtide/core/contract';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Card, Icon, IconButton, IconTile, Stack, Text, Touchable } from '../../components';
import { makeStyles, radius, space } from '../../theme';
import { NOTIFICATION_SIGNS } from './signs';

interface NotificationCardProps {
  notification: Notification;
  /** Its age, and its home where the user has several. */
  footnote: string;
  canDelete: boolean;
  onOpen: (notification: Notification) => void;
  onDelete: (id: string) => void;
}

const SWIPE_TO_DELETE = 110;

function Underlay(): ReactNode {
  return (
    <View aria-hidden style={useStyles().underlay}>
      <Icon icon={Trash} tone="danger" size={18} />
      <Text variant="label" tone="danger">
        Delete
      </Text>
    </View>
  );
}

const underlay = <Underlay />;
const renderUnderlay = (): ReactNode => underlay;

export const NotificationCard = memo(function NotificationCard({
  notification,
  footnote,
  canDelete,
  onOpen,
  onDelete,
}: NotificationCardProps): ReactNode {
  const { id, type, title, body, read } = notification;
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const swiped = useRef(false);

  // The list reuses a card that was swiped away for another notification.
  useLayoutEffect(() => {
    if (swiped.current) swipeable.current?.reset();
    swiped.current = false;
  }, [id]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={canDelete}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={renderUnderlay}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableOpen={() => swiped.current && onDelete(id)}
      containerStyle={styles.spaced}
    >
      <Card padded={false} gap="none" style={styles.card}>
        <View style={[styles.edge, !read && styles.unread]} />
        <Touchable
          feedback="dim"
          aria-label={`${read ? '' : 'Unread. '}${title}. ${body} ${footnote}`}
          // In a browser, the end of a swipe is also a click.
          onPress={() => !swiped.current && onOpen(notification)}
          style={styles.content}
        >
          <IconTile {...NOTIFICATION_SIGNS[type]} />
          <Stack gap="none" grow>
            <Text variant={read ? 'label' : 'strong'}>{title}</Text>
            <Text variant="caption" tone="muted">
              {body}
            </Text>
            <Text variant="badge" tone={read ? 'muted' : 'primary'} style={styles.footnote}>
              {read ? footnote : `New · ${footnote}`}
            </Text>
          </Stack>
        </Touchable>
        <IconButton
          icon={Trash}
          label={`Delete “${title}”`}
          variant="ghost"
          tone="muted"
          disabled={!canDelete}
          onPress={() => onDelete(id)}
        />
      </Card>
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors, tint }) => ({
  spaced: { marginBottom: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  edge: { width: 4, alignSelf: 'stretch' },
  unread: { backgroundColor: colors.primary },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: 10,
  },
  footnote: { marginTop: space.xs },
  underlay: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: tint('danger'),
  },
}));

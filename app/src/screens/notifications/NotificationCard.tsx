import type { Notification } from '@roomtide/core/contract';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconButton, IconTile, Stack, Text, Touchable } from '../../components';
import { makeStyles, space } from '../../theme';
import { notificationSign } from './signs';
import { SwipeToDelete } from './SwipeToDelete';

interface NotificationCardProps {
  notification: Notification;
  /** Its age, and its home where the user has several. */
  footnote: string;
  canDelete: boolean;
  onOpen: (notification: Notification) => void;
  onDelete: (id: string) => void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  footnote,
  canDelete,
  onOpen,
  onDelete,
}: NotificationCardProps): ReactNode {
  const { id, type, title, body, read } = notification;
  const styles = useStyles();
  const swiped = useRef(false);

  return (
    <SwipeToDelete id={id} enabled={canDelete} swipedRef={swiped} onDelete={onDelete}>
      <Card padded={false} gap="none" style={[styles.card, !read && styles.clipped]}>
        <View style={[styles.edge, !read && styles.unread]} />
        <Touchable
          feedback="dim"
          aria-label={`${read ? '' : 'Unread. '}${title}. ${body} ${footnote}`}
          // In a browser, the end of a swipe is also a click.
          onPress={() => !swiped.current && onOpen(notification)}
          style={styles.content}
        >
          <IconTile {...notificationSign(type)} />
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
    </SwipeToDelete>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  // Rounds the unread edge. Clipping to a curve is costly, so the other cards go without.
  clipped: { overflow: 'hidden' },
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
}));

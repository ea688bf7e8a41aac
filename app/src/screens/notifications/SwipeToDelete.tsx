import Trash from 'lucide-react-native/icons/trash';
import { createContext, useContext, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from '../../components';
import { makeStyles, radius, space } from '../../theme';

interface SwipeToDeleteProps {
  id: string;
  enabled: boolean;
  /** Kept true from the start of a swipe until the card is back in place. */
  swipedRef: RefObject<boolean>;
  onDelete: (id: string) => void;
  children: ReactNode;
}

const SWIPE_TO_DELETE = 110;

const RevealedContext = createContext(false);

/** Only holds its place until its row is first swiped. */
function Underlay(): ReactNode {
  const styles = useStyles();
  if (!useContext(RevealedContext)) return <View style={styles.filling} />;
  return (
    <View aria-hidden style={[styles.filling, styles.underlay]}>
      <Icon icon={Trash} tone="danger" size={18} />
      <Text variant="label" tone="danger">
        Delete
      </Text>
    </View>
  );
}

const underlay = <Underlay />;
const renderUnderlay = (): ReactNode => underlay;

const ContentContext = createContext<ReactNode>(null);
const Content = (): ReactNode => useContext(ContentContext);

/** The list reuses its rows. New content goes past `Swipeable`, which is costly to redraw. */
export function SwipeToDelete({
  id,
  enabled,
  swipedRef,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { spaced } = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const shownId = useRef(id);
  const [revealed, setRevealed] = useState(false);

  useLayoutEffect(() => {
    shownId.current = id;
    if (swipedRef.current) swipeable.current?.reset();
    swipedRef.current = false;
  }, [id, swipedRef]);

  const frame = useMemo(
    () => (
      <Swipeable
        ref={swipeable}
        enabled={enabled}
        rightThreshold={SWIPE_TO_DELETE}
        renderRightActions={renderUnderlay}
        onSwipeableOpenStartDrag={() => {
          swipedRef.current = true;
          setRevealed(true);
        }}
        onSwipeableClose={() => (swipedRef.current = false)}
        onSwipeableOpen={() => swipedRef.current && onDelete(shownId.current)}
        containerStyle={spaced}
      >
        <Content />
      </Swipeable>
    ),
    [enabled, onDelete, spaced, swipedRef],
  );
  return (
    <RevealedContext value={revealed}>
      <ContentContext value={children}>{frame}</ContentContext>
    </RevealedContext>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  spaced: { marginBottom: space.sm },
  filling: { flex: 1 },
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: tint('danger'),
  },
}));

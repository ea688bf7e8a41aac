import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../api/useOnline';
import { Icon, Row, Text } from '../components';
import { formatWhen } from '../format';
import { phoneZone } from '../format/phone-zone';
import { useConnection } from '../store/connection';
import { useNow } from '../store/useNow';
import { makeStyles, space } from '../theme';

export function OfflineBar(): ReactNode {
  return useOnline() ? null : <LastUpdated />;
}

function LastUpdated(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const lastHeardAt = useConnection((state) => state.lastHeardAt);
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.bar}>
      <Icon icon={WifiOff} tone="warning" size={15} />
      <Text variant="badge">
        {/* On the phone's clock, to be compared with the one in the status bar. */}
        Offline
        {lastHeardAt !== null && ` · Last updated ${formatWhen(lastHeardAt, phoneZone(), now)}`}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  bar: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: tint('warning', 0.18),
  },
}));

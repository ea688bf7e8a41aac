import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { lastUpdated } from '../api/freshness';
import { useCurrentHome } from '../api/useCurrentHome';
import { useOnline } from '../api/useOnline';
import { Icon, Row, Text } from '../components';
import { formatWhen } from '../format';
import { phoneZone } from '../format/phone-zone';
import { useNow } from '../store/useNow';
import { makeStyles, space } from '../theme';
import { useLink } from './link';

export function OfflineBar(): ReactNode {
  return useOnline() ? null : <LastUpdated />;
}

function LastUpdated(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const client = useQueryClient();
  const home = useCurrentHome();
  const updatedAt = home && lastUpdated(client, home.id);
  const isServersFault = useLink(({ network, answers }) => network && !answers);
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.bar}>
      <Icon icon={isServersFault ? CloudOff : WifiOff} tone="warning" size={15} />
      <Text variant="badge">
        {/* On the phone's clock, to be compared with the one in the status bar. */}
        {isServersFault ? 'Server unavailable' : 'Offline'}
        {updatedAt !== undefined && ` · Last updated ${formatWhen(updatedAt, phoneZone(), now)}`}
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

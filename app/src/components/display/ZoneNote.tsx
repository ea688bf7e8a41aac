import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { zoneLabel } from '../../format';
import { Row } from '../base/Stack';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says whose clock the times nearby are on, where the phone's differs at the instant `at`. */
export function ZoneNote({ zone, at }: { zone: string; at: number }): ReactNode {
  const label = zoneLabel(zone, at);
  if (!label) return null;
  return (
    <Row gap="xs">
      <Icon icon={Globe} tone="muted" size={13} />
      <Text variant="caption" tone="muted">
        Shown in {label}
      </Text>
    </Row>
  );
}

import type { SupportGrant } from '@roomtide/core/contract';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { ListRow } from '../../components';
import { formatDayAt } from '../../format';
import { useNow } from '../../store/useNow';

const ENDINGS = {
  expired: { icon: TimerOff, words: 'Expired' },
  revoked: { icon: Ban, words: 'Revoked' },
  voided: { icon: ShieldAlert, words: 'Cancelled after too many wrong codes' },
};

export function EndedGrantRow({ grant, zone }: { grant: SupportGrant; zone: string }): ReactNode {
  const now = useNow();
  const { installer, state, voided, endedAt, expiresAt } = grant;
  const { icon, words } = ENDINGS[state === 'expired' ? state : voided ? 'voided' : 'revoked'];
  return (
    <ListRow
      icon={icon}
      tone="muted"
      title={installer?.displayName ?? 'Support code'}
      subtitle={`${words} ${formatDayAt(endedAt ?? expiresAt, zone, now)}`}
    />
  );
}

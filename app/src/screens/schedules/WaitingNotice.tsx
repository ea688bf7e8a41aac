import type { Home } from '@roomtide/core/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Notice } from '../../components';

export function WaitingNotice({ home }: { home: Home }): ReactNode {
  if (!home.waitingForStation) return null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title="Waiting for the base station"
      message="Your changes are saved, and take effect when it is back."
    />
  );
}

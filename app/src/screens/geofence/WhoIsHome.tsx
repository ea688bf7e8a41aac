import type { Geofence, Home } from '@roomtide/core/contract';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/auth';
import { useOnline } from '../../api/useOnline';
import { Avatar, Badge, ListGroup, ListRow, Section } from '../../components';
import { useNow } from '../../store/useNow';
import { MODES } from '../modes/mode-signs';
import { PausedRow } from './PausedRow';
import { lastHeard } from './presence-words';
import { SomeonesHomeSheet } from './SomeonesHomeSheet';

function SideBadge({ inside }: { inside: boolean | null }): ReactNode {
  if (inside === null) return <Badge icon={CircleHelp} tone="warning" label="Unknown" />;
  const tone = inside ? 'home' : 'away';
  return <Badge icon={MODES[tone].icon} tone={tone} label={inside ? 'At home' : 'Out'} />;
}

export function WhoIsHome({ home, geofence }: { home: Home; geofence: Geofence }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const myId = useMe()?.id;
  const [pausing, setPausing] = useState(false);
  return (
    <Section title="Who is home">
      <ListGroup>
        {geofence.members.map((member) => (
          <ListRow
            key={member.userId}
            left={<Avatar name={member.name} />}
            title={member.userId === myId ? `${member.name} (you)` : member.name}
            subtitle={lastHeard(member, now)}
            right={member.phone !== 'none' && <SideBadge inside={member.inside} />}
          />
        ))}
        {geofence.pausedUntil ? (
          <PausedRow home={home} until={geofence.pausedUntil} />
        ) : (
          <ListRow
            icon={UserRoundCheck}
            title="Someone’s home until…"
            subtitle="Pause for a guest or babysitter"
            disabled={!online}
            onPress={() => setPausing(true)}
          />
        )}
      </ListGroup>
      {pausing && <SomeonesHomeSheet home={home} onClose={() => setPausing(false)} />}
    </Section>
  );
}

import { MAX_OPEN_GRANTS, type Home, type SupportGrant } from '@roomtide/core/contract';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGrants } from '../../api/support';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  Button,
  EmptyState,
  ListGroup,
  Notice,
  QueryView,
  Screen,
  Section,
  ZoneNote,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { withHome } from '../no-home/withHome';
import { EndedGrantRow } from './EndedGrantRow';
import { GrantCard } from './GrantCard';
import { NewGrantSheet } from './NewGrantSheet';

export const RemoteSupportScreen = withHome(function RemoteSupport({
  home,
}: ScreenProps<'RemoteSupport'> & { home: Home }): ReactNode {
  const grants = useGrants(home.id);
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Remote support" />}
      onRefresh={grants.refetch}
    >
      <QueryView query={grants}>{(list) => <Grants home={home} grants={list} />}</QueryView>
    </Screen>
  );
});

function Grants({ home, grants }: { home: Home; grants: SupportGrant[] }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const [creating, setCreating] = useState(false);
  const open = grants.filter(({ endedAt }) => endedAt === null);
  const ended = grants.filter(({ endedAt }) => endedAt !== null);
  const create = { icon: Plus, disabled: !online, onPress: () => setCreating(true) };

  return (
    <>
      {open.length === 0 ? (
        <EmptyState
          icon={Headset}
          title="Nobody has access"
          message="A support code lets an installer check your system and change its settings from anywhere, for as long as you choose."
          action={{ ...create, label: 'New support code' }}
        />
      ) : (
        <Section title="Active">
          {open.map((grant) => (
            <GrantCard key={grant.id} home={home} grant={grant} />
          ))}
          {open.length < MAX_OPEN_GRANTS ? (
            <Button {...create} label="New support code" variant="outline" />
          ) : (
            <Notice message={`At most ${MAX_OPEN_GRANTS} codes can be active at a time.`} />
          )}
        </Section>
      )}
      {ended.length > 0 && (
        <Section title="Earlier">
          <ListGroup>
            {ended.map((grant) => (
              <EndedGrantRow key={grant.id} grant={grant} zone={home.timezone} />
            ))}
          </ListGroup>
        </Section>
      )}
      {grants.length > 0 && <ZoneNote zone={home.timezone} at={now} />}
      {creating && <NewGrantSheet homeId={home.id} onClose={() => setCreating(false)} />}
    </>
  );
}

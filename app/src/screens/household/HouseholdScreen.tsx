import { LIMITS, type Home, type Household } from '@roomtide/core/contract';
import Crown from 'lucide-react-native/icons/crown';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useHousehold } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { withHome } from '../no-home/withHome';
import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';
import { LeaveHomeRow } from './LeaveHomeRow';
import { MemberRow } from './MemberRow';

export const HouseholdScreen = withHome(function HouseholdOfHome({
  home,
}: ScreenProps<'Household'> & { home: Home }): ReactNode {
  const household = useHousehold(home.id);
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Household" />}
      onRefresh={household.refetch}
    >
      <QueryView query={household}>{(people) => <People home={home} {...people} />}</QueryView>
    </Screen>
  );
});

function People({ home, members, invitations }: Household & { home: Home }): ReactNode {
  const now = useNow();
  const awaited = invitations.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
  return (
    <>
      <Section title="Members">
        <ListGroup>
          {members.map((member) => (
            <MemberRow key={member.userId} home={home} member={member} />
          ))}
        </ListGroup>
      </Section>
      {invitations.length > 0 && (
        <Section title="Invited">
          <ListGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} home={home} invitation={invitation} now={now} />
            ))}
          </ListGroup>
        </Section>
      )}
      {home.role === 'owner' && (
        <InviteButton home={home} people={members.length + awaited.length} />
      )}
      <Section title="Who can do what">
        <ListGroup>
          <ListRow
            icon={Users}
            title="Everyone"
            subtitle="Sets temperatures, starts modes, and sees schedules and statistics."
          />
          <ListRow
            icon={Crown}
            title="Only the owner"
            subtitle="Edits schedules and settings, invites and removes people, and lets installers in."
          />
        </ListGroup>
      </Section>
      {home.role === 'member' && (
        <ListGroup>
          <LeaveHomeRow home={home} />
        </ListGroup>
      )}
    </>
  );
}

function InviteButton({ home, people }: { home: Home; people: number }): ReactNode {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      {people < LIMITS.membersPerHome ? (
        <Button
          label="Invite someone"
          icon={UserPlus}
          disabled={!online}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Notice
          title="This household is full"
          message={`A home can have ${LIMITS.membersPerHome} members, counting open invitations.`}
        />
      )}
      {open && <InviteSheet home={home} onClose={() => setOpen(false)} />}
    </>
  );
}

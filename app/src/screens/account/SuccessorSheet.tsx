import type { Home } from '@roomtide/core/contract';
import Crown from 'lucide-react-native/icons/crown';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useHousehold } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { Avatar, ListGroup, ListRow, Notice, QueryView, Sheet, Skeleton } from '../../components';
import { useHandOver } from '../household/useHandOver';

export function SuccessorSheet({ home, onClose }: { home: Home; onClose: () => void }): ReactNode {
  const online = useOnline();
  const household = useHousehold(home.id);
  const handOver = useHandOver(home);
  return (
    <Sheet icon={Crown} title="New owner" subtitle={`For ${home.name}`} onClose={onClose}>
      <QueryView query={household} skeleton={<Skeleton height={60} />}>
        {({ members }) =>
          members.length === 1 ? (
            <Notice
              icon={Users}
              title="Nobody else lives here yet"
              message="Invite the new owner under More, Household. Once they accept, you can choose them here."
            />
          ) : (
            <ListGroup>
              {members
                .filter(({ role }) => role === 'member')
                .map((member) => (
                  <ListRow
                    key={member.userId}
                    left={<Avatar name={member.displayName} />}
                    title={member.displayName}
                    subtitle={member.email}
                    disabled={!online || handOver.isPending}
                    onPress={() => handOver.to(member)}
                  />
                ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

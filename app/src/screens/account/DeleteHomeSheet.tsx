import type { Home } from '@roomtide/core/contract';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useDeleteHome } from '../../api/homes';
import { useOnline } from '../../api/useOnline';
import { Button, CheckRow, ListGroup, ListRow, Notice, Sheet } from '../../components';

/** It needs no closing on success: it goes with the home. */
export function DeleteHomeSheet({ home, onClose }: { home: Home; onClose: () => void }): ReactNode {
  const online = useOnline();
  const deletion = useDeleteHome(home.id);
  const [understood, setUnderstood] = useState(false);
  return (
    <Sheet icon={Trash} tone="danger" title="Delete home?" subtitle={home.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={ChartLine}
          tone="muted"
          title="Everything about it goes"
          subtitle="Rooms, schedules, statistics, savings and notifications."
        />
        <ListRow
          icon={Users}
          tone="muted"
          title="Everyone loses access"
          subtitle="Members, installers and voice assistants."
        />
        <ListRow
          icon={Router}
          tone="muted"
          title={home.systemMode === 'heating' ? 'The house stays warm' : 'Cooling stops'}
          subtitle="The base station heats on the default schedule until someone adds it again."
        />
      </ListGroup>
      <ListGroup>
        <CheckRow
          title="I know this can’t be undone"
          checked={understood}
          onPress={() => setUnderstood(!understood)}
        />
      </ListGroup>
      {deletion.error && <Notice tone="danger" message={deletion.error.message} />}
      <Button
        label="Delete home"
        tone="danger"
        disabled={!online || !understood}
        loading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Home } from '@roomtide/core/contract';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUpdateHome } from '../../api/homes';
import { ListGroup, ListRow, Section } from '../../components';
import { inGroups, zoneCity } from '../../format';
import { LeaveHomeRow } from '../household/LeaveHomeRow';
import { HomeLocationRow } from '../location/HomeLocationRow';
import { DeleteHomeSheet } from './DeleteHomeSheet';
import { NameRow } from './NameRow';

export function HomeDetails({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  const update = useUpdateHome(home.id);
  const [deleting, setDeleting] = useState(false);
  const isOwner = home.role === 'owner';

  return (
    <Section title="Home details">
      <ListGroup>
        <NameRow
          icon={House}
          label="Home name"
          hint="Everyone in the household sees it."
          name={home.name}
          readOnly={!isOwner}
          save={(name) => update.mutateAsync({ name })}
        />
        <ListRow
          icon={Globe}
          title="Time zone"
          subtitle={zoneCity(home.timezone)}
          onPress={isOwner ? () => navigation.navigate('TimeZone') : undefined}
        />
        <HomeLocationRow home={home} />
        <ListRow
          icon={Router}
          title="Base station"
          subtitle={`Serial ${inGroups(home.stationSerial, 4)}`}
          value={isOwner ? 'Replace' : undefined}
          onPress={isOwner ? () => navigation.navigate('NewStation') : undefined}
        />
        {isOwner ? (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete this home"
            onPress={() => setDeleting(true)}
          />
        ) : (
          <LeaveHomeRow home={home} />
        )}
      </ListGroup>
      {deleting && <DeleteHomeSheet home={home} onClose={() => setDeleting(false)} />}
    </Section>
  );
}

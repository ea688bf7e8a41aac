import type { Home } from '@roomtide/core/contract';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useUpdateHome } from '../../api/homes';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  CheckRow,
  confirm,
  ListGroup,
  Notice,
  Screen,
  Section,
  TextField,
  toast,
} from '../../components';
import { formatTime } from '../../format';
import { phoneZone } from '../../format/phone-zone';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { withHome } from '../no-home/withHome';
import { describeZone, findZones, type ZoneChoice } from './time-zones';

export const TimeZoneScreen = withHome(function TimeZone({
  home,
  navigation,
}: ScreenProps<'TimeZone'> & { home: Home }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const update = useUpdateHome(home.id);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => (query ? findZones(query) : null), [query]);
  const [ofPhone] = useState(() => describeZone(phoneZone()));
  const isCurrent = ({ aliases }: ZoneChoice): boolean => aliases.includes(home.timezone);

  async function choose({ zone, title }: ZoneChoice): Promise<void> {
    const confirmed = await confirm({
      icon: Globe,
      title: `Use ${title} time?`,
      message: `It is ${formatTime(now, zone)} there. The schedules, holidays and charts of ${home.name} will follow that clock.`,
      confirmLabel: 'Change time zone',
    });
    if (!confirmed) return;
    update.mutate(
      { timezone: zone },
      {
        onSuccess() {
          toast.success('Time zone saved');
          navigation.goBack();
        },
        onError: toast.failure,
      },
    );
  }

  const list = (choices: ZoneChoice[]): ReactNode => (
    <ListGroup>
      {choices.map((choice) => (
        <CheckRow
          key={choice.zone}
          role="radio"
          title={choice.title}
          subtitle={choice.detail}
          value={formatTime(now, choice.zone)}
          checked={isCurrent(choice)}
          disabled={!online || update.isPending}
          onPress={() => (isCurrent(choice) ? navigation.goBack() : choose(choice))}
        />
      ))}
    </ListGroup>
  );

  return (
    <Screen header={<BackHeader eyebrow={home.name} title="Time zone" />}>
      <TextField
        label="City or country"
        icon={Search}
        placeholder="Search"
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
      />
      {!found && <Section title="In use">{list([describeZone(home.timezone)])}</Section>}
      {!found && !isCurrent(ofPhone) && <Section title="This phone">{list([ofPhone])}</Section>}
      {found && found.length > 0 && list(found)}
      {found?.length === 0 && (
        <Notice
          icon={Search}
          title="Nothing found"
          message="Try the country’s English name, or the nearest large city."
        />
      )}
    </Screen>
  );
});

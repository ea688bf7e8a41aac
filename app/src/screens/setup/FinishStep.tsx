import type { HomeDevice } from '@roomtide/core/contract';
import { isInUse, suitsRole } from '@roomtide/core/layout';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useSchedules } from '../../api/schedules';
import { useCurrentHome } from '../../api/useCurrentHome';
import { CheckRow, ListGroup, ListRow, Notice, Section, SwitchRow, Text } from '../../components';
import { formatNames, plural, ROOM_ICONS } from '../../format';
import { ROLES, scheduleNote, whatItIs } from '../devices/device-words';
import { describeEveryDay } from '../schedules/wording';
import { withPlace, type Draft } from './draft';
import type { StepProps } from './SortStep';

export interface Choices {
  /** The owner has said that no relay starts the boiler. */
  noBoilerRelay: boolean;
  /** Undefined where it is not on offer. */
  warmOnTime: boolean | undefined;
}

export function boilerCandidates({ boiler, unsorted, unused }: Draft): HomeDevice[] {
  if (boiler.some(isInUse)) return [];
  return [...boiler, ...unsorted, ...unused].filter((device) => suitsRole(device, 'boiler'));
}

interface FinishStepProps extends StepProps {
  choices: Choices;
  choose: (choices: Partial<Choices>) => void;
}

function BoilerQuestion({ setup, draft, edit, choices, choose }: FinishStepProps): ReactNode {
  const [boiler] = draft.boiler;
  // A relay that has been picked already needs only confirming.
  const [pickedId] = useState(boiler?.id);
  const candidates = boilerCandidates(draft).filter(({ id }) => id === (pickedId ?? id));
  const without = !boiler && (choices.noBoilerRelay || candidates.length === 0);

  function chooseNone(): void {
    choose({ noBoilerRelay: true });
    if (boiler) edit((edits) => withPlace(edits, draft, boiler.id, 'unused'));
  }

  return (
    <Section title="What starts your boiler?">
      {candidates.length > 0 && (
        <>
          <Text variant="caption" tone="muted">
            Open valves warm nothing while the boiler or heat pump is off. Roomtide switches its
            relay on whenever a room needs it.
          </Text>
          <ListGroup>
            {setup.devices
              .filter((device) => candidates.includes(device))
              .map((device) => (
                <CheckRow
                  key={device.id}
                  role="radio"
                  title={device.name}
                  subtitle={whatItIs(device)}
                  checked={device === boiler}
                  onPress={() => edit((edits) => withPlace(edits, draft, device.id, 'boiler'))}
                />
              ))}
            <CheckRow
              role="radio"
              title="No relay"
              subtitle="It has its own controls, or the building supplies the heat"
              checked={without}
              onPress={chooseNone}
            />
          </ListGroup>
        </>
      )}
      {without && (
        <Notice
          icon={ROLES.boiler.icon}
          title="Keep the heat supply on"
          message="Without a relay, Roomtide only opens valves. If you have a boiler, set its timer to always on and its own thermostat high. You can pair a relay later."
        />
      )}
    </Section>
  );
}

function LooseEnds({ draft }: { draft: Draft }): ReactNode {
  const { unsorted } = draft;
  const lacking = draft.rooms.filter(({ lack }) => lack);
  if (lacking.length + unsorted.length === 0) return null;
  return (
    <Section title="Left for later">
      <ListGroup>
        {lacking.map((room) => (
          <ListRow
            key={room.id}
            icon={ROOM_ICONS[room.icon].icon}
            tone="warning"
            title={room.title}
            subtitle={room.lack}
          />
        ))}
        {unsorted.length > 0 && (
          <ListRow
            icon={ROLES.unused.icon}
            tone="muted"
            title={`${plural(unsorted.length, 'device')} without a room`}
            subtitle={`Roomtide will not touch ${formatNames(unsorted.map(({ name }) => name))}.`}
          />
        )}
      </ListGroup>
      <Text variant="caption" tone="muted">
        Go back to sort them now, or carry on later under More, in Rooms and devices.
      </Text>
    </Section>
  );
}

export function FinishStep(props: FinishStepProps): ReactNode {
  const { setup, draft, choices, choose } = props;
  const home = useCurrentHome();
  const schedule = useSchedules(setup.homeId).data?.find(
    ({ name }) => name === setup.newRoomSchedule,
  );
  const everyDay = home && schedule && describeEveryDay(schedule, home.systemMode);
  return (
    <>
      {setup.networkListed && !draft.boiler.some(isInUse) && <BoilerQuestion {...props} />}
      <Section title="When it is warm">
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            title="Schedule"
            subtitle={`${everyDay ? `${everyDay}.` : scheduleNote(setup)} Change it under Schedules.`}
          />
          {choices.warmOnTime !== undefined && (
            <SwitchRow
              icon={AlarmClock}
              title="Warm on time"
              subtitle="Start early, so that rooms are warm when comfort begins"
              value={choices.warmOnTime}
              onChange={(warmOnTime) => choose({ warmOnTime })}
            />
          )}
        </ListGroup>
      </Section>
      <LooseEnds draft={draft} />
    </>
  );
}

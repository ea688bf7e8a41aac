import { StackActions, useNavigation } from '@react-navigation/native';
import {
  scheduleDraftSchema,
  storedBlocks,
  type Home,
  type Schedule,
  type ScheduleDraft,
} from '@roomtide/core/contract';
import { blocksPastEco } from '@roomtide/core/schedule';
import { localDate, weekdayOf } from '@roomtide/core/time';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ApiError } from '../../../api/errors';
import { useDeleteSchedule, useSaveSchedule } from '../../../api/schedules';
import { useOnline } from '../../../api/useOnline';
import {
  BackHeader,
  IconButton,
  ListGroup,
  Notice,
  Screen,
  Stack,
  TextField,
  ZoneNote,
} from '../../../components';
import { useDiscardPrompt } from '../../../navigation/useDiscardPrompt';
import { useNow } from '../../../store/useNow';
import { DraftEstimate } from '../../estimates/DraftEstimate';
import { toastOnceDelivered } from '../../station/delivery-toast';
import type { SchedulesAndRooms } from '../useSchedulesAndRooms';
import { DeleteSchedule } from './DeleteSchedule';
import { ExceptionsSection } from './ExceptionsSection';
import { PreviewRow } from './PreviewRow';
import { RoomsRow } from './RoomsRow';
import { SaveBar } from './SaveBar';
import { Temperatures } from './Temperatures';
import { useDepartures } from './useDepartures';
import { useDraft } from './useDraft';
import { WeekSection } from './WeekSection';

interface EditorProps {
  home: Home;
  lists: SchedulesAndRooms;
  base: ScheduleDraft;
  /** Undefined where saving makes a new schedule. */
  saved: Schedule | undefined;
  /** The schedule was deleted after the editor opened. */
  gone: boolean;
}

export function Editor({ home, lists, base, saved, gone }: EditorProps): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const save = useSaveSchedule(home.id);
  const remove = useDeleteSchedule(home.id);
  const history = useDraft(base, saved?.revision);
  const { draft, edit } = history;
  const toSend = useMemo(() => ({ ...draft, blocks: storedBlocks(draft.blocks) }), [draft]);
  const { data: valid, error } = useMemo(() => scheduleDraftSchema.safeParse(toSend), [toSend]);
  const [departures, setDeparture] = useDepartures(saved, draft, lists.rooms, home.systemMode);

  const today = localDate(now, home.timezone);
  const isOwner = home.role === 'owner';
  const editable = isOwner && online;
  const unsaved = history.changed || !saved;
  const saving = save.isPending || save.isSuccess;
  const finished = save.isSuccess || remove.isSuccess;
  // Once a newer version has arrived, the choice between the two takes the refusal's place.
  const refusal = save.variables?.replaces?.revision === saved?.revision ? save.error : null;
  const refusedName = refusal instanceof ApiError ? refusal.fields.name : undefined;

  useDiscardPrompt(history.changed && !finished);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function submit(): void {
    if (!valid) return;
    const onSuccess = (): void => void toastOnceDelivered(home.id, { done: 'Schedule saved' });
    const leaving = departures.map(({ room, ...destination }) => ({
      roomId: room.id,
      ...destination,
    }));
    save.mutate({ draft: valid, replaces: saved, leaving }, { onSuccess });
  }

  const duplicate = isOwner && saved && (
    <IconButton
      icon={Copy}
      label="Duplicate schedule"
      disabled={!online}
      onPress={() =>
        navigation.dispatch(StackActions.replace('ScheduleEditor', { copyOf: saved.id }))
      }
    />
  );
  const estimate = saved && valid && history.changed && !history.outdated && (
    <DraftEstimate saved={saved} draft={valid} />
  );
  const saveBar = isOwner && (
    <>
      {estimate}
      <SaveBar
        history={history}
        problem={(error?.issues[0] ?? refusal)?.message}
        canSave={online && unsaved && valid !== undefined}
        saving={saving}
        onSave={submit}
      />
    </>
  );
  const nameField = isOwner && (
    <TextField
      label="Name"
      value={draft.name}
      onChangeText={(name) => {
        edit({ name }, 'name');
        if (refusedName) save.reset();
      }}
      error={error?.issues.find(({ path }) => path[0] === 'name')?.message ?? refusedName}
      disabled={!online || saving}
    />
  );

  return (
    <Screen
      header={<BackHeader title={saved?.name ?? 'New schedule'} right={duplicate} />}
      footer={saveBar}
    >
      {/* An edit made while the save is under way would be lost when the editor closes. */}
      <Stack style={{ pointerEvents: saving ? 'none' : 'auto' }}>
        {gone && !finished && (
          <Notice tone="warning" message="This schedule has been deleted. Saving brings it back." />
        )}
        {!saved && nameField}
        <WeekSection
          blocks={draft.blocks}
          temps={draft}
          season={home.systemMode}
          firstDay={weekdayOf(today)}
          editable={editable}
          onChange={(blocks) => edit({ blocks })}
        />
        <ZoneNote zone={home.timezone} at={now} />
        <Temperatures
          temps={draft}
          editable={editable}
          onChange={(temps) =>
            edit({ ...temps, blocks: blocksPastEco(draft.blocks, { ...draft, ...temps }) })
          }
          estimates={{ [home.systemMode]: estimate }}
        />
        <ListGroup>
          <RoomsRow
            {...lists}
            scheduleId={saved?.id}
            roomIds={draft.roomIds}
            editable={editable}
            onChange={(roomIds) => edit({ roomIds })}
            departures={departures}
            onDeparture={setDeparture}
          />
          <PreviewRow {...lists} home={home} draft={valid} unsaved={unsaved} today={today} />
        </ListGroup>
        <ExceptionsSection
          exceptions={draft.exceptions}
          ownBlocks={toSend.blocks}
          otherSchedules={lists.schedules.filter(({ id }) => id !== saved?.id)}
          today={today}
          editable={editable}
          onChange={(exceptions) => edit({ exceptions })}
        />
        {saved && nameField}
        {isOwner && saved && (
          <DeleteSchedule
            schedule={saved}
            schedules={lists.schedules}
            today={today}
            remove={remove}
          />
        )}
        {!isOwner && <Notice tone="muted" message="Only the home’s owner can change schedules." />}
      </Stack>
    </Screen>
  );
}

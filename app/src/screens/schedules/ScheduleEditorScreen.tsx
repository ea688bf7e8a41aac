import type { Home, ScheduleDraft } from '@roomtide/core/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { BackHeader, EmptyState, QueryView, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';
import { Editor } from './editor/Editor';
import { startingDraft } from './editor/starting-draft';
import { useSchedulesAndRooms } from './useSchedulesAndRooms';

export const ScheduleEditorScreen = withHome(function ScheduleEditor({
  home,
  route: { params },
  navigation,
}: ScreenProps<'ScheduleEditor'> & { home: Home }) {
  const lists = useSchedulesAndRooms(home.id);
  // Kept, so that edits outlive the schedule if it is deleted on another phone.
  const [opened, setOpened] = useState<ScheduleDraft>();
  const start = opened ?? (lists.data && startingDraft(params, lists.data));
  if (start !== opened) setOpened(start);

  const saved = lists.data?.schedules.find(({ id }) => id === params.scheduleId);
  if (lists.data && start && (saved || home.role === 'owner')) {
    const gone = params.scheduleId !== undefined && !saved;
    return (
      <Editor home={home} lists={lists.data} base={saved ?? start} saved={saved} gone={gone} />
    );
  }
  return (
    <Screen header={<BackHeader title="Schedule" />}>
      <QueryView query={lists}>
        {() => (
          <EmptyState
            icon={CalendarX}
            title="This schedule has been deleted"
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
});

import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Home } from '@roomtide/core/contract';
import History from 'lucide-react-native/icons/history';
import Radar from 'lucide-react-native/icons/radar';
import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { showRefusal } from '../../api/form-errors';
import { useMoveHome } from '../../api/setup';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  Button,
  confirm,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../components';
import { inGroups } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { withHome } from '../no-home/withHome';
import { StationLabelFields } from './StationLabelFields';

export const NewStationScreen = withHome(function NewStation({
  home,
}: ScreenProps<'NewStation'> & { home: Home }): ReactNode {
  const online = useOnline();
  const move = useMoveHome(home.id);
  const form = useForm({
    resolver: zodResolver(routes.moveHome.body),
    defaultValues: { serial: '', pairingCode: '' },
  });
  const submit = form.handleSubmit(async (label) => {
    const sure = await confirm({
      icon: Router,
      title: 'Move to the new base station?',
      message: `The old one, ${inGroups(home.stationSerial, 4)}, stops heating your home.`,
      confirmLabel: 'Move now',
    });
    if (sure) move.mutate(label, { onError: (error) => showRefusal(form, error) });
  });
  const refusal = form.formState.errors.root?.message;

  useLeaveOnceSaved(
    form.formState.isDirty,
    move.isSuccess ? 'Moved to the new base station' : undefined,
  );

  return (
    <Screen header={<BackHeader eyebrow={home.name} title="New base station" />}>
      <Stack gap="lg">
        <ListGroup>
          <ListRow
            icon={History}
            title="Everything comes along"
            subtitle="Rooms, devices, schedules, people and history."
          />
          <ListRow
            icon={Radar}
            title="Devices find their rooms"
            subtitle="Pair any that the new station does not know yet, and each returns to its place."
          />
          <ListRow
            icon={Router}
            title="Plug the new one in first"
            subtitle="Then type what is printed on its label."
          />
        </ListGroup>
        <FormProvider {...form}>
          <StationLabelFields onDone={() => move.isPending || submit()} />
        </FormProvider>
        {refusal ? <Notice tone="danger" message={refusal} /> : null}
        <Button
          label="Move this home"
          disabled={!online}
          loading={move.isPending}
          onPress={submit}
        />
        <Text variant="caption" tone="muted" align="center">
          Has only its memory card failed? Keep the station, and ask whoever runs your Roomtide
          server for a new secret.
        </Text>
      </Stack>
    </Screen>
  );
});

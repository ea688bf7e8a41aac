import type { Home } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useUpdateHome } from '../../api/homes';
import { useOnline } from '../../api/useOnline';
import { BackHeader, Button, confirm, Notice, Screen, Stack, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { withHome } from '../no-home/withHome';
import { CoordinateFields } from './CoordinateFields';
import { MyLocationButton } from './MyLocationButton';
import { useLocationForm } from './useLocationForm';

export const HomeLocationScreen = withHome(function HomeLocation({
  home,
}: ScreenProps<'HomeLocation'> & { home: Home }): ReactNode {
  const online = useOnline();
  const update = useUpdateHome(home.id);
  const form = useLocationForm(home, (location) => {
    if (!update.isPending) update.mutate({ location });
  });
  const saved = update.data;
  useLeaveOnceSaved(
    form.isDirty,
    saved && (saved.lat === null ? 'Location removed' : 'Location saved'),
  );

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: 'Remove the location?',
      message:
        'The forecast, early starts and geofencing stop, and new days won’t count towards savings.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) update.mutate({ location: null });
  }

  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Home location" />}
      footer={
        <Button
          label="Save location"
          disabled={!online}
          loading={update.isPending}
          onPress={form.submit}
        />
      }
    >
      <Stack gap="lg">
        <Text tone="muted">
          Used for the forecast, your savings and geofencing. The weather service is only told the
          area, to about a kilometre.
        </Text>
        <MyLocationButton onFound={form.moveTo} />
        <CoordinateFields form={form} />
        {update.error && <Notice tone="danger" message={update.error.message} />}
        {home.lat !== null && (
          <Button
            label="Remove location"
            variant="ghost"
            tone="danger"
            size="small"
            disabled={!online || update.isPending}
            onPress={remove}
          />
        )}
      </Stack>
    </Screen>
  );
});

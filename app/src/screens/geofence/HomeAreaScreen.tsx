import type { Home } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useUpdateGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { BackHeader, Button, ListGroup, Notice, Screen, Stepper, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { CoordinateFields } from '../location/CoordinateFields';
import { typedLocationSchema } from '../location/coordinates';
import { MyLocationButton } from '../location/MyLocationButton';
import { useLocationForm } from '../location/useLocationForm';
import { withHome } from '../no-home/withHome';
import { AreaMap } from './map/AreaMap';
import { formatDistance } from './presence-words';

const RADII = [200, 300, 400, 500, 750, 1000, 1250, 1500, 2000, 2500, 3000, 4000, 5000];

export const HomeAreaScreen = withHome(function HomeArea({
  home,
}: ScreenProps<'HomeArea'> & { home: Home }): ReactNode {
  const online = useOnline();
  const update = useUpdateGeofence(home.id);
  const [radiusM, setRadiusM] = useState(home.geofenceRadiusM);
  const form = useLocationForm(home, (location) => {
    if (!update.isPending) update.mutate({ location, radiusM });
  });
  useLeaveOnceSaved(
    form.isDirty || radiusM !== home.geofenceRadiusM,
    update.data && 'Home area saved',
  );

  const { lat, lon } = home;
  const typed = typedLocationSchema.safeParse(useWatch({ control: form.control })).data;
  // Half-typed coordinates leave the map where it is, so that the fields do not jump.
  const pin = typed ?? (lat === null || lon === null ? null : { lat, lon });

  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Home area" />}
      footer={
        <>
          {update.error && <Notice tone="danger" message={update.error.message} />}
          <Button
            label="Save area"
            disabled={!online}
            loading={update.isPending}
            onPress={form.submit}
          />
        </>
      }
    >
      {pin && <AreaMap pin={pin} radiusM={radiusM} height={260} onMove={form.moveTo} />}
      <Text variant="small" tone="muted">
        {pin
          ? 'Drag the pin to move your home’s location. A wider circle gives rooms more time before you arrive.'
          : 'Use your location while you are at home, or type its coordinates.'}
      </Text>
      <ListGroup>
        <Stepper
          label="Radius"
          value={RADII.findIndex((step) => step >= radiusM)}
          min={0}
          max={RADII.length - 1}
          format={() => formatDistance(radiusM)}
          onChange={(index) => setRadiusM(RADII[index] ?? radiusM)}
        />
      </ListGroup>
      <MyLocationButton onFound={form.moveTo} />
      <CoordinateFields form={form} />
    </Screen>
  );
});

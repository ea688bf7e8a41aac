import { RELAY_TEST_MINUTES, type Equipment, type HomeDevice } from '@roomtide/core/contract';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { request } from '../../api/client';
import { useInstallerAction } from '../../api/installer';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, Row } from '../../components';
import { Countdown } from './Countdown';

export function RelayTest({
  equipment,
  device,
}: {
  equipment: Equipment;
  device: HomeDevice;
}): ReactNode {
  const { homeId: id, relayTest, stationConnected } = equipment;
  const online = useOnline();
  const test = useInstallerAction(id, (deviceId: string | null) =>
    request('testRelay', { params: { id }, body: { deviceId } }),
  );
  const running = relayTest?.deviceId === device.id ? relayTest : null;
  const isOn = !running && device.status?.active === true;
  const offer = isOn ? 'It is on already' : `Switch on for ${RELAY_TEST_MINUTES} min`;
  return (
    <>
      <FieldError message={test.error?.message} />
      <Row gap="md">
        {running && <Countdown until={running.until} />}
        <Button
          grow
          label={running ? 'End the test' : offer}
          icon={Power}
          variant="outline"
          size="small"
          disabled={!online || !stationConnected || isOn}
          loading={test.isPending}
          onPress={() => test.mutate(running ? null : device.id)}
        />
      </Row>
    </>
  );
}

import {
  BRIEF_TEST_SECONDS,
  RELAY_TEST_MINUTES,
  type Equipment,
  type HomeDevice,
} from '@roomtide/core/contract';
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
  const test = useInstallerAction(id, (body: { deviceId: string | null; notBoiler?: true }) =>
    request('testRelay', { params: { id }, body }),
  );
  const running = relayTest?.deviceId === device.id ? relayTest : null;
  const isOn = !running && device.status?.active === true;
  const mayBeBoiler = device.channel === null;
  const length = mayBeBoiler ? `${BRIEF_TEST_SECONDS} seconds` : `${RELAY_TEST_MINUTES} min`;
  const offer = isOn ? 'It is on already' : `Switch on for ${length}`;
  const disabled = !online || !stationConnected || isOn;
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
          disabled={disabled}
          loading={test.isPending}
          onPress={() => test.mutate({ deviceId: running ? null : device.id })}
        />
      </Row>
      {mayBeBoiler && !running && !isOn && (
        <Button
          label={`Not the boiler? Try ${RELAY_TEST_MINUTES} min`}
          variant="ghost"
          size="small"
          disabled={disabled || test.isPending}
          onPress={() => test.mutate({ deviceId: device.id, notBoiler: true })}
        />
      )}
    </>
  );
}

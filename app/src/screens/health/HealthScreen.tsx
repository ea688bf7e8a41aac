import { useNavigation } from '@react-navigation/native';
import type { DeviceHealth, Fault, Home } from '@roomtide/core/contract';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useDeferredValue, type ReactNode } from 'react';
import { useDeviceHealth, useFaults } from '../../api/faults';
import {
  BackHeader,
  Button,
  EmptyState,
  ListGroup,
  Notice,
  QueryView,
  Screen,
  Section,
  Skeleton,
} from '../../components';
import { plural } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';
import { StationNotice } from '../station/StationNotice';
import { useIsLive } from '../station/useIsLive';
import { DeviceHealthRow } from './DeviceHealthRow';
import { FaultNotice } from './FaultNotice';
import { WayToInstaller } from './WayToInstaller';

/** A phone shows no more rows than this until it is scrolled. The rest follow the first frame. */
const ROWS_AT_FIRST = 8;

function Faults({ home, faults }: { home: Home; faults: Fault[] }): ReactNode {
  const navigation = useNavigation();
  const isLive = useIsLive(home);
  if (faults.length === 0) {
    return (
      isLive && (
        <Notice
          tone="success"
          title="Nothing needs attention"
          message="Roomtide watches every room and device, and tells you when something is wrong."
        />
      )
    );
  }

  function nextStep({ needsInstaller, kind, roomId, deviceId, title }: Fault): ReactNode {
    if (needsInstaller) return <WayToInstaller home={home} />;
    if (deviceId !== null && kind !== 'lowBattery' && home.role === 'owner') {
      return (
        <Button
          label="Replace the device"
          aria-label={`Replace the device: ${title}`}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('InstallerPin')}
        />
      );
    }
    if (roomId === null || deviceId !== null) return null;
    return (
      <Button
        label="See the room"
        aria-label={`See the room: ${title}`}
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('RoomDetail', { roomId })}
      />
    );
  }

  return (
    <Section title="Needs attention">
      {faults.map((fault) => (
        <FaultNotice key={fault.key} fault={fault}>
          {nextStep(fault)}
        </FaultNotice>
      ))}
    </Section>
  );
}

function Devices({ devices }: { devices: DeviceHealth[] }): ReactNode {
  const drawn = useDeferredValue(Infinity, ROWS_AT_FIRST);
  if (devices.length === 0) {
    return (
      <EmptyState
        icon={RadioTower}
        title="No devices yet"
        message="Valves and sensors appear here once they are sorted into rooms. An older base station lists them only after an update."
      />
    );
  }
  return (
    <Section title={plural(devices.length, 'device')}>
      <ListGroup>
        {devices.slice(0, drawn).map((device) => (
          <DeviceHealthRow key={device.id} device={device} />
        ))}
      </ListGroup>
    </Section>
  );
}

export const HealthScreen = withHome(function Health({
  home,
}: ScreenProps<'Health'> & { home: Home }): ReactNode {
  const faults = useFaults(home.id);
  const devices = useDeviceHealth(home.id);
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Health" />}
      onRefresh={() => Promise.all([faults.refetch(), devices.refetch()])}
    >
      <StationNotice home={home} />
      <QueryView query={faults}>
        {(found) => (
          <>
            <Faults home={home} faults={found} />
            <QueryView query={devices} skeleton={<Skeleton height={280} />}>
              {(listed) => <Devices devices={listed} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
});

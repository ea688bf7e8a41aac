import type { Setup } from '@roomtide/core/contract';
import Radar from 'lucide-react-native/icons/radar';
import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components';

export function NothingFound({ setup }: { setup: Setup }): ReactNode {
  if (!setup.stationConnected) {
    return (
      <EmptyState
        icon={Router}
        title="Waiting for your base station"
        message="Plug it in and connect it to the internet. Its devices will appear here by themselves."
      />
    );
  }
  if (!setup.networkListed) {
    return (
      <EmptyState
        icon={Radar}
        title="Looking for devices"
        message="The base station is online. If nothing appears within a minute, check that its Zigbee stick is in and Zigbee2MQTT is running."
      />
    );
  }
  return (
    <EmptyState
      icon={Radar}
      title="No devices yet"
      message="Pair your valves, sensors and relays with the base station. One room at a time keeps them easy to tell apart."
    />
  );
}

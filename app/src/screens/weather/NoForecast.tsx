import { useNavigation } from '@react-navigation/native';
import { WEATHER_UNAVAILABLE_MESSAGE, type Home, type Prediction } from '@roomtide/core/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { Button, Notice } from '../../components';

const CAUSES = {
  ready: 'The forecast on this phone is out of date.',
  noLocation: 'The forecast needs your home’s location. Until then, a frost starts nothing early.',
  noFeed: 'This Roomtide server has no weather service, so a frost starts nothing early.',
  feedDown: 'The weather service isn’t answering. Until it is back, a frost starts nothing early.',
};

export function NoForecast({
  home,
  status,
}: {
  home: Home;
  status: Prediction['status'];
}): ReactNode {
  const navigation = useNavigation();
  if (status === 'fetching') return <Notice icon={CloudSun} message="Getting the forecast…" />;
  return (
    <Notice
      tone="muted"
      icon={CloudOff}
      title={WEATHER_UNAVAILABLE_MESSAGE}
      message={CAUSES[status] ?? 'A frost starts nothing early.'}
    >
      {status === 'noLocation' && home.role === 'owner' && (
        <Button
          label="Set location"
          size="small"
          onPress={() => navigation.navigate('HomeLocation')}
        />
      )}
    </Notice>
  );
}

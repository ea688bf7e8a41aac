import { useNavigation } from '@react-navigation/native';
import {
  WEATHER_UNAVAILABLE_MESSAGE,
  type Home,
  type Prediction,
  type Room,
} from '@roomtide/core/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useModes } from '../../api/modes';
import { useRooms } from '../../api/rooms';
import { usePrediction } from '../../api/weather';
import { Card, Icon, Row, Skeleton, Stack, Text } from '../../components';
import { formatNames, formatTemp } from '../../format';
import { useNow } from '../../store/useNow';
import { makeStyles } from '../../theme';
import { advice, freshForecast, headline, outsideSign, outsideNow } from './weather-words';

function withoutForecast(home: Home, prediction: Prediction | undefined): string {
  if (prediction?.status === 'fetching') return 'Getting the forecast…';
  if (prediction?.status === 'noFeed') return 'Measured by your outdoor sensor.';
  const missing = home.outdoorTemp === null ? 'the weather and what you save' : 'the forecast';
  return prediction?.status === 'noLocation' && home.role === 'owner'
    ? `Add your home’s location to see ${missing}.`
    : `${WEATHER_UNAVAILABLE_MESSAGE}. Your rooms carry on as usual.`;
}

/** Whatever is said of the whole home is not true of these rooms. */
function describeHolds(rooms: Room[]): string {
  const held = rooms.filter(({ hold }) => hold).map(({ name }) => name);
  if (held.length === 0) return '';
  return ` ${held.length > 2 ? `${held.length} rooms` : formatNames(held)} ${held.length > 1 ? 'are' : 'is'} on hold.`;
}

/** The weather on Home, and what the home does about it. */
export function WeatherCard({ home }: { home: Home }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { data: prediction, isLoading } = usePrediction(home.id);
  const mode = useModes(home.id).data?.active ?? null;
  const { data: holds = '' } = useRooms(home.id, describeHolds);
  if (isLoading) return <Skeleton height={76} />;
  // Nobody in the household can change this, so Home does not keep saying it.
  if (prediction?.status === 'noFeed' && home.outdoorTemp === null) return null;

  const forecast = prediction && freshForecast(prediction, now);
  const outside =
    home.outdoorTemp === null
      ? forecast && outsideNow(forecast, now)
      : outsideSign(home.outdoorTemp);
  const message = forecast
    ? `${headline(home, forecast, now)}. ${advice(home, prediction, forecast, mode, now)}${holds}`
    : withoutForecast(home, prediction);

  return (
    <Card onPress={() => navigation.navigate('Weather')} style={styles.card}>
      <Row gap="md">
        <Stack gap="none" align="center" style={styles.figure}>
          {outside ? (
            <>
              <Icon icon={outside.icon} tone={outside.tone} size={22} />
              <Text variant="value">{formatTemp(outside.temp, 0)}</Text>
            </>
          ) : (
            <Icon
              icon={prediction?.status === 'noLocation' ? MapPin : CloudOff}
              tone="muted"
              size={22}
            />
          )}
        </Stack>
        <View style={styles.rule} />
        <Stack gap="none" grow>
          <Text variant="eyebrow" tone="primary">
            Outside
          </Text>
          <Text variant="small">{message}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: 10 },
  figure: { minWidth: 32 },
  rule: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));

import type { Home } from '@roomtide/core/contract';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { usePrediction } from '../../api/weather';
import { BackHeader, ListGroup, QueryView, Screen, Section } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { HomeLocationRow } from '../location/HomeLocationRow';
import { withHome } from '../no-home/withHome';
import { ColdLeadCard } from './ColdLeadCard';
import { ForecastCard } from './ForecastCard';
import { NoForecast } from './NoForecast';
import { PredictionSwitch } from './PredictionSwitch';
import { WarmOnTimeList } from './WarmOnTimeList';
import { freshForecast } from './weather-words';

export const WeatherScreen = withHome(function Weather({
  home,
}: ScreenProps<'Weather'> & { home: Home }): ReactNode {
  const query = usePrediction(home.id);
  const now = useNow();
  const forecast = query.data && freshForecast(query.data, now);
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Weather & Prediction" />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(prediction) => (
          <>
            <ListGroup>
              {prediction.status !== 'noFeed' && (
                <PredictionSwitch
                  home={home}
                  icon={CloudSun}
                  title="Prediction"
                  subtitle="Start heating early in a frost"
                  value={prediction.enabled}
                />
              )}
              <HomeLocationRow home={home} />
            </ListGroup>
            <Section title="Next 24 hours">
              {forecast ? (
                <>
                  <ForecastCard home={home} forecast={forecast} now={now} />
                  <ColdLeadCard home={home} prediction={prediction} forecast={forecast} />
                </>
              ) : (
                <NoForecast home={home} status={prediction.status} />
              )}
            </Section>
            <WarmOnTimeList home={home} prediction={prediction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
});

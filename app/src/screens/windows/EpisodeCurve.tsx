import type { ReactNode } from 'react';
import { useEpisodeCurve } from '../../api/windows';
import { Card, QueryView, Skeleton, Text } from '../../components';
import { TimeChart } from '../../components/charts';
import { episodeBand, type EpisodeSpan } from './useWindowBands';
import type { RoomInHome } from './useWindowControl';

const HEIGHT = 130;

export function EpisodeCurve({
  home,
  room,
  episode,
}: RoomInHome & { episode: EpisodeSpan }): ReactNode {
  const curve = useEpisodeCurve(room, episode.startAt);
  return (
    <Card>
      <QueryView query={curve} skeleton={<Skeleton height={HEIGHT + 24} />}>
        {({ from, to, points }) =>
          points.some(({ value }) => value !== null) ? (
            <TimeChart
              label="The temperature around this airing"
              zone={home.timezone}
              from={from}
              to={to}
              height={HEIGHT}
              series={[{ label: 'Temperature', tone: 'primary', points }]}
              bands={[episodeBand(episode)]}
            />
          ) : (
            <Text variant="small" tone="muted" align="center">
              The room’s sensor sent no readings at that time.
            </Text>
          )
        }
      </QueryView>
    </Card>
  );
}

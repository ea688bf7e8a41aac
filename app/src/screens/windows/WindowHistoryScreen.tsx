import type { Home, WindowEpisode } from '@roomtide/core/contract';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRoom } from '../../api/rooms';
import { useEpisodeHistory } from '../../api/windows';
import {
  BackHeader,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  Sheet,
  Stack,
  ZoneNote,
} from '../../components';
import { loadMore, PageFooter } from '../../components/states/PageFooter';
import { capitalise, formatDay, formatTime } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { space } from '../../theme';
import { withHome } from '../no-home/withHome';
import { notificationSign } from '../notifications/signs';
import { episodeCost, episodeKind, episodeLength, episodeSummary } from './episode-words';
import { EpisodeCurve } from './EpisodeCurve';
import { wasAired } from './useWindowBands';
import type { RoomInHome } from './useWindowControl';
import { WindowSettings } from './WindowSettings';

const WINDOW = notificationSign('windowOpen');

function History({ home, room }: RoomInHome): ReactNode {
  const history = useEpisodeHistory(room);
  const now = useNow();
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const chosen = history.data?.find(({ startAt }) => startAt === chosenStart);

  const startOf = ({ startAt }: WindowEpisode): string =>
    `${capitalise(formatDay(startAt, home.timezone, now))}, ${formatTime(startAt, home.timezone)}`;

  const header = (
    <Stack style={styles.header}>
      <WindowSettings home={home} room={room} />
      <Section title="History" />
      <ZoneNote zone={home.timezone} at={now} />
    </Stack>
  );
  const empty = (
    <QueryView query={history}>
      {() => (
        <EmptyState
          {...WINDOW}
          title="No open windows yet"
          message="Each airing will show here, with how long it lasted and how soon the room recovered."
        />
      )}
    </QueryView>
  );

  return (
    <>
      <FlashList
        data={history.data ?? []}
        keyExtractor={({ startAt }) => startAt}
        renderItem={({ item }) => (
          <Stack style={styles.item}>
            <ListGroup>
              <ListRow
                icon={WINDOW.icon}
                tone={wasAired(item) ? WINDOW.tone : 'muted'}
                title={startOf(item)}
                subtitle={episodeSummary(item)}
                value={item.endAt ? episodeLength(item, now) : 'Now'}
                onPress={() => setChosenStart(item.startAt)}
              />
            </ListGroup>
          </Stack>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        onEndReached={() => loadMore(history)}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={<PageFooter query={history} />}
      />
      {chosen && (
        <Sheet
          {...WINDOW}
          title={startOf(chosen)}
          subtitle={episodeKind(chosen)}
          onClose={() => setChosenStart(null)}
        >
          <EpisodeCurve home={home} room={room} episode={chosen} />
          <ListGroup>
            <ListRow
              title={`${chosen.endAt ? 'Lasted' : 'So far'} ${episodeLength(chosen, now)}`}
              subtitle={episodeCost(chosen)}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

export const WindowHistoryScreen = withHome(function WindowHistoryScreen({
  home,
  route,
}: ScreenProps<'WindowHistory'> & { home: Home }): ReactNode {
  const query = useRoom(home.id, route.params.roomId);
  return (
    <Screen
      header={<BackHeader eyebrow={query.data?.name} title="Windows" />}
      scroll={false}
      padded={false}
    >
      <Stack grow style={styles.page}>
        <QueryView query={query}>
          {(room) =>
            room ? (
              <History home={home} room={room} />
            ) : (
              <EmptyState {...WINDOW} title="This room no longer exists" />
            )
          }
        </QueryView>
      </Stack>
    </Screen>
  );
});

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg },
  header: { paddingVertical: space.md },
  item: { paddingBottom: space.sm },
});

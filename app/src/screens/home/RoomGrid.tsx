import { useNavigation } from '@react-navigation/native';
import type { Home, Room } from '@roomtide/core/contract';
import { HOUR } from '@roomtide/core/time';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRooms } from '../../api/rooms';
import { QueryView, Row, Section, Skeleton, ZoneNote } from '../../components';
import { useNow } from '../../store/useNow';
import { size, space } from '../../theme';
import { NoRoomsYet, UnfinishedSetup } from '../setup/SetupPrompts';
import { BoilerLine } from './BoilerLine';
import { ReorderRooms } from './ReorderRooms';
import { RoomCard } from './RoomCard';

const NARROWEST_CARD = 160;
/** What a card needs around its name, and for each letter of a word at the smallest size. */
const NAME_NEEDS = { around: 80, perLetter: 7 };
const GUTTER = 10;
/** A phone shows no more cards than this until it is scrolled. The rest follow the first frame. */
const CARDS_AT_FIRST = 6;

const skeleton = [0, 1].map((row) => (
  <Row key={row}>
    <Skeleton grow height={148} />
    <Skeleton grow height={148} />
  </Row>
));

export function RoomGrid({ home }: { home: Home }): ReactNode {
  const query = useRooms(home.id);
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(rooms) =>
        rooms.length === 0 ? <NoRoomsYet home={home} /> : <Cards home={home} rooms={rooms} />
      }
    </QueryView>
  );
}

function Cards({ home, rooms }: { home: Home; rooms: Room[] }): ReactNode {
  const navigation = useNavigation();
  const now = useNow(HOUR);
  const { width, fontScale } = useWindowDimensions();
  const available = Math.min(width, size.content) - 2 * space.lg;
  const letters = Math.max(
    ...rooms.flatMap(({ name }) => name.split(/[\s-]/)).map((word) => word.length),
  );
  const narrowest = Math.max(NARROWEST_CARD, NAME_NEEDS.around + letters * NAME_NEEDS.perLetter);
  const columns = Math.max(1, Math.floor(available / (narrowest * Math.max(1, fontScale))));
  const drawn = useDeferredValue(Infinity, CARDS_AT_FIRST);
  const compare = { label: 'Compare', onPress: () => navigation.navigate('Statistics', {}) };

  return (
    <Section title="Rooms" action={rooms.length > 1 ? compare : undefined}>
      {home.role === 'owner' && <UnfinishedSetup home={home} rooms={rooms} />}
      <BoilerLine home={home} rooms={rooms} />
      <View style={styles.grid}>
        {rooms.slice(0, drawn).map((room) => (
          <View
            key={room.id}
            style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
          >
            <RoomCard
              room={room}
              wide={columns === 1}
              timezone={home.timezone}
              systemMode={home.systemMode}
              stationOnline={home.stationOnline}
              stationConnected={home.stationConnected}
            />
          </View>
        ))}
      </View>
      <ZoneNote zone={home.timezone} at={now} />
      {home.role === 'owner' && rooms.length > 1 && <ReorderRooms homeId={home.id} rooms={rooms} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER / 2 },
  cell: { padding: GUTTER / 2 },
});

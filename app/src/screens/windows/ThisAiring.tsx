import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Section } from '../../components';
import { EpisodeCurve } from './EpisodeCurve';
import type { RoomInHome } from './useWindowControl';

/** The curve of the running episode. Nothing while the window is closed. */
export function ThisAiring({ home, room }: RoomInHome): ReactNode {
  const navigation = useNavigation();
  const startAt = room.watch.episode?.startAt;
  if (!startAt) return null;
  const onPress = (): void => navigation.navigate('WindowHistory', { roomId: room.id });
  return (
    <Section
      title={room.windowOpen ? 'This airing' : 'What was seen'}
      action={{ label: 'History', onPress }}
    >
      <EpisodeCurve
        key={startAt}
        home={home}
        room={room}
        episode={{ startAt, endAt: null, paused: room.windowOpen }}
      />
    </Section>
  );
}

import type { Home, Room } from '@roomtide/core/contract';
import { useEffect, useState } from 'react';
import { useRooms } from '../../api/rooms';
import { useOnline } from '../../api/useOnline';
import { BackHeader, Button, Card, FieldError, QueryView, Screen, Text } from '../../components';
import { formatTemp, plural } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { withHome } from '../no-home/withHome';
import { NoRoomsReported } from './NoRoomsReported';
import { RoomNameFields } from './RoomNameFields';
import { useRoomNamesForm } from './useRoomNamesForm';

const reading = ({ currentTemp }: Room): string =>
  currentTemp === null ? 'No reading yet' : `Its sensor reads ${formatTemp(currentTemp)}`;

export const RoomsSetupScreen = withHome(function RoomsSetup({
  home,
  navigation,
}: ScreenProps<'RoomsSetup'> & { home: Home }) {
  const query = useRooms(home.id);
  const rooms = query.data ?? [];
  const online = useOnline();
  const [saved, setSaved] = useState(false);
  const { form, save, saving, refusal } = useRoomNamesForm(home.id, rooms, () => setSaved(true));

  useDiscardPrompt(form.formState.isDirty && !saved);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [navigation, saved]);

  const footer =
    rooms.length === 0 ? (
      <Button label="Go to Home" variant="outline" onPress={navigation.goBack} />
    ) : (
      <>
        <FieldError message={refusal} />
        <Button label="Save rooms" loading={saving} disabled={!online} onPress={save} />
      </>
    );

  return (
    <Screen header={<BackHeader eyebrow="Step 2 of 2" title="Name your rooms" />} footer={footer}>
      <QueryView query={query}>
        {({ length }) =>
          length === 0 ? (
            <NoRoomsReported />
          ) : (
            <Text variant="small" tone="muted">
              Your base station reports {plural(length, 'room')}. Not sure which is which? Warm a
              sensor in your hand and watch its reading rise.
            </Text>
          )
        }
      </QueryView>
      {rooms.map((room, index) => (
        <Card key={room.id}>
          <RoomNameFields form={form} index={index} label={room.name} hint={reading(room)} />
        </Card>
      ))}
    </Screen>
  );
});

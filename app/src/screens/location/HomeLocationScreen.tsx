import { zodResolver } from '@hookform/resolvers/zod';
import type { Home } from '@roomtide/core/contract';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { useUpdateHome } from '../../api/homes';
import {
  BackHeader,
  Button,
  confirm,
  FormTextField,
  Notice,
  Screen,
  Stack,
  Text,
  toast,
} from '../../components';
import { useOnline } from '../../hooks/useOnline';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../../navigation/withHome';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import {
  splitPastedPair,
  toTypedDegrees,
  typedLocationSchema,
  type TypedLocation,
} from './coordinates';
import { MyLocationButton } from './MyLocationButton';

const DEGREES = {
  // The iPhone's decimal pad has no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 60,
} as const;

export const HomeLocationScreen = withHome(function HomeLocation({
  home,
  navigation,
}: ScreenProps<'HomeLocation'> & { home: Home }): ReactNode {
  const online = useOnline();
  const update = useUpdateHome(home.id);
  const form = useForm({
    resolver: zodResolver(typedLocationSchema),
    defaultValues: { lat: toTypedDegrees(home.lat), lon: toTypedDegrees(home.lon) },
  });

  const saved = update.data;
  useDiscardPrompt(form.formState.isDirty && !saved);
  // Only after the render that lifts the prompt.
  useEffect(() => {
    if (!saved) return;
    toast.success(saved.lat === null ? 'Location removed' : 'Location saved');
    navigation.goBack();
  }, [saved, navigation]);

  function fill(typed: TypedLocation | null): void {
    if (typed) form.reset(typed, { keepDefaultValues: true });
  }
  const splitPair = (): void => fill(splitPastedPair(form.getValues('lat')));

  function submit(): void {
    splitPair();
    if (!update.isPending) void form.handleSubmit((location) => update.mutate({ location }))();
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: 'Remove the location?',
      message:
        'The forecast, early starts and geofencing stop, and new days won’t count towards savings.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) update.mutate({ location: null });
  }

  return (
    <Screen
      header={<BackHeader title="Home location" />}
      footer={
        <Button
          label="Save location"
          disabled={!online}
          loading={update.isPending}
          onPress={submit}
        />
      }
    >
      <Stack gap="lg">
        <Text tone="muted">
          Used for the forecast, your savings and geofencing. The weather service is only told the
          area, to about a kilometre.
        </Text>
        <MyLocationButton
          onFound={({ lat, lon }) => fill({ lat: toTypedDegrees(lat), lon: toTypedDegrees(lon) })}
        />
        <FormTextField
          control={form.control}
          name="lat"
          label="Latitude"
          hint="Like 52.52. South of the equator is negative."
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('lon')}
          {...DEGREES}
        />
        <FormTextField
          control={form.control}
          name="lon"
          label="Longitude"
          hint="Like 13.41. West of Greenwich is negative."
          enterKeyHint="done"
          onFocus={splitPair}
          onSubmitEditing={submit}
          {...DEGREES}
        />
        {update.error && <Notice tone="danger" message={update.error.message} />}
        {home.lat !== null && (
          <Button
            label="Remove location"
            variant="ghost"
            tone="danger"
            size="small"
            disabled={!online || update.isPending}
            onPress={remove}
          />
        )}
      </Stack>
    </Screen>
  );
});

import { zodResolver } from '@hookform/resolvers/zod';
import { claimHomeSchema } from '@roomtide/core/contract';
import House from 'lucide-react-native/icons/house';
import Router from 'lucide-react-native/icons/router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { showRefusal } from '../../api/form-errors';
import { useClaimHome } from '../../api/homes';
import { useReceivedInvitations } from '../../api/household';
import { useUnreadCount } from '../../api/notifications';
import {
  BackHeader,
  Button,
  FormTextField,
  Notice,
  Screen,
  Section,
  Stack,
  TabHeader,
} from '../../components';
import { phoneZone } from '../../format/phone-zone';
import type { ScreenProps } from '../../navigation/types';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations';
import { NotificationBell } from '../notifications/NotificationBell';
import { StationLabelFields } from '../station/StationLabelFields';

/** By the refusal's words, since a station that is already one's own has the same status and code. */
const ADVICE: Record<string, string> = {
  'Serial not found': 'Check both the serial and the pairing code against the label.',
  'Already claimed by another account':
    'Ask its owner to invite you, or to delete the home so that you can add it.',
};

export function AddHomeScreen({ navigation }: ScreenProps<'AddHome'>): ReactNode {
  const claim = useClaimHome();
  const form = useForm({
    resolver: zodResolver(claimHomeSchema),
    defaultValues: { name: '', serial: '', pairingCode: '', timezone: phoneZone() },
  });
  const submit = form.handleSubmit((details) =>
    claim.mutate(details, { onError: (error) => showRefusal(form, error) }),
  );

  useDiscardPrompt(form.formState.isDirty && !claim.isSuccess);
  // Only after the render that lifts the prompt.
  useEffect(() => {
    if (!claim.isSuccess) return;
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'RoomsSetup' }] });
  }, [claim.isSuccess, navigation]);

  const isFirstScreen = navigation.getState().routes[0]?.name === 'AddHome';
  const Header = isFirstScreen ? TabHeader : BackHeader;
  // Someone who has lost their only home lands here, and the inbox says why.
  const bell = useUnreadCount() > 0 && isFirstScreen && <NotificationBell />;
  const isInvited = useReceivedInvitations().length > 0 && isFirstScreen;
  const refusal = form.formState.errors.root?.message;
  const advice = refusal && ADVICE[refusal];

  return (
    <Screen
      header={
        <Header eyebrow={isInvited ? 'Welcome' : 'Step 1 of 3'} title="Add home" right={bell} />
      }
    >
      {isFirstScreen && (
        <ReceivedInvitations>
          <Section title="Or add your own home" />
        </ReceivedInvitations>
      )}
      <Stack gap="lg">
        <Notice
          icon={Router}
          title="Look at your base station"
          message="The serial and the pairing code are printed on its label."
        />
        <FormTextField
          control={form.control}
          name="name"
          label="Home name"
          icon={House}
          placeholder="Our house"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('serial')}
        />
        <FormProvider {...form}>
          <StationLabelFields onDone={() => claim.isPending || submit()} />
        </FormProvider>
        {refusal ? (
          <Notice tone="danger" title={advice ? refusal : undefined} message={advice || refusal} />
        ) : null}
        <Button label="Add home" loading={claim.isPending} onPress={submit} />
      </Stack>
      <Button
        label="I’m an installer"
        icon={Wrench}
        variant="outline"
        onPress={() => navigation.navigate('InstallerCode')}
      />
      {isFirstScreen && (
        <Button
          label="Skip for now"
          variant="ghost"
          size="small"
          onPress={() => navigation.replace('Tabs')}
        />
      )}
    </Screen>
  );
}

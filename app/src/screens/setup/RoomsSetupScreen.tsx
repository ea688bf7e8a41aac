import { useIsFocused, useNavigation } from '@react-navigation/native';
import { nameKey, nameSchema, type Home, type Setup } from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { useSaveSetup, useSetup } from '../../api/setup';
import { useOnline } from '../../api/useOnline';
import { BackHeader, Button, FieldError, Notice, QueryView, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { PairingCard } from '../devices/PairingCard';
import { UnusableDevices } from '../devices/UnusableDevices';
import { withHome } from '../no-home/withHome';
import { draftOf, NO_EDITS, sortingOf, type Draft } from './draft';
import { boilerCandidates, FinishStep, type Choices } from './FinishStep';
import { NothingFound } from './NothingFound';
import { introduction, SortStep } from './SortStep';

const TITLE = 'Rooms and devices';

function nameErrors({ rooms }: Draft): (string | undefined)[] {
  const results = rooms.map(({ name }) => nameSchema.safeParse(name));
  const names = results.map(({ data }) => data && nameKey(data));
  return results.map(
    ({ error }, index) =>
      error?.issues[0]?.message ??
      (names.indexOf(names[index]) < index ? 'Another room has this name' : undefined),
  );
}

function SetupFlow({ setup }: { setup: Setup }): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const saving = useSaveSetup(setup.homeId);
  const isNewHome = setup.rooms.every(({ named }) => !named);
  const [hasLastStep] = useState(
    isNewHome || (setup.networkListed && !setup.devices.some(isInUse)),
  );
  const [atLastStep, setAtLastStep] = useState(false);
  const [checked, setChecked] = useState(false);
  const [edits, edit] = useState(NO_EDITS);
  const [choices, setChoices] = useState<Choices>({
    noBoilerRelay: false,
    warmOnTime: isNewHome || undefined,
  });
  const draft = draftOf(setup, edits);
  const errors = nameErrors(draft);

  useLeaveOnceSaved(edits !== NO_EDITS || atLastStep, saving.isSuccess ? 'Rooms saved' : undefined);

  function goOn(): void {
    setChecked(true);
    if (errors.some(Boolean)) setAtLastStep(false);
    else if (hasLastStep && !atLastStep) setAtLastStep(true);
    else saving.mutate({ ...sortingOf(draft), warmOnTime: choices.warmOnTime });
  }

  const footer = (label: string, disabled: boolean): ReactNode => (
    <>
      <FieldError
        message={
          checked && errors.some(Boolean)
            ? 'Give each room a name of its own'
            : saving.error?.message
        }
      />
      <Button
        label={label}
        loading={saving.isPending}
        disabled={disabled || !online}
        onPress={goOn}
      />
    </>
  );

  if (atLastStep) {
    const unanswered =
      boilerCandidates(draft).length > 0 && draft.boiler.length === 0 && !choices.noBoilerRelay;
    return (
      <Screen
        key="finish"
        header={
          <BackHeader
            eyebrow="Step 3 of 3"
            title="Nearly done"
            onBack={() => setAtLastStep(false)}
          />
        }
        footer={footer(unanswered ? 'Say what starts the boiler' : 'Finish', unanswered)}
      >
        <FinishStep
          setup={setup}
          draft={draft}
          edit={edit}
          choices={choices}
          choose={(more) => setChoices({ ...choices, ...more })}
        />
      </Screen>
    );
  }

  const isEmpty =
    draft.rooms.length === 0 && setup.devices.every(({ kind }) => kind === 'unusable');
  const onward = hasLastStep ? 'Next' : 'Save rooms';
  return (
    <Screen
      header={<BackHeader eyebrow={hasLastStep ? 'Step 2 of 3' : undefined} title={TITLE} />}
      footer={
        isEmpty ? (
          <Button label="Go to Home" variant="outline" onPress={navigation.goBack} />
        ) : (
          footer(
            draft.rooms.length > 0 ? onward : 'Put a device in a room',
            draft.rooms.length === 0,
          )
        )
      }
    >
      {isEmpty && <NothingFound setup={setup} />}
      {!isEmpty && !setup.stationConnected && (
        <Notice
          tone="warning"
          icon={Unplug}
          title="Base station offline"
          message="These readings are its last. What you save takes effect once it is back."
        />
      )}
      {!isEmpty && (
        <Text variant="small" tone="muted">
          {introduction(setup)}
        </Text>
      )}
      <PairingCard equipment={setup} prominent={isEmpty} />
      {!isEmpty && (
        <SortStep setup={setup} draft={draft} edit={edit} errors={checked ? errors : []} />
      )}
      <UnusableDevices devices={setup.devices} />
    </Screen>
  );
}

export const RoomsSetupScreen = withHome(function RoomsSetup({
  home,
}: ScreenProps<'RoomsSetup'> & { home: Home }): ReactNode {
  const query = useSetup(home.id, { live: useIsFocused() });
  if (query.data) return <SetupFlow setup={query.data} />;
  return (
    <Screen header={<BackHeader title={TITLE} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
});

import { zodResolver } from '@hookform/resolvers/zod';
import type { EnergyUse, Home, Insights } from '@roomtide/core/contract';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useInsights, useSetEnergyUse } from '../../api/insights';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  Button,
  FormTextField,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { SEASONS } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { withHome } from '../no-home/withHome';
import { energyUseFormSchema } from './energy-use-form';

export const EnergyUseScreen = withHome(function EnergyUseAndPrice({
  home,
  route,
}: ScreenProps<'EnergyUse'> & { home: Home }) {
  return (
    <Screen header={<BackHeader title="Energy and price" />}>
      <QueryView query={useInsights(home.id, route.params)}>
        {(insights) => <EnergyUseForm homeId={home.id} insights={insights} />}
      </QueryView>
    </Screen>
  );
});

function EnergyUseForm({ homeId, insights }: { homeId: string; insights: Insights }): ReactNode {
  const { season, energyUse: stored } = insights;
  const online = useOnline();
  const saving = useSetEnergyUse(homeId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(energyUseFormSchema),
    defaultValues: {
      yearlyKwh: String(stored?.yearlyKwh ?? ''),
      pricePerKwh: String(stored?.pricePerKwh ?? ''),
      currency: stored?.currency ?? 'EUR',
    },
  });

  useLeaveOnceSaved(
    formState.isDirty,
    saving.isSuccess ? `Energy use ${saving.variables.energyUse ? 'saved' : 'removed'}` : undefined,
  );

  const save = (energyUse: EnergyUse | null): void => saving.mutate({ season, energyUse });

  return (
    <>
      <Text tone="muted">
        Roomtide has no meter. With two figures from your last bill it can estimate your savings in
        kWh and money.
      </Text>
      <FormTextField
        control={control}
        name="yearlyKwh"
        label={`${SEASONS[season].label} energy in a year`}
        hint={`Only what goes on ${season}: leave out hot water and cooking.`}
        suffix="kWh"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="pricePerKwh"
        label="Price of one kWh"
        hint="12 cents or pence is 0.12."
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="currency"
        label="Currency"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {saving.error && <Notice tone="danger" message={saving.error.message} />}
      <Button
        label="Save"
        disabled={!online}
        loading={saving.isPending}
        onPress={handleSubmit((energyUse) => save(energyUse))}
      />
      {stored && (
        <Button
          variant="ghost"
          label="Stop showing kWh and money"
          disabled={!online || saving.isPending}
          onPress={() => save(null)}
        />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { energyUseSchema, priceOn, type EnergyUse } from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSetEnergyUse } from '../../api/costs';
import { useOnline } from '../../api/useOnline';
import { Button, FormTextField, Notice, Text } from '../../components';
import { SEASONS } from '../../format';
import { useLeaveOnceSaved } from '../../navigation/useLeaveOnceSaved';
import { useNow } from '../../store/useNow';
import { costsScreen, type CostsProps } from './costsScreen';
import { parseLarge, parseSmall } from './typed-amounts';

const energyUseFormSchema = z
  .object({
    yearlyKwh: z.string().transform((text) => parseLarge(text)),
    pricePerKwh: z.string().transform(parseSmall),
    currency: z.string(),
  })
  .pipe(energyUseSchema);

function YearlyFigure({ home, costs: { season, settings } }: CostsProps): ReactNode {
  const { yearlyKwh, tariff } = settings;
  const price = priceOn(tariff, localDate(useNow(), home.timezone));
  const online = useOnline();
  const saving = useSetEnergyUse(home.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(energyUseFormSchema),
    defaultValues: {
      yearlyKwh: String(yearlyKwh ?? ''),
      pricePerKwh: String(price?.pricePerKwh ?? ''),
      currency: tariff?.currency ?? 'EUR',
    },
  });

  useLeaveOnceSaved(
    formState.isDirty,
    saving.isSuccess
      ? `Yearly figure ${saving.variables.energyUse ? 'saved' : 'removed'}`
      : undefined,
  );

  const save = (energyUse: EnergyUse | null): void => saving.mutate({ season, energyUse });

  return (
    <>
      <Text tone="muted">
        With two figures from your last bill, Roomtide can estimate your costs and savings. Meter
        readings take over once there are enough.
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
      {yearlyKwh !== null && (
        <Button
          variant="ghost"
          label="Remove the yearly figure"
          disabled={!online || saving.isPending}
          onPress={() => save(null)}
        />
      )}
    </>
  );
}

export const EnergyUseScreen = costsScreen('Yearly figure', YearlyFigure);

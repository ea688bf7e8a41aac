import { zodResolver } from '@hookform/resolvers/zod';
import { quotedPriceSchema, type Price, type Tariff } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangeCostSettings } from '../../api/costs';
import { useOnline } from '../../api/useOnline';
import { Button, Chips, FormTextField, Notice, Sheet, confirm, toast } from '../../components';
import type { CostsProps } from './costsScreen';
import { DayField } from './DayField';
import { parseSmall } from './typed-amounts';

const UNITS = [
  { value: 'kWh', label: 'Per kWh' },
  { value: 'm³', label: 'Per m³' },
] as const;

interface PriceSheetProps extends CostsProps {
  today: string;
  /** The one to correct. */
  price?: Price;
  onClose: () => void;
}

export function PriceSheet({ home, costs, today, price, onClose }: PriceSheetProps): ReactNode {
  const { tariff, meter, kwhPerM3 } = costs.settings;
  const online = useOnline();
  const saving = useChangeCostSettings(home.id);
  const [unit, setUnit] = useState<(typeof UNITS)[number]['value']>('kWh');
  const [from, setFrom] = useState(price?.from ?? today);
  const perKwh = (text: string): number =>
    roundTo(parseSmall(text) / (unit === 'kWh' ? 1 : kwhPerM3), 5);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z
        .object({ pricePerKwh: z.string().transform(perKwh), currency: z.string() })
        .pipe(quotedPriceSchema),
    ),
    defaultValues: {
      pricePerKwh: String(price?.pricePerKwh ?? ''),
      currency: tariff?.currency ?? 'EUR',
    },
  });
  const others = tariff?.prices.filter((other) => other.from !== price?.from) ?? [];

  const store = (changed: Tariff | null, done: string): void =>
    saving.mutate(
      { season: costs.season, tariff: changed },
      {
        onSuccess() {
          toast.success(done);
          onClose();
        },
      },
    );
  const save = handleSubmit(({ currency, pricePerKwh }) =>
    store({ currency, prices: [...others, { from, pricePerKwh }] }, 'Price saved'),
  );
  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: 'Delete this price?',
        confirmLabel: 'Delete price',
        destructive: true,
      }))
    )
      return;
    store(tariff && others.length > 0 ? { ...tariff, prices: others } : null, 'Price deleted');
  }

  return (
    <Sheet icon={Tag} title={price ? 'Correct a price' : 'Add a price'} onClose={onClose}>
      {meter === 'gas' && !price && (
        <Chips label="Unit" options={UNITS} value={unit} onChange={setUnit} />
      )}
      <FormTextField
        control={control}
        name="pricePerKwh"
        label={`Price of one ${unit}`}
        suffix={others.length > 0 ? tariff?.currency : undefined}
        hint="With tax. 12 cents or pence is 0.12."
        inputMode="decimal"
      />
      {others.length === 0 && (
        <FormTextField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <DayField label="From" value={from} today={today} onChange={setFrom} />
      {saving.error && <Notice tone="danger" message={saving.error.message} />}
      <Button label="Save price" disabled={!online} loading={saving.isPending} onPress={save} />
      {price && (
        <Button
          variant="ghost"
          tone="danger"
          label="Delete this price"
          disabled={!online || saving.isPending}
          onPress={() => void remove()}
        />
      )}
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { kwhPerM3Schema } from '@roomtide/core/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangeCostSettings } from '../../api/costs';
import { useOnline } from '../../api/useOnline';
import { Button, Chips, Field, FormTextField, Notice, Sheet, toast } from '../../components';
import type { CostsProps } from './costsScreen';
import { METER_CHIPS } from './meters';
import { parseSmall } from './typed-amounts';

const gasSchema = z.object({ kwhPerM3: z.string().transform(parseSmall).pipe(kwhPerM3Schema) });

export function MeterSheet({
  home,
  costs,
  onClose,
}: CostsProps & { onClose: () => void }): ReactNode {
  const { season, settings } = costs;
  const online = useOnline();
  const saving = useChangeCostSettings(home.id);
  const [meter, setMeter] = useState(settings.meter ?? 'gas');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(gasSchema),
    defaultValues: { kwhPerM3: String(settings.kwhPerM3) },
  });
  const save = (gas?: z.output<typeof gasSchema>): void =>
    saving.mutate(
      { season, meter, ...gas },
      {
        onSuccess() {
          toast.success('Meter saved');
          onClose();
        },
      },
    );
  return (
    <Sheet icon={Gauge} title="Your meter" onClose={onClose}>
      <Field label={`Which meter counts your ${season}?`} hint="Each kind keeps its own readings.">
        <Chips label="Meter" options={METER_CHIPS} value={meter} onChange={setMeter} />
      </Field>
      {meter === 'gas' && (
        <FormTextField
          control={control}
          name="kwhPerM3"
          label="Energy in one m³"
          hint="Divide the kWh on your bill by its m³."
          suffix="kWh"
          inputMode="decimal"
        />
      )}
      {saving.error && <Notice tone="danger" message={saving.error.message} />}
      <Button
        label="Save meter"
        disabled={!online}
        loading={saving.isPending}
        onPress={meter === 'gas' ? handleSubmit(save) : () => save()}
      />
    </Sheet>
  );
}

import { METER_UNITS, type Costs, type Home, type MeterReading } from '@roomtide/core/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useDeleteMeterReading } from '../../api/costs';
import { useOnline } from '../../api/useOnline';
import {
  Button,
  Chips,
  Field,
  FormTextField,
  ListGroup,
  Notice,
  Sheet,
  SwitchRow,
  confirm,
  toast,
} from '../../components';
import { formatMeterValue } from '../../format';
import { DayField } from './DayField';
import { METER_CHIPS, METERS } from './meters';
import { useReadingForm } from './useReadingForm';

interface ReadingSheetProps {
  home: Home;
  costs: Costs;
  /** The one to correct. */
  reading?: MeterReading;
  onClose: () => void;
}

export function ReadingSheet({ home, costs, reading, onClose }: ReadingSheetProps): ReactNode {
  const online = useOnline();
  const deletion = useDeleteMeterReading(home.id);
  const { form, entry, today, doubt, save, saving } = useReadingForm(home, costs, reading, onClose);
  const { meter, value, at, newMeter } = entry;
  const { errors } = form.formState;

  async function remove(id: string): Promise<void> {
    const question = {
      title: 'Delete this reading?',
      confirmLabel: 'Delete reading',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await toast.outcome(deletion.mutateAsync(id).then(onClose), 'Reading deleted');
  }

  return (
    <Sheet
      icon={Gauge}
      title={reading ? 'Correct a reading' : 'Read the meter'}
      subtitle={costs.settings.meter ? `${METERS[meter].label} meter` : undefined}
      onClose={onClose}
    >
      {!costs.settings.meter && (
        <Field label={`Which meter counts your ${costs.season}?`}>
          <Chips
            label="Meter"
            options={METER_CHIPS}
            value={meter}
            onChange={(kind) => form.setValue('meter', kind)}
          />
        </Field>
      )}
      <FormTextField
        control={form.control}
        name="value"
        label="The number on the meter"
        hint={
          value >= 0
            ? `That is ${formatMeterValue(value, meter)}.`
            : 'Digits in red, or after the comma, are decimals. You can leave them out.'
        }
        suffix={METER_UNITS[meter]}
        inputMode="decimal"
      />
      <DayField
        label="Read on"
        value={at}
        today={today}
        max={today}
        error={errors.at?.message}
        onChange={(date) => form.setValue('at', date, { shouldValidate: true })}
      />
      {costs.readings.some(({ id }) => id !== reading?.id) && (
        <ListGroup>
          <SwitchRow
            title="The meter is new"
            subtitle="Or it has gone round to zero"
            value={newMeter}
            onChange={(isNew) => {
              form.setValue('newMeter', isNew);
              form.clearErrors('value');
            }}
          />
        </ListGroup>
      )}
      {doubt && <Notice tone="warning" title="Is that right?" message={doubt} />}
      {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button
        variant={doubt ? 'outline' : 'solid'}
        label={doubt ? 'Save it as typed' : 'Save reading'}
        disabled={!online}
        loading={saving}
        onPress={save}
      />
      {reading && (
        <Button
          variant="ghost"
          tone="danger"
          label="Delete this reading"
          disabled={!online}
          loading={deletion.isPending}
          onPress={() => void remove(reading.id)}
        />
      )}
    </Sheet>
  );
}

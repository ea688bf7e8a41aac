import { zodResolver } from '@hookform/resolvers/zod';
import { meterKindSchema, meterValueSchema } from '@roomtide/core/contract';
import type { Costs, Home, MeterReading } from '@roomtide/core/contract';
import { instantOf, localDate, toIso } from '@roomtide/core/time';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSaveMeterReading } from '../../api/costs';
import { hasErrorCode } from '../../api/errors';
import { showRefusal } from '../../api/form-errors';
import { toast } from '../../components';
import { useNow } from '../../store/useNow';
import { parseLarge } from './typed-amounts';

const typedSchema = z.object({
  value: z.string(),
  /** A date on the home's calendar. */
  at: z.string(),
  meter: meterKindSchema,
  newMeter: z.boolean(),
});
const entrySchema = typedSchema.extend({ value: meterValueSchema });
type Typed = z.infer<typeof typedSchema>;
type Entry = z.infer<typeof entrySchema>;

interface ReadingForm {
  form: UseFormReturn<Typed, unknown, Entry>;
  /** As it stands. Its value is NaN while the text is no number. */
  entry: Entry;
  today: string;
  /** Why the server doubts this very value. Saving again confirms it. */
  doubt: string | null;
  save: () => void;
  saving: boolean;
}

export function useReadingForm(
  { id, timezone }: Home,
  { season, settings, readings }: Costs,
  reading: MeterReading | undefined,
  onSaved: () => void,
): ReadingForm {
  const now = useNow();
  const today = localDate(now, timezone);
  const firstDate = reading ? localDate(Date.parse(reading.at), timezone) : today;
  const read = (typed: Typed): Entry => ({
    ...typed,
    value: parseLarge(
      typed.value,
      typed.newMeter && !reading?.newMeter ? 0 : (reading ?? readings[0])?.value,
    ),
  });
  const saving = useSaveMeterReading(id, reading?.id);
  const form = useForm({
    resolver: zodResolver(typedSchema.transform(read).pipe(entrySchema)),
    defaultValues: {
      value: String(reading?.value ?? ''),
      at: firstDate,
      meter: settings.meter ?? (season === 'heating' ? 'gas' : 'electricity'),
      newMeter: reading?.newMeter ?? false,
    },
  });
  const entry = read({ ...form.getValues(), ...useWatch({ control: form.control }) });
  const { error, variables } = saving;
  const doubt =
    hasErrorCode(error, 'reading_unlikely') && variables?.value === entry.value
      ? error.message
      : null;

  const save = form.handleSubmit(({ at: date, ...rest }) => {
    const at =
      date === firstDate
        ? undefined
        : toIso(date === today ? now : instantOf(date, '12:00', timezone));
    saving.mutate(
      { ...rest, at, season, confirmed: doubt !== null },
      {
        onSuccess() {
          toast.success('Reading saved');
          onSaved();
        },
        onError(refusal) {
          if (!hasErrorCode(refusal, 'reading_unlikely')) showRefusal(form, refusal);
        },
      },
    );
  });
  return { form, entry, today, doubt, save: () => void save(), saving: saving.isPending };
}

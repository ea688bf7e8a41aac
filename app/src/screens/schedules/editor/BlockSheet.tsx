import { zodResolver } from '@hookform/resolvers/zod';
import { scheduleBlockSchema, weekdayName, type ScheduleBlock } from '@roomtide/core/contract';
import { splitOverMidnight } from '@roomtide/core/schedule';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, Chips, Notice, Row, Sheet, TimeField } from '../../../components';
import { REASONS } from '../../../format/reasons';

/** Unlike a stored block, a typed one may run past midnight. */
const typedBlockSchema = z
  .object(scheduleBlockSchema.shape)
  .refine(({ start }) => start !== '24:00', { path: ['start'], error: 'Start before 24:00' })
  .refine(({ start, end }) => start !== end || end === '00:00', {
    path: ['end'],
    error: 'End after the start',
  });

const LEVELS = (['comfort', 'eco'] as const).map((value) => ({ value, ...REASONS[value] }));
const TIME_FIELDS = [
  { name: 'start', label: 'Start' },
  { name: 'end', label: 'End' },
] as const;

interface BlockSheetProps {
  block: ScheduleBlock;
  onDone: (blocks: ScheduleBlock[]) => void;
  /** Left out for a block that is being added. */
  onDelete?: () => void;
  onClose: () => void;
}

export function BlockSheet({ block, onDone, onDelete, onClose }: BlockSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedBlockSchema),
    defaultValues: block,
  });
  const typed = typedBlockSchema.safeParse(useWatch({ control })).data;
  const nextDay = typed && splitOverMidnight(typed)[1];

  return (
    <Sheet
      title={onDelete ? 'Change block' : 'New block'}
      subtitle={`${weekdayName(block.weekday)}, in steps of 15 minutes`}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        {TIME_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <TimeField
                label={label}
                value={value}
                onChange={onChange}
                error={error?.message}
                grow
              />
            )}
          />
        ))}
      </Row>
      <Controller
        control={control}
        name="level"
        render={({ field: { value, onChange } }) => (
          <Chips label="Level" options={LEVELS} value={value} onChange={onChange} />
        )}
      />
      {nextDay && (
        <Notice
          icon={Moon}
          message={`This runs past midnight, so ${weekdayName(nextDay.weekday)} gets a block until ${nextDay.end}.`}
        />
      )}
      <Button
        label={onDelete ? 'Done' : 'Add block'}
        onPress={handleSubmit((valid) => onDone(splitOverMidnight(valid)))}
      />
      {onDelete && <Button label="Delete block" variant="ghost" tone="danger" onPress={onDelete} />}
    </Sheet>
  );
}

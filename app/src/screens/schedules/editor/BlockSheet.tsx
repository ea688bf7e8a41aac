import { zodResolver } from '@hookform/resolvers/zod';
import {
  isOvernight,
  scheduleBlockSchema,
  weekdayAfter,
  weekdayName,
  type ScheduleBlock,
  type ScheduleTemps,
} from '@roomtide/core/contract';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, Chips, Notice, Row, Sheet, TimeField } from '../../../components';
import { REASONS } from '../../../format/reasons';
import { BlockTemperatures, type OwnTemps } from './BlockTemperatures';

/** Unlike a stored block, a typed one may run past midnight. */
const typedBlockSchema = z
  .object(scheduleBlockSchema.shape)
  .refine(({ start }) => start !== '24:00', { path: ['start'], error: 'Start before 24:00' })
  .refine(({ start, end }) => start !== end || end === '00:00', {
    path: ['end'],
    error: 'End after the start',
  })
  .overwrite((block) => (block.end === '00:00' ? { ...block, end: '24:00' } : block));

const LEVELS = (['comfort', 'eco'] as const).map((value) => ({ value, ...REASONS[value] }));
const TIME_FIELDS = [
  { name: 'start', label: 'Start' },
  { name: 'end', label: 'End' },
] as const;

interface BlockSheetProps {
  block: ScheduleBlock;
  temps: ScheduleTemps;
  onDone: (block: ScheduleBlock) => void;
  /** Left out for a block that is being added. */
  onDelete?: () => void;
  onClose: () => void;
}

export function BlockSheet({
  block,
  temps,
  onDone,
  onDelete,
  onClose,
}: BlockSheetProps): ReactNode {
  const { weekday, start, end, level, ...savedTemps } = block;
  const [ownTemps, setOwnTemps] = useState<OwnTemps>(savedTemps);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedBlockSchema),
    defaultValues: { weekday, start, end, level },
  });
  const values = useWatch({ control });
  const typed = typedBlockSchema.safeParse(values).data;
  const isComfort = values.level === 'comfort';

  return (
    <Sheet
      title={onDelete ? 'Change block' : 'New block'}
      subtitle={`${weekdayName(weekday)}, in steps of 15 minutes`}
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
      {isComfort && <BlockTemperatures own={ownTemps} schedule={temps} onChange={setOwnTemps} />}
      {typed && isOvernight(typed) && (
        <Notice
          icon={Moon}
          message={`This runs overnight, until ${typed.end} on ${weekdayName(weekdayAfter(weekday))}.`}
        />
      )}
      <Button
        label={onDelete ? 'Done' : 'Add block'}
        onPress={handleSubmit((valid) => onDone({ ...valid, ...(isComfort && ownTemps) }))}
      />
      {onDelete && <Button label="Delete block" variant="ghost" tone="danger" onPress={onDelete} />}
    </Sheet>
  );
}

import { weekdayName } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { Button, MultiChips, Row, Sheet } from '../../../components';
import { plural } from '../../../format';
import { MONDAY_FIRST, WEEKDAY_CHIPS } from '../wording';

const SHORTCUTS = [
  { label: 'Weekdays', days: MONDAY_FIRST.slice(0, 5) },
  { label: 'Weekend', days: MONDAY_FIRST.slice(5) },
  { label: 'All days', days: MONDAY_FIRST },
];

interface CopyDaySheetProps {
  from: number;
  onCopy: (to: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ from, onCopy, onClose }: CopyDaySheetProps): ReactNode {
  const [to, setTo] = useState<number[]>([]);
  return (
    <Sheet
      title={`Copy ${weekdayName(from)}`}
      subtitle="It replaces the days that you choose."
      onClose={onClose}
    >
      <MultiChips
        label="Days to replace"
        options={WEEKDAY_CHIPS.filter(({ value }) => value !== from)}
        value={to}
        onChange={setTo}
      />
      <Row gap="none" justify="space-around" wrap>
        {SHORTCUTS.map(({ label, days }) => (
          <Button
            key={label}
            label={label}
            variant="ghost"
            size="small"
            onPress={() => setTo(days.filter((day) => day !== from))}
          />
        ))}
      </Row>
      <Button
        label={to.length > 0 ? `Copy to ${plural(to.length, 'day')}` : 'Choose days'}
        disabled={to.length === 0}
        onPress={() => onCopy(to)}
      />
    </Sheet>
  );
}

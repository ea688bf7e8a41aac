import { blockProblems, weekdayName, type ScheduleBlock } from '@roomtide/core/contract';
import { blocksOn, copyDay, freeSlot, sortBlocks } from '@roomtide/core/schedule';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ListGroup, ListRow, Section } from '../../../components';
import { REASONS } from '../../../format/reasons';
import type { DayEditing } from '../week/DraggableDay';
import { WeekGrid } from '../week/WeekGrid';
import { formatSpan } from '../wording';
import { AddRow } from './AddRow';
import { BlockSheet } from './BlockSheet';
import { CopyDaySheet } from './CopyDaySheet';

interface WeekSectionProps {
  blocks: ScheduleBlock[];
  firstDay: number;
  editable: boolean;
  onChange: (blocks: ScheduleBlock[]) => void;
}

/** The week's grid, and under it the chosen day as a list: the plain twin of every gesture. */
export function WeekSection({ blocks, firstDay, editable, onChange }: WeekSectionProps): ReactNode {
  const [weekday, setWeekday] = useState(firstDay);
  const [sheet, setSheet] = useState<ScheduleBlock | 'copy' | null>(null);
  const day = blocksOn(blocks, weekday);
  const refused = new Set(blockProblems(blocks).flatMap(({ index }) => blocks[index] ?? []));
  const close = (): void => setSheet(null);

  function change(changed: ScheduleBlock[]): void {
    onChange(sortBlocks(changed));
    close();
  }
  function replace(old: ScheduleBlock, replacements: ScheduleBlock[]): void {
    change([...blocks.filter((block) => block !== old), ...replacements]);
  }
  function add(from?: number): void {
    const slot = freeSlot(blocks, weekday, from);
    if (slot) setSheet({ weekday, ...slot, level: 'comfort' });
  }
  const editing: DayEditing = {
    onMove(block, moved) {
      setWeekday(block.weekday);
      replace(block, [moved]);
    },
    onOpen: setSheet,
    onAddAt: add,
  };

  return (
    <>
      <WeekGrid
        blocks={blocks}
        refused={refused}
        chosenDay={weekday}
        onChooseDay={setWeekday}
        editing={editable ? editing : undefined}
      />
      <Section
        title={weekdayName(weekday)}
        action={editable ? { label: 'Copy to…', onPress: () => setSheet('copy') } : undefined}
      >
        <ListGroup>
          {day.length === 0 && <ListRow title="Eco all day" icon={REASONS.eco.icon} tone="muted" />}
          {day.map((block, place) => (
            <ListRow
              key={place}
              title={formatSpan(block)}
              value={REASONS[block.level].label}
              icon={refused.has(block) ? TriangleAlert : REASONS[block.level].icon}
              tone={refused.has(block) ? 'danger' : REASONS[block.level].tone}
              onPress={editable ? () => setSheet(block) : undefined}
            />
          ))}
          {editable && freeSlot(blocks, weekday) && (
            <AddRow label="Add a block" onPress={() => add()} />
          )}
        </ListGroup>
      </Section>

      {sheet === 'copy' && (
        <CopyDaySheet
          from={weekday}
          onCopy={(to) => change(copyDay(blocks, weekday, to))}
          onClose={close}
        />
      )}
      {sheet && sheet !== 'copy' && (
        <BlockSheet
          block={sheet}
          onDone={(parts) => replace(sheet, parts)}
          onDelete={blocks.includes(sheet) ? () => replace(sheet, []) : undefined}
          onClose={close}
        />
      )}
    </>
  );
}

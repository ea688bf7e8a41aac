import {
  blockProblems,
  weekdayName,
  type ScheduleBlock,
  type ScheduleTemps,
  type SystemMode,
} from '@roomtide/core/contract';
import { blockTemp, copyDay, freeSlot, placedOn, sortBlocks } from '@roomtide/core/schedule';
import { useState, type ReactNode } from 'react';
import { ListGroup, ListRow, Section } from '../../../components';
import { REASONS } from '../../../format/reasons';
import type { DayEditing } from '../week/DraggableDay';
import { WeekGrid } from '../week/WeekGrid';
import { AddRow } from './AddRow';
import { BlockRow } from './BlockRow';
import { BlockSheet } from './BlockSheet';
import { CopyDaySheet } from './CopyDaySheet';

interface WeekSectionProps {
  /** Whole blocks. */
  blocks: ScheduleBlock[];
  temps: ScheduleTemps;
  season: SystemMode;
  firstDay: number;
  editable: boolean;
  onChange: (blocks: ScheduleBlock[]) => void;
}

/** The week's grid, and under it the chosen day as a list: the plain twin of every gesture. */
export function WeekSection({
  blocks,
  temps,
  season,
  firstDay,
  editable,
  onChange,
}: WeekSectionProps): ReactNode {
  const [weekday, setWeekday] = useState(firstDay);
  const [sheet, setSheet] = useState<ScheduleBlock | 'copy' | null>(null);
  const day = placedOn(blocks, weekday).map(({ block }) => block);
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
    onMove(block, moved, draggedOn) {
      setWeekday(draggedOn);
      replace(block, [moved]);
    },
    onOpen: setSheet,
    onAddAt: add,
  };

  return (
    <>
      <WeekGrid
        blocks={blocks}
        season={season}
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
            <BlockRow
              key={place}
              block={block}
              weekday={weekday}
              temp={blockTemp(temps, season, block)}
              refused={refused.has(block)}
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
          temps={temps}
          onDone={(edited) => replace(sheet, [edited])}
          onDelete={blocks.includes(sheet) ? () => replace(sheet, []) : undefined}
          onClose={close}
        />
      )}
    </>
  );
}

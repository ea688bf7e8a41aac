import type { MeterKind } from '@roomtide/core/contract';
import type { ReadingProblem, StoredReading } from '@roomtide/core/costs';
import { formatMeterValue } from '@roomtide/core/words';
import { conflict, invalid, type Refusal } from '../../refusal';

export function readingRefusal(
  problem: ReadingProblem,
  { value, at }: StoredReading,
  { meter, timeZone }: { meter: MeterKind; timeZone: string },
): Refusal {
  const { other } = problem;
  const day = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone }).format(
    other.at,
  );
  const shown = `${formatMeterValue(other.value, meter)} on ${day}`;
  switch (problem.kind) {
    case 'sameTime':
      return invalid({ at: `There is a reading already: ${shown}. Change that one` });
    case 'belowEarlier':
      return invalid({
        value: `That is less than ${shown}. Check the digits of both, or say that the meter is new`,
      });
    case 'aboveLater':
      return invalid({
        value: `That is more than the later ${shown}. Check the digits and the day`,
      });
    case 'tooMuch':
    case 'tooLittle': {
      const used = formatMeterValue(Math.round(Math.abs(value - other.value)), meter);
      const advice =
        problem.meant === undefined
          ? 'Please check the digits.'
          : `Did you mean ${formatMeterValue(problem.meant, meter)}?`;
      return conflict(
        'reading_unlikely',
        `That makes ${used} ${other.at < at ? 'since' : 'until'} ${day}, far ${problem.kind === 'tooMuch' ? 'more' : 'less'} than expected. ${advice}`,
      );
    }
  }
}

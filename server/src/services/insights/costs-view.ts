import type { Costs, SystemMode } from '@roomtide/core/contract';
import { costsReport, meteringOf } from '@roomtide/core/costs';
import { USUAL_AREA_M2, seasonsOf, studySeason } from '@roomtide/core/insights';
import type { Context } from '../../foundation/context';
import { inSlices } from '../../foundation/in-slices';
import { BOTH_YEARS, loadHistory } from './home-history';
import { loadCostFacts } from './home-meter';

export async function costsView(
  context: Context,
  homeId: string,
  asked?: SystemMode,
): Promise<Costs> {
  const history = await loadHistory(context, homeId, BOTH_YEARS);
  const { home, rooms, today } = history;
  const study = await inSlices(studySeason(rooms, asked ?? home.systemMode, today));
  const facts = await loadCostFacts(context.db, history, study);
  return {
    ...costsReport(meteringOf(study, facts), facts.readings),
    season: study.season,
    seasons: seasonsOf(rooms, { systemMode: home.systemMode, today }),
    settings: facts.settings,
    roomSizes: rooms.map(({ row: { id, areaM2, icon } }) => ({
      roomId: id,
      areaM2,
      usualM2: USUAL_AREA_M2[icon],
    })),
  };
}

import type { insightRoutes } from '@roomtide/core/contract';
import { estimateDraft, studySeason } from '@roomtide/core/insights';
import { inSlices } from '../foundation/in-slices';
import { changeHome } from '../foundation/run-change';
import {
  applySuggestion,
  dismissSuggestion,
  undoSuggestion,
} from '../services/insights/answer-suggestion';
import { loadHistory } from '../services/insights/home-history';
import { insightsView } from '../services/insights/insights-view';
import { done, type Handlers } from './handler';

export const insightHandlers: Handlers<typeof insightRoutes> = {
  getInsights: (context, { homeId, query }) => insightsView(context, homeId, query),
  applySuggestion: (context, { homeId, body }) => applySuggestion(context, homeId, body),
  undoSuggestion: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => undoSuggestion(change, params.appliedId))),
  dismissSuggestion: (context, { homeId, body }) => done(dismissSuggestion(context, homeId, body)),
  async estimateSchedule(context, { homeId, body }) {
    const { home, rooms, today, schedules } = await loadHistory(context, homeId);
    const study = await inSlices(studySeason(rooms, home.systemMode, today));
    return {
      season: study.season,
      estimate: await inSlices(estimateDraft(study, schedules, body)),
    };
  },
};

export { chooseView } from './choose-view';
export { changeResult } from './compare-periods';
export { energyStarSavings } from './energy-star';
export { isTooSmallToTell } from './estimate';
export { PERIOD_DAYS, type RoomHistory } from './history';
export { periodReport } from './period-report';
export { summariseDays, type InsightReading, type RoomDay } from './room-day';
export { studySeason, type SeasonStudy } from './study';
export { estimateDraft, suggest, topicOf, type OpenSuggestion } from './suggestions';

export { BarChart, type Bar } from './BarChart';
export { RankingBars } from './RankingBars';
export { TimeChart } from './TimeChart';
export type { TimeBand, TimePoint, TimeSeries } from './time-series';

export { BarChart, type Bar } from './BarChart';
export { RankingBars } from './RankingBars';
export { TimeChart } from './TimeChart';
export { extentOf, type TimeBand, type TimePoint, type TimeSeries } from './time-series';

export { foldReports, reportedSpan, type FoldedReading } from './fold';

export { costsReport } from './costs-report';
export type { StoredReading } from './meter-spans';
export { meteringOf, type CostFacts, type Metering } from './metering';
export { orderProblem, sizeProblem, type ReadingProblem } from './reading-check';

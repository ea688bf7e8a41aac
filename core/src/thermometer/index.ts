export { checkThermometer, trustSchema, UNTRIED, type Trust, type Verdict } from './trust';

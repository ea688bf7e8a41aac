import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { DialDevice, SOUND, type Faults, type SimulatedDevice } from '../devices';

export const conditionSchema = z.enum([
  'sound',
  'offline',
  'powerless',
  'batteryLow',
  'rejecting',
  'missesCommand',
  'slow',
  'rounding',
  'alarm',
  'readsZero',
  'inHand',
]);
/** The workbench gives a device one fault at a time. */
export type Condition = z.infer<typeof conditionSchema>;

type Suits = (device: SimulatedDevice) => boolean;

const any: Suits = () => true;
const listens: Suits = ({ model }) => !model.sleeps;
const measures: Suits = ({ saved }) =>
  Object.keys(saved.gauges).some((key) => key.endsWith('temperature'));

const CONDITIONS: Record<Condition, [label: string, faults: Partial<Faults>, suits: Suits]> = {
  sound: ['Working', {}, any],
  offline: ['Out of range', { offline: true }, any],
  powerless: ['Without power', { powerless: true }, any],
  batteryLow: ['Low battery', { batteryLow: true }, ({ model }) => 'battery' in model.factory],
  rejecting: ['Rejects commands', { rejecting: true }, listens],
  missesCommand: ['Misses a command', { missesCommand: true }, listens],
  slow: ['Slow to obey', { slow: true }, listens],
  rounding: ['Rounds setpoints', { rounding: true }, (device) => device instanceof DialDevice],
  alarm: ['Raises its alarm', { alarm: true }, ({ model }) => 'alarm' in model],
  readsZero: ['Reads 0°', { falseTemp: 0 }, measures],
  inHand: ['Warmed by hand', { falseTemp: 29 }, measures],
};

export function faultsOf(condition: Condition): Faults {
  return { ...SOUND, ...CONDITIONS[condition][1] };
}

export function conditionsFor(device: SimulatedDevice): [Condition, string][] {
  return conditionSchema.options.flatMap((condition): [Condition, string][] => {
    const [label, , suits] = CONDITIONS[condition];
    return suits(device) ? [[condition, label]] : [];
  });
}

export function conditionOf({ saved }: SimulatedDevice): Condition {
  return (
    conditionSchema.options.find((each) => isDeepStrictEqual(faultsOf(each), saved.faults)) ??
    'sound'
  );
}

import type { Duty } from '../home/duty';

export const insightsDuty: Duty = { background: true, settle: () => null };

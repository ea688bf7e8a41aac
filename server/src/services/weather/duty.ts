import type { Duty } from '../home/duty';

export const weatherDuty: Duty = { background: true, settle: () => null };

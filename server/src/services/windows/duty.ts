import type { Duty } from '../home/duty';

export const windowsDuty: Duty = { settle: () => null };

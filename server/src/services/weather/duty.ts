import type { Duty } from '../../foundation/duty';
import { keepEarlyStartsCurrent } from './early-starts';

export const weatherDuty: Duty = {
  background: true,
  async settle(change) {
    await keepEarlyStartsCurrent(change);
    return null;
  },
};

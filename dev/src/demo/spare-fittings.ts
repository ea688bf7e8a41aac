import { addressOf, fittingsOf, type Fitted } from '../devices';
import { SPARE_HOUSE } from './houses';

/** Nobody has named the office's devices, and the network holds things that do not heat. */
export const SPARE_FITTINGS: Fitted[] = [
  ...fittingsOf(SPARE_HOUSE).map((fitted) =>
    fitted.name.startsWith('Office') ? { ...fitted, name: fitted.address } : fitted,
  ),
  { address: addressOf(SPARE_HOUSE.seed, -1), name: 'Freezer', fitting: { kind: 'plug' } },
  { address: addressOf(SPARE_HOUSE.seed, -2), name: 'Reading lamp', fitting: { kind: 'lamp' } },
];

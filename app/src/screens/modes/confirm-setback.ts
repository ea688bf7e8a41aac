import type { Schedule, SystemMode } from '@roomtide/core/contract';
import { levelTemp } from '@roomtide/core/schedule';
import Leaf from 'lucide-react-native/icons/leaf';
import { confirm } from '../../components';
import { formatTempShort } from '../../format';

/** Asks before an empty home is set to use more energy than one of its rooms does at eco. */
export async function confirmSetback(
  setback: number,
  season: SystemMode,
  schedules: Schedule[],
): Promise<boolean> {
  const inUse = schedules.filter(({ roomIds }) => roomIds.length > 0);
  const ecoTemps = (inUse.length > 0 ? inUse : [null]).map((one) => levelTemp(one, season, 'eco'));
  const heating = season === 'heating';
  const eco = heating ? Math.min(...ecoTemps) : Math.max(...ecoTemps);
  if (heating ? setback <= eco : setback >= eco) return true;

  const chosen = formatTempShort(setback);
  return confirm({
    icon: Leaf,
    title: `Keep the empty home at ${chosen}?`,
    message: `That is ${heating ? 'warmer' : 'cooler'} than your eco temperature of ${formatTempShort(eco)}, so it uses more energy.`,
    confirmLabel: `Use ${chosen}`,
    cancelLabel: 'Change it',
  });
}

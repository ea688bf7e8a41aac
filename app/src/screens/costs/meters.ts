import type { MeterKind } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Heater from 'lucide-react-native/icons/heater';
import Zap from 'lucide-react-native/icons/zap';
import type { ChipOption } from '../../components';
import { orGeneric } from '../../format';

export const METERS = orGeneric<MeterKind, { label: string; icon: LucideIcon; other: string }>(
  {
    gas: { label: 'Gas', icon: Flame, other: 'Hot water and cooking' },
    electricity: { label: 'Electricity', icon: Zap, other: 'Everything else' },
    heat: { label: 'Heat', icon: Heater, other: 'Hot water' },
  },
  { label: 'Energy', icon: Zap, other: 'Everything else' },
);

export const METER_CHIPS = (['gas', 'electricity', 'heat'] as const).map(
  (value): ChipOption<MeterKind> => ({ value, label: METERS[value].label }),
);

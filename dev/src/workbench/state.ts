import { TEST_LOGINS } from '../demo/people';
import { HOUSE_TIMEZONE } from '../house';
import type { CaughtMail } from '../world/mailbox';
import type { SkySettings } from '../world/sky';
import type { World } from '../world/world';
import { describeHouse, type HouseView } from './house-view';

const SHOWN_MAILS = 20;

export interface WorkbenchState {
  appUrl: string;
  now: number;
  timezone: string;
  weather: SkySettings & { temp: number };
  assistantDown: boolean;
  logins: typeof TEST_LOGINS;
  /** Newest first. */
  mails: CaughtMail[];
  houses: HouseView[];
}

export async function describeWorld(world: World, appUrl: string): Promise<WorkbenchState> {
  const now = world.clock.now();
  return {
    appUrl,
    now,
    timezone: HOUSE_TIMEZONE,
    weather: { ...world.sky.settings, temp: world.sky.at(now).temp },
    assistantDown: world.assistant.memory.down,
    logins: TEST_LOGINS,
    mails: world.mailbox.mails.slice(-SHOWN_MAILS).reverse(),
    houses: await Promise.all(world.houses.map((house) => describeHouse(world, house))),
  };
}

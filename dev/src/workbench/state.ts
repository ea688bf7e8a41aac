import type { ActiveState } from '@roomtide/core/contract';
import type { StationCredentials } from '@roomtide/server';
import { roomName } from '@roomtide/server/foundation/room-name';
import { TEST_LOGINS } from '../demo/people';
import { HOUSE_TIMEZONE, type EmitterKind, type WindowPosition } from '../house';
import { findClaimedHome } from '../world/claimed-home';
import type { House } from '../world/house';
import type { RoomControls } from '../world/live-room';
import type { CaughtMail } from '../world/mailbox';
import type { SkySettings } from '../world/sky';
import type { World } from '../world/world';

const SHOWN_MAILS = 20;

export interface RoomView {
  /** The name that the house knows it by. */
  key: string;
  name: string;
  airTemp: number;
  emitter: EmitterKind;
  output: number;
  valve: ActiveState;
  hasDial: boolean;
  shownTarget: number | null;
  hasContact: boolean;
  window: WindowPosition;
  controls: RoomControls;
}

export interface HouseView extends Omit<StationCredentials, 'secret'> {
  /** Null while the station is unclaimed. */
  homeName: string | null;
  unplugged: boolean;
  rooms: RoomView[];
}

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

async function describeHouse({ db }: World, house: House): Promise<HouseView> {
  const claimed = await findClaimedHome(db, house.saved);
  const { secret, ...label } = house.label;
  const rooms = house.rooms.map(({ saved, valve, shownTarget, window }, index): RoomView => {
    const { fitted, state, controls } = saved;
    const inApp = claimed?.rooms[index];
    return {
      key: fitted.name,
      name: inApp ? roomName(inApp) : 'Not assigned',
      airTemp: state.air,
      emitter: fitted.parameters.emitters[0]!.kind,
      output: state.outputs[0] ?? 0,
      valve,
      hasDial: fitted.wallUnit === 'thermostat',
      shownTarget,
      hasContact: fitted.hasContact,
      window,
      controls,
    };
  });
  return {
    ...label,
    homeName: claimed?.home.name ?? null,
    unplugged: house.saved.unplugged,
    rooms,
  };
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

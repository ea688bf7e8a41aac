import { parseTypedNumber, type Execution } from '@roomtide/core/contract';
import type { DeviceErrorCode } from '@roomtide/server/services/voice/device';

/** Ends a conversation with its message as the reply. */
export class Apology extends Error {}

type Ask = <Payload>(intent: string, payload?: object) => Promise<Payload>;

interface Device {
  id: string;
  type: string;
  name: { name: string; nicknames?: string[] };
}

interface States {
  thermostatMode: string;
  thermostatTemperatureAmbient: number;
  thermostatTemperatureSetpoint: number;
}

interface Outcome {
  status: string;
  errorCode?: DeviceErrorCode;
  states?: States;
}

const HELP = 'Try “set the kitchen to 22”, “how warm is the office?” or “start away mode”.';

const EXCUSES: Record<DeviceErrorCode, string> = {
  actionNotAvailable: 'can only be switched like that by an installer',
  alreadyAtMax: 'is already at its highest target',
  alreadyAtMin: 'is already at its lowest target',
  alreadyOff: 'isn’t on',
  deviceNotFound: 'no longer exists',
  deviceNotReady: 'has no temperature yet',
  functionNotSupported: 'can’t do that',
  inOffMode: 'is turned off',
  needsSoftwareUpdate: 'needs a software update',
  offline: 'is offline',
  sceneCannotBeApplied: 'can’t start during a holiday',
  transientError: 'didn’t confirm the change',
  valueOutOfRange: 'can’t be set to that temperature',
};

const isScene = ({ type }: Device): boolean => type.endsWith('SCENE');

/** Lower case, with one space on both sides of every word and no punctuation outside numbers. */
function words(text: string): string {
  return ` ${text.toLowerCase().replace(/[?!“”"]|[.,](?!\d)/g, ' ')} `.replace(/\s+/g, ' ');
}

/** The longest name wins, so "guest bedroom" is not taken for "bedroom". */
function findNamed(said: string, devices: Device[]): { device: Device; rest: string } {
  const [best] = devices
    .flatMap((device) =>
      [device.name.name, ...(device.name.nicknames ?? [])].map((name) => ({
        device,
        name: words(name),
      })),
    )
    .filter(({ name }) => said.includes(name))
    .sort((a, b) => b.name.length - a.name.length);
  if (!best) throw new Apology(`I don’t know that room or mode. ${HELP}`);
  return { device: best.device, rest: said.replace(best.name, ' ') };
}

function understand(device: Device, rest: string): Execution {
  const command = (name: string, params: Execution['params']): Execution => ({
    command: `action.devices.commands.${name}`,
    params,
  });
  if (isScene(device)) {
    return command('ActivateScene', {
      deactivate: / (stop|end|cancel|deactivate|off) /.test(rest),
    });
  }
  const figure = /-?\d+([.,]\d+)?/.exec(rest)?.[0];
  const direction =
    Number(/ (warmer|up|raise) /.test(rest)) - Number(/ (cooler|colder|down|lower) /.test(rest));
  if (direction && !/ to -?\d/.test(rest)) {
    const degrees = direction * parseTypedNumber(figure ?? '1');
    return command('TemperatureRelative', { thermostatTemperatureRelativeDegree: degrees });
  }
  if (figure) {
    return command('ThermostatTemperatureSetpoint', {
      thermostatTemperatureSetpoint: parseTypedNumber(figure),
    });
  }
  const thermostatMode = /.* (auto|off|on|heat|cool) /.exec(rest)?.[1];
  if (thermostatMode) return command('ThermostatSetMode', { thermostatMode });
  throw new Apology(`I didn’t understand that. ${HELP}`);
}

function succeeded<Reply extends Outcome>({ name }: Device, reply: Reply | undefined): Reply {
  if (reply && !reply.errorCode) return reply;
  throw new Apology(`Sorry, ${name.name} ${EXCUSES[reply?.errorCode ?? 'deviceNotFound']}.`);
}

function setting({ thermostatMode, thermostatTemperatureSetpoint }: States): string {
  return thermostatMode === 'off' ? 'off' : `set to ${thermostatTemperatureSetpoint}°`;
}

export async function respond(text: string, ask: Ask): Promise<string> {
  const said = words(text);
  if (/^ (unlink|disconnect) /.test(said)) {
    await ask('DISCONNECT');
    return 'Roomtide is unlinked.';
  }
  const { device, rest } = findNamed(said, (await ask<{ devices: Device[] }>('SYNC')).devices);
  const { name } = device.name;
  const devices = [{ id: device.id }];

  if (/^ (how|what|is)\b/.test(rest)) {
    if (isScene(device))
      return 'I can start and end modes, but only the app shows which one is on.';
    const reply = await ask<{ devices: Record<string, Outcome & States> }>('QUERY', { devices });
    const states = succeeded(device, reply.devices[device.id]);
    return `${name} is at ${states.thermostatTemperatureAmbient}°, and ${setting(states)}.`;
  }

  const commands = [{ devices, execution: [understand(device, rest)] }];
  const reply = await ask<{ commands: Outcome[] }>('EXECUTE', { commands });
  const { status, states } = succeeded(device, reply.commands[0]);
  if (status === 'PENDING') return `OK, ${name} will follow as soon as it can.`;
  return states ? `OK, ${name} is ${setting(states)}.` : 'OK, done.';
}

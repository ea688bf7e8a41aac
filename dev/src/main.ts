import { SECOND } from '@roomtide/core/time';
import { createLog } from '@roomtide/server';
import { OWNER } from './demo/people';
import { addUnclaimedHouse, seedDemoHome } from './demo/seed';
import { listenOnLoopback } from './listen';
import { Obstacle } from './obstacle';
import { requireDatabase, requireFreePort } from './preflight';
import { readSettings } from './settings';
import { WEB_EXPORT, exportWebApp } from './web/export';
import { startMetro } from './web/metro';
import { createWorkbench } from './workbench/server';
import { databaseUrl } from './world/database';
import { RUN_UP, World, type WorldOptions } from './world/world';

const SAVE_INTERVAL = 5 * SECOND;

const log = createLog('warn');
const address = (port: number): string => `http://localhost:${port}`;
/** Set once there is something worth saving. */
let seededWorld: World | undefined;

async function startWorld(options: Partial<WorldOptions>): Promise<World> {
  const world = await World.start({
    ...options,
    log,
    at: Date.now() - RUN_UP,
    databaseUrl: databaseUrl(),
    onMail: ({ to, subject, code }) =>
      console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`),
  });
  if (world.houses.length === 0) {
    console.log('First start: simulating 13 months in the demo home…');
    await seedDemoHome(world);
    await addUnclaimedHouse(world);
    await world.advance(RUN_UP);
  }
  await world.save();
  setInterval(() => {
    world.save().catch((err: unknown) => log.warn({ err }, 'The simulated houses were not saved'));
  }, SAVE_INTERVAL);
  return (seededWorld = world);
}

async function start(): Promise<void> {
  const { ports, useExport } = readSettings();
  for (const port of Object.values(ports)) await requireFreePort(port);
  await requireDatabase();

  console.log('Building the app for the browser…');
  const appUrl = address(ports.app);
  const [world] = await Promise.all([
    startWorld({
      port: ports.server,
      webRoot: useExport ? WEB_EXPORT : undefined,
      serverOptions: { corsOrigins: [appUrl] },
    }),
    useExport ? exportWebApp() : startMetro(appUrl, address(ports.server)),
  ]);
  await listenOnLoopback(await createWorkbench(world, appUrl), ports.workbench);

  console.log(`
Roomtide is running. Ctrl-C stops it.

  Workbench   ${address(ports.workbench)}   (start here)
  App alone   ${appUrl}
  Server      ${address(ports.server)}
  Test login  ${OWNER.email}; its code appears here and on the workbench
`);
}

function fail(error: unknown): never {
  console.error(error instanceof Obstacle ? error.message : error);
  process.exit(1);
}

async function stop(): Promise<never> {
  await seededWorld?.save();
  await seededWorld?.stop();
  process.exit(0);
}

let stopping: Promise<never> | undefined;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => (stopping ??= stop().catch(fail)));
}
start().catch((error: unknown) => stopping ?? fail(error));

// A server process whose clock stands still until its parent sets it.
import { connectDatabase, createLog, createServer } from '@roomtide/server';

const [databaseUrl, port, startAt] = process.argv.slice(2);
let now = Number(startAt);

const server = await createServer({
  db: connectDatabase(databaseUrl),
  clock: { now: () => now },
  mailer: { send: async (mail) => void process.send({ mail }) },
  weather: null,
  log: createLog('error'),
});

process.on('disconnect', () => process.exit());
process.on('message', async (instant) => {
  now = instant;
  await server.settleDue();
  process.send({ settled: true });
});
process.send({ port: await server.listen(Number(port), '127.0.0.1') });

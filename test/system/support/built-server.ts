import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { closeNow, listenOnLoopback } from '@roomtide/dev/listen';

export async function freePort() {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await closeNow(probe);
  return port;
}

/** Starts the server's production build. `stop` resolves to its exit code and signal. */
export async function runBuiltServer(settings) {
  const script = join(import.meta.dirname, '../../../server/dist/main.js');
  const child = spawn(process.execPath, [script], {
    env: { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'hello@example.com', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await once(createInterface(child.stdout), 'line');
  return {
    url: `http://127.0.0.1:${JSON.parse(line).port}`,
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}

import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Another server, in a process of its own, on the test server's database and clock. */
export async function startServerProcess({ db, clock, mails }) {
  const args = [db.$client.options.connectionString, '0', String(clock.now())];
  const child = fork(join(import.meta.dirname, 'clocked-server.ts'), args, {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exited;
  };
  onTestFinished(kill);
  child.on('message', ({ mail }) => mail && mails.push(mail));

  async function answer(field) {
    for await (const [message] of on(child, 'message')) if (message[field]) return message[field];
  }
  const port = await answer('port');

  return {
    url: () => `http://127.0.0.1:${port}`,
    kill,
    /** Takes over the test clock's time, and settles what is due. */
    catchUp() {
      child.send(clock.now());
      return answer('settled');
    },
  };
}

import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { runExpo } from './expo';

/** Serves the app with live reloading until this process ends. Resolves once it is bundled. */
export async function startMetro(appUrl: string, apiUrl: string): Promise<void> {
  const expo = runExpo(['start', '--localhost', '--port', new URL(appUrl).port], apiUrl);
  process.once('exit', () => expo.kill());

  const listening = new Promise<void>((resolve) => {
    createInterface(expo.stdout).on('line', (line) => {
      if (line.includes('Waiting on')) resolve();
    });
  });
  const ended = once(expo, 'exit').then(() => Promise.reject(new Error('The bundler has stopped')));
  await Promise.race([listening, ended]);

  // Asking for the bundle now spares the first visitor a blank page. Metro shows its own errors.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(appUrl)).text())?.[1];
  if (script) await (await fetch(new URL(script, appUrl))).arrayBuffer();
}

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { gunzipSync } from 'node:zlib';
import { replayControl } from './control';
import { replaySchedule } from './schedule';
import { replayWindows } from './windows';

/** Turns one file's text into answers, each printed as a line of JSON. Throws on bad input. */
type Replay = (text: string) => unknown[];

const REPLAYS = new Map<string, Replay>([
  // Each kind feeds its files through the functions of core that the server uses.
  ['schedule', replaySchedule],
  ['windows', replayWindows],
]);

function readText(file: string): string {
  // npm runs scripts from the root, but a path is meant from where the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return new TextDecoder().decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

/** Tells whether the input could be read. */
async function print(
  source: string,
  replay: () => Iterable<unknown> | AsyncIterable<unknown>,
): Promise<boolean> {
  try {
    for await (const answer of replay()) console.log(JSON.stringify(answer));
    return true;
  } catch (error) {
    console.error(`${source}: ${error instanceof Error ? error.message : String(error)}`);
    return false;
  }
}

async function main([kind = '', ...files]: string[]): Promise<number> {
  if (kind === 'control' && files.length === 0) {
    const wasRead = await print('input', () => replayControl(createInterface(process.stdin)));
    process.stdin.destroy();
    return wasRead ? 0 : 1;
  }
  const replay = REPLAYS.get(kind);
  if (!replay || files.length === 0) {
    console.error(`Usage: npm run replay -- ${[...REPLAYS.keys()].join('|')} FILE...`);
    console.error('       npm run replay -- control');
    return 2;
  }
  for (const file of files) if (!(await print(file, () => replay(readText(file))))) return 1;
  return 0;
}

process.exitCode = await main(process.argv.slice(2));

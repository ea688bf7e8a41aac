import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { replaySavings } from './savings';
import { replaySchedule } from './schedule';
import { replayWindows } from './windows';

/** Turns one file's text into answers, each printed as a line of JSON. Throws on bad input. */
type Replay = (text: string) => unknown[];

const REPLAYS = new Map<string, Replay>([
  // Each kind feeds its files through the functions of core that the server uses.
  ['schedule', replaySchedule],
  ['windows', replayWindows],
  ['savings', replaySavings],
]);

function readText(file: string): string {
  // npm runs scripts from the root, but a path is meant from where the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return new TextDecoder().decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

function main([kind = '', ...files]: string[]): number {
  const replay = REPLAYS.get(kind);
  if (!replay || files.length === 0) {
    console.error(`Usage: npm run replay -- ${[...REPLAYS.keys()].join('|')} FILE...`);
    return 2;
  }
  for (const file of files) {
    try {
      for (const answer of replay(readText(file))) console.log(JSON.stringify(answer));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
      return 1;
    }
  }
  return 0;
}

process.exitCode = main(process.argv.slice(2));

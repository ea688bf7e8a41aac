// Preloaded into a production build, so that a test decides what time its computer has.
import { readFileSync } from 'node:fs';

Date.now = () => Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));

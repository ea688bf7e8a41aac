import { config } from 'zod';

// Zod would try to compile its schemas with `eval`, which the content policy forbids.
config({ jitless: true });

import { routes, systemModeSchema } from '@roomtide/core/contract';

export const NOVEL = 'novelty';

/** There will always be two seasons, and these fields only repeat what the app asked for. */
const isSettled = (key, value) =>
  systemModeSchema.options.includes(value) || ['period', 'range', 'step'].includes(key);

function withNovelValues(schema, answer) {
  const copy = structuredClone(answer);
  const enums = [];
  (function probe(holder) {
    for (const [key, value] of Object.entries(holder)) {
      if (value && typeof value === 'object') probe(value);
      if (typeof value !== 'string' || isSettled(key, value)) continue;
      holder[key] = NOVEL;
      const { issues = [] } = schema.safeParse(copy).error ?? {};
      const isRefused = ({ code, path }) =>
        /invalid_(value|union)/.test(code) && String(path.at(-1)) === key;
      if (issues.some(isRefused)) enums.push([holder, key]);
      holder[key] = value;
    }
  })(copy);
  for (const [holder, key] of enums) holder[key] = NOVEL;
  return copy;
}

/** The same answers, with a value that this app has never heard of wherever the contract has a choice. */
export function fromNewerServer(answers) {
  return Object.fromEntries(
    Object.entries(answers).map(([name, answer]) => {
      const renew = (value) => withNovelValues(routes[name].response, value);
      return [name, typeof answer === 'function' ? (call) => renew(answer(call)) : renew(answer)];
    }),
  );
}

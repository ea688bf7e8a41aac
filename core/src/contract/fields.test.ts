import { expect, it } from 'vitest';
import { nameKey, nameSchema } from '.';

it.each([
  ['\u200b\u200b', 'Enter a name that can be seen'],
  ['\u3164', 'Enter a name that can be seen'],
  ['\u2800 \u00ad\ufe0f', 'Enter a name that can be seen'],
  ['\u0301', 'Enter a name that can be seen'],
  ['Hall\u202e', 'Remove the invisible characters'],
  ['\u2067Hall', 'Remove the invisible characters'],
])('refuses the name %j', (name, message) => {
  expect(nameSchema.safeParse(name).error?.issues[0]?.message).toBe(message);
});

it.each(['👨‍👩‍👧', '❤️', 'اتاق\u200cها', 'סלון', '居間'])('takes the name %s as it is', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

it('takes names that look alike for the same', () => {
  expect(['CAFÉ', 'Cafe\u0301', 'Ca\u200bfé \u2060'].map(nameKey)).toEqual(Array(3).fill('café'));
});

import { expect, test } from 'vitest';
import { giveWay, goFirst, inBulk } from './right-of-way';

test('reports wait for a command, but not for one that is never answered', async () => {
  const order = [];
  void goFirst(new Promise(() => {}));
  const waiting = [
    inBulk(async () => void order.push('report')),
    giveWay().then(() => order.push('sum')),
  ];
  setTimeout(() => order.push('command'));
  await Promise.all(waiting);
  expect(order).toEqual(['command', 'report', 'sum']);
});

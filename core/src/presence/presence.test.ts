import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, movedBy, offsetBetween, presenceEvent } from '.';

test('whatever phones report, a home is never left empty with someone in it, nor twice running', () => {
  const report = fc.tuple(
    fc.nat(2),
    fc.constantFrom(true, false, null),
    fc.boolean(),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(report, { maxLength: 60, size: 'max' }), (reports) => {
      const phones: (boolean | null)[] = [null, null, null];
      let leftEmpty = false;
      for (const [who, inside, paused, justReturned] of reports) {
        const entered = phones[who] === false && inside === true;
        phones[who] = inside;
        const event = presenceEvent({ phones, entered, paused, leftEmpty, justReturned });
        if (event) leftEmpty = event === 'lastExit';

        if (paused || phones.includes(true)) expect(leftEmpty).toBe(false);
        else if (phones.includes(null) || justReturned) expect(event).toBeNull();
        else expect(leftEmpty).toBe(true);
        expect(
          presenceEvent({ phones, entered: false, paused, leftEmpty, justReturned }),
        ).toBeNull();
      }
    }),
    { seed: 9 },
  );
});

test('a minute of latitude is a nautical mile, and of longitude half that at 60°', () => {
  const place = { lat: 60, lon: 10 };
  expect(metresBetween(place, { ...place, lat: 60 + 1 / 60 })).toBeCloseTo(1852, -1);
  expect(metresBetween(place, { ...place, lon: 10 + 1 / 60 })).toBeCloseTo(926, -1);
});

test('a pin can be moved across the date line', () => {
  const taveuni = { lat: -16.8, lon: 179.999 };
  const moved = movedBy(taveuni, { east: 1000, north: 0 });
  expect(moved.lon).toBeCloseTo(-179.9916, 4);
  expect(offsetBetween(taveuni, moved).east).toBeCloseTo(1000);
});

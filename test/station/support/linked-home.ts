import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { registerStation } from '@roomtide/server';
import { expect } from 'vitest';
import { claimHome } from './claim';
import { faultyLink } from './faulty-link';
import { buildHouse, VALVE } from './house';

/** The real station with the test's real server. In UTC, comfort (21 °C) is 05:00 to 21:00. */
export async function linkedHome(server, clockError = 0) {
  const { clock } = server;
  const from = toIso(clock.now());
  const link = await faultyLink(server.url());
  const { serial, secret, pairingCode } = await registerStation(server.db);
  const house = await buildHouse({ clock, clockError, serverUrl: link.url, serial, secret });
  await house.powerOn();
  const home = await claimHome(server, { serial, pairingCode });
  await expect.poll(home.readRoom).toMatchObject({ currentTemp: 18 });
  const valveTarget = () => house.demands[VALVE]?.target;

  /** Returns each change of the first room's target, as "day time target". */
  async function pass(time, step = MINUTE) {
    const changes = [];
    for (const end = clock.now() + time; clock.now() < end;) {
      const before = valveTarget();
      clock.set(clock.now() + step);
      await house.station.tick();
      await house.station.drained();
      if (clock.now() % HOUR === 0 || clock.now() === end) await server.advance(0);
      if (valveTarget() !== before)
        changes.push(`${toIso(clock.now()).slice(8, 16)} ${valveTarget()}`);
    }
    return changes;
  }

  async function reconnect() {
    link.mend();
    house.station.reconnect();
    await house.station.drained();
  }

  async function history() {
    const { rows } = await server.db.$client.query(
      `select count(*)::int as readings, sum(samples)::int as samples,
         sum(active_seconds)::int / 60 as "activeMinutes"
       from readings where room_id = $1 and at between $2 and $3`,
      [home.roomId, from, toIso(clock.now())],
    );
    return rows[0];
  }

  return { server, house, link, ...home, valveTarget, pass, reconnect, history };
}

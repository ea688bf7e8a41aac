/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */

/** A boiler or chiller that is kept ready loses as much as it takes to hold the home this much warmer. */
const STANDBY_DEGREES = 1.5;
/** With this much of one room's full output called for, it is ready half of the time. */
const HALF_READY_FLOW = 0.3;

/** The boiler or chiller with its pipes, which costs energy whenever any room calls. */
export interface Plant {
  /** All rooms' output together, hour by hour. */
  flow: Float32Array;
  /** The energy of one hour of being ready. */
  standby: number;
  /** The share of its energy that reaches the rooms. */
  delivered: number;
}

export function readiness(flow: number): number {
  return flow / (flow + HALF_READY_FLOW);
}

export function plantOf(
  rooms: { given: Float32Array; power: number; balance: { loss: number } }[],
): Plant {
  const flow = new Float32Array(rooms[0]?.given.length ?? 0);
  let [standby, heat, readyHours] = [0, 0, 0];
  for (const { given, power, balance } of rooms) {
    standby += STANDBY_DEGREES * power * balance.loss;
    for (let hour = 0; hour < flow.length; hour += 1) {
      const output = given[hour] || 0;
      flow[hour]! += output;
      heat += power * output;
    }
  }
  for (let hour = 0; hour < flow.length; hour += 1) readyHours += readiness(flow[hour]!);
  return { flow, standby, delivered: heat / (heat + standby * readyHours) };
}

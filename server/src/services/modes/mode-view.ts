import type { HomeModes, Mode } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import type { HomeSnapshot } from '../../foundation/snapshot';
import type { ModeRow } from '../../models/modes';

export function modeView(mode: ModeRow, author: string | null): Mode {
  const { startAt, endAt, otherSeasonSetback, pausesGeofence, ...shown } = mode;
  return { ...shown, startAt: toIso(startAt), endAt: toIso(endAt), author };
}

export function modesView({ modes, memberNames }: HomeSnapshot): HomeModes {
  const views = modes.map((mode) => modeView(mode, memberNames[mode.createdBy ?? ''] ?? null));
  return {
    active: views.find(({ state }) => state === 'active') ?? null,
    booked: views.filter(({ state }) => state === 'scheduled'),
  };
}

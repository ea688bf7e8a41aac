import type { HomeModes, Mode } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import type { HomeSnapshot } from '../../foundation/snapshot';
import type { ModeRow } from '../../models/modes';

export function modeView(mode: ModeRow, author: string | null): Mode {
  return { ...mode, startAt: toIso(mode.startAt), endAt: toIso(mode.endAt), author };
}

export function modesView({ modes, memberNames }: HomeSnapshot): HomeModes {
  const views = modes.map((mode) => modeView(mode, memberNames[mode.createdBy ?? ''] ?? null));
  return {
    active: views.find(({ state }) => state === 'active') ?? null,
    booked: views.filter(({ state }) => state === 'scheduled'),
  };
}

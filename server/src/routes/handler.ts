import type {
  HomeAccess,
  RouteDefinition,
  RouteParams,
  RouteParsed,
  RouteResponse,
  RouteTable,
} from '@roomtide/core/contract';
import type { Request, Response } from 'express';
import type { HomeCaller, Session } from '../foundation/caller';
import type { Context } from '../foundation/context';
import type { Speaker } from '../services/voice/links';

type CallerOf<Access> = Access extends HomeAccess
  ? HomeCaller
  : Access extends 'signedIn'
    ? Session
    : Access extends 'assistant'
      ? Speaker
      : unknown;

/** A request that has passed its route's access rule and validation. */
export type Call<Route extends RouteDefinition> = CallerOf<Route['access']> & {
  params: RouteParams<Route>;
  query: RouteParsed<Route, 'query'>;
  body: RouteParsed<Route, 'body'>;
  /** The caller's network address, for throttling. */
  client: string;
  http: { request: Request; response: Response };
};

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    context: Context,
    call: Call<Table[Name]>,
  ) => RouteResponse<Table[Name]> | Promise<RouteResponse<Table[Name]>>;
};

/** Answers `{ ok: true }` once the work is done. */
export async function done(work: Promise<unknown>): Promise<{ ok: true }> {
  await work;
  return { ok: true };
}

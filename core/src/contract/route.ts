import type { z } from 'zod';
import { deviceIdSchema } from './devices';
import { idSchema } from './fields';

/** Rules that need no home. `assistant` takes a voice assistant's token instead of a session. */
export type AccountAccess = 'public' | 'signedIn' | 'assistant';

/** Rules about the home that the path's `:id` belongs to. */
export type HomeAccess = 'household' | 'owner' | 'installer' | 'ownerOrInstaller';

interface RouteShape {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set where a standard prescribes a form body instead of JSON. */
  encoding?: 'form';
  /** Set on a POST that makes nothing lasting, so that each repeat is meant to act again. */
  creates?: false;
  /** Set on what reads long history. A user has only a few of these under way at once. */
  heavy?: true;
  response: z.ZodType;
}

export type RouteDefinition = RouteShape &
  (
    | { access: AccountAccess; path: `/${string}` }
    | { access: HomeAccess; path: `/${'homes' | 'rooms' | 'schedules'}/:id${string}` }
  );

export type RouteTable = Record<string, RouteDefinition>;

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

export function isAboutHome(
  route: RouteDefinition,
): route is RouteDefinition & { access: HomeAccess } {
  return !['public', 'signedIn', 'assistant'].includes(route.access);
}

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** Sent again with the same idempotency key and body, such a route only repeats its answer. */
export function isCreate({ method, access, creates }: RouteDefinition): boolean {
  return method === 'post' && creates !== false && access !== 'public' && access !== 'assistant';
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends RouteDefinition> = Record<ParamNames<Route['path']>, string>;

type Part = 'query' | 'body';

/** A part of a request as the caller sends it. */
export type RouteInput<Route, Key extends Part> =
  Route extends Record<Key, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** A part of a request after validation has cleaned it. */
export type RouteParsed<Route, Key extends Part> =
  Route extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type RouteResponse<Route extends RouteDefinition> = z.output<Route['response']>;

/** Every path parameter is a UUID, except a device's id. */
export function paramSchema(name: string | undefined): z.ZodType<string> {
  return name === 'deviceId' ? deviceIdSchema : idSchema;
}

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

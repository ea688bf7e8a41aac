import {
  fillPath,
  IDEMPOTENCY_HEADER,
  isCreate,
  routes,
  type RouteInput,
  type RouteName,
  type RouteParams,
  type RouteResponse,
  type Routes,
} from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import { create, isAxiosError } from 'axios';
import { setSession, useSession } from '../store/session';
import { attemptKey, endAllAttempts, endAttempt } from './attempts';
import { toApiError } from './errors';

export const http = create({ timeout: 20 * SECOND, transitional: { clarifyTimeoutError: true } });

export type Body<Name extends RouteName> = RouteInput<Routes[Name], 'body'>;
export type Answer<Name extends RouteName> = RouteResponse<Routes[Name]>;

/** A part may be left out when the route has none, or when all of its fields are optional. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? unknown
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

interface Options {
  signal?: AbortSignal;
  timeout?: number;
  /** For background tasks, which run without the app and read the stored session themselves. */
  token?: string;
}

type Input<Name extends RouteName> = Options &
  Part<'params', RouteParams<Routes[Name]>> &
  Part<'query', RouteInput<Routes[Name], 'query'>> &
  Part<'body', Body<Name>>;

type AnyInput = Options & { params?: Record<string, string>; query?: unknown; body?: unknown };

/** Calls a route of the contract. Rejects with an `ApiError`. */
export function request<Name extends RouteName>(
  name: Name,
  ...input: object extends Input<Name> ? [Input<Name>?] : [Input<Name>]
): Promise<Answer<Name>>;
export async function request(name: RouteName, input: AnyInput = {}): Promise<unknown> {
  const { params, query, body, token = useSession.getState().session?.token, ...options } = input;
  const { method, path } = routes[name];
  const url = fillPath(path, params);
  try {
    const response = await http.request({
      ...options,
      method,
      url,
      params: query,
      data: body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isCreate(routes[name]) && { [IDEMPOTENCY_HEADER]: attemptKey(url, body) }),
      },
    });
    if (method === 'post') endAttempt(url);
    else if (method !== 'get') endAllAttempts();
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // A late answer to an earlier session must not end the present one.
    const isPresentSession = token !== undefined && token === useSession.getState().session?.token;
    if (error.response?.status === 401 && isPresentSession) setSession(null);
    throw toApiError(error);
  }
}

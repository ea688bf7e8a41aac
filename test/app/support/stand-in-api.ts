import type { Answer } from '@roomtide/app/src/api/client';
import {
  fieldErrors,
  IDEMPOTENCY_HEADER,
  routes,
  type ApiErrorBody,
  type RouteDefinition,
  type RouteName,
  type RouteParams,
  type RouteParsed,
  type Routes,
} from '@roomtide/core/contract';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface Call<Name extends RouteName> {
  params: RouteParams<Routes[Name]>;
  query: RouteParsed<Routes[Name], 'query'>;
  body: RouteParsed<Routes[Name], 'body'>;
  token: string | undefined;
  idempotencyKey?: unknown;
}

type Handler<Name extends RouteName> =
  Answer<Name> | ((call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>);

export type Answers = { [Name in RouteName]?: Handler<Name> };

interface Reply {
  status: number;
  data: unknown;
}

function findRoute({ method, url = '' }: InternalAxiosRequestConfig) {
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const match = new RegExp(
      `^${route.path.replace(':deviceId', '(?<deviceId>[^/]+)').replace(/:(\w+)/g, '(?<$1>[0-9a-f-]{36})')}$`,
    ).exec(url);
    if (match && route.method === method) {
      return { name: name as RouteName, route, params: { ...match.groups } };
    }
  }
  throw new Error(`The contract has no route for ${method} ${url}`);
}

/** The API in memory. It checks requests against the contract, and knows none of the rules. */
export function createStandInApi(initialAnswers: Answers) {
  const answers: Record<string, unknown> = { ...initialAnswers };
  const failures = new Map<RouteName, Reply | AxiosError>();
  const delays = new Map<RouteName, Promise<void>>();
  const log: { name: RouteName; call: unknown }[] = [];

  async function reply(config: InternalAxiosRequestConfig): Promise<Reply> {
    const { name, route, params } = findRoute(config);
    const token = config.headers.get('Authorization')?.toString().replace('Bearer ', '');
    const idempotencyKey = config.headers.get(IDEMPOTENCY_HEADER);
    const query = route.query?.safeParse(config.params ?? {});
    const body = route.body?.safeParse(JSON.parse(config.data ?? '{}'));
    const call = { params, query: query?.data, body: body?.data, token, idempotencyKey };
    log.push({ name, call });
    await delays.get(name);

    const failure = failures.get(name);
    if (failure instanceof AxiosError) throw failure;
    if (failure) return failure;
    if (route.access !== 'public' && !token) {
      return { status: 401, data: { code: 'unauthorized', message: 'Sign in first' } };
    }
    const invalid = query?.error ?? body?.error;
    if (invalid) {
      const fields = fieldErrors(invalid);
      return { status: 400, data: { code: 'invalid', message: 'Check what you entered', fields } };
    }
    const answer = answers[name];
    if (answer === undefined) {
      return { status: 404, data: { code: 'not_found', message: `No stand-in answer: ${name}` } };
    }
    return { status: 200, data: typeof answer === 'function' ? await answer(call) : answer };
  }

  const adapter: AxiosAdapter = async (config) => {
    const { status, data } = await reply(config);
    const response = { status, statusText: '', data: JSON.stringify(data), headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
    return response;
  };

  return {
    adapter,
    /** From now on the route answers with this value, or with what this function returns. */
    answer<Name extends RouteName>(name: Name, handler: Handler<Name>) {
      answers[name] = handler;
      failures.delete(name);
    },
    refuse(name: RouteName, status: number, error: ApiErrorBody) {
      failures.set(name, { status, data: error });
    },
    /** The route gives no answer, as without a network, or as after a time-out with `ETIMEDOUT`. */
    drop(name: RouteName, code = AxiosError.ERR_NETWORK) {
      failures.set(name, new AxiosError('No answer', code));
    },
    /** Undoes `refuse` and `drop`. */
    restore(name: RouteName) {
      failures.delete(name);
    },
    /** Holds the route's answers back until the returned function is called. */
    delay(name: RouteName) {
      let release = () => {};
      delays.set(name, new Promise((resolve) => (release = resolve)));
      return release;
    },
    calls: <Name extends RouteName>(name: Name) =>
      log.filter((entry) => entry.name === name).map(({ call }) => call as Call<Name>),
  };
}

export type StandInApi = ReturnType<typeof createStandInApi>;

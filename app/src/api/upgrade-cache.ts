import { routes, type RouteName } from '@roomtide/core/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** The route whose answer is stored under each key, where `*` stands for an id or a filter. */
const STORED_ANSWERS: Record<string, RouteName> = {
  'access/homes': 'listHomes',
  'access/invitations': 'listInvitations',
  'access/me': 'getMe',
  'access/unread': 'countUnread',
  'inbox first page': 'listNotifications',
  'notification settings': 'getNotificationSettings',
  '*/facts/*': 'getRoomFacts',
  '*/facts/prediction': 'getPrediction',
  '*/geofence': 'getGeofence',
  '*/home/modes': 'getModes',
  '*/household': 'getHousehold',
  '*/insights/*': 'getInsights',
  '*/rooms': 'listRooms',
  '*/schedules': 'listSchedules',
  '*/support': 'listGrants',
  '*/voice': 'getVoice',
  '*/windows/*/settings': 'getWindowSettings',
};

function routeOf(key: QueryKey): RouteName | undefined {
  const words = key.map((part) =>
    typeof part === 'string' && /^[a-z ]+$/.test(part) ? part : '*',
  );
  return STORED_ANSWERS[words.join('/')];
}

/**
 * Reads what another version of the app stored through this version's contract, whose defaults fill
 * in new fields. An answer that no longer fits is left out, to be fetched again.
 */
export function upgradeCache(stored: PersistedClient, version: string): PersistedClient {
  if (stored.buster === version) return stored;
  const queries = stored.clientState.queries.flatMap((query) => {
    const route = routeOf(query.queryKey);
    const data = route && routes[route].response.safeParse(query.state.data).data;
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...stored, buster: version, clientState: { mutations: [], queries } };
}

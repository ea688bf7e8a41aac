import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { upgradeCache } from '@roomtide/app/src/api/upgrade-cache';
import { routes } from '@roomtide/core/contract';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

/** All that release 1.0 had stored after a walk through the demo home. */
const { 'roomtide.secure.session': session, ...storage } = JSON.parse(
  String(gunzipSync(readFileSync(require.resolve('../upgrade/phone/storage.json.gz')))),
);
const { user } = JSON.parse(session);

it('keeps every stored answer of release 1.0 but its savings, which are worked out anew', () => {
  const stored = JSON.parse(storage[`roomtide.cache.${user.id}`]);
  const kept = stored.clientState.queries.filter(({ queryKey }) => queryKey[1] !== 'insights');
  const { queries } = upgradeCache(stored, 'later').clientState;
  expect(queries.map(({ queryHash }) => queryHash)).toEqual(kept.map(({ queryHash }) => queryHash));
  expect(queries).toMatchObject(kept);
});

it('opens signed in on what release 1.0 stored, before the server answers', async () => {
  await AsyncStorage.multiSet(Object.entries(storage));
  const { secureStore } = createFakeServices();
  await secureStore.set('session', session);
  const { navigate, services } = await renderApp({
    services: { secureStore: { ...secureStore, set: async () => {} } },
    now: Date.parse('2027-01-13T11:05:00Z'),
    prepare(api) {
      for (const name of Object.keys(routes)) if (name !== 'requestSocketTicket') api.delay(name);
    },
  });

  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
  expect(screen.getByText(/23\.0°/)).toBeOnTheScreen();
  await navigate('Tabs', { screen: 'Schedules' });
  expect(await screen.findByText('Night shift')).toBeOnTheScreen();
  expect(services.crashReporter.record).not.toHaveBeenCalled();
});

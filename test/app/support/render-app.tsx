import { CommonActions } from '@react-navigation/native';
import { http } from '@roomtide/app/src/api/client';
import { App } from '@roomtide/app/src/App';
import { navigationRef } from '@roomtide/app/src/navigation/navigation-ref';
import type { Services } from '@roomtide/app/src/services';
import { useConnection } from '@roomtide/app/src/store/connection';
import { usePreferences } from '@roomtide/app/src/store/preferences';
import { storeSession } from '@roomtide/app/src/store/session';
import type { AppEvent } from '@roomtide/core/contract';
import { act, render, waitFor } from '@testing-library/react-native';
import { defaultAnswers } from './default-answers';
import { createFakeServices } from './fake-services';
import { createFakeSocket } from './fake-socket';
import { NOW, TOKEN, user } from './fixtures';
import { createStandInApi, type Answers, type StandInApi } from './stand-in-api';

interface Options {
  answers?: Answers;
  /** Runs before the first request, to refuse or delay one that the app makes as it starts. */
  prepare?: (api: StandInApi) => void;
  services?: Partial<Services>;
  signedIn?: boolean;
  onboarded?: boolean;
  now?: number;
}

/** Starts the whole app against the stand-in API and the fake socket. */
export async function renderApp(options: Options = {}) {
  const { signedIn = true, onboarded = true, now = NOW } = options;
  const clockOffset = now - Date.now();
  const api = createStandInApi({ ...defaultAnswers, ...options.answers });
  const socket = createFakeSocket(() => Date.now() + clockOffset);
  const services = Object.assign(createFakeServices(), options.services);

  http.defaults.adapter = api.adapter;
  Object.assign(globalThis, { WebSocket: socket.WebSocket });
  useConnection.setState({ clockOffset });
  usePreferences.setState({ onboarded, currentHomeId: null });
  if (signedIn) await storeSession(services.secureStore, { token: TOKEN, user });
  options.prepare?.(api);

  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.current && socket.isOpen()).toBe(signedIn));

  return {
    api,
    services,
    socket,
    /** Sends events from the server. */
    emit(...events: AppEvent[]) {
      // The app refetches if news overtakes a request, and a server would answer with the news.
      for (const event of events)
        if (event.type === 'mode.changed') api.answer('getModes', event.modes);
      return act(async () => socket.emit(...events));
    },
    setOnline: (connected: boolean) => act(async () => services.setNetwork(connected)),
    /** Opens a screen by its route name; a tab is `navigate('Tabs', { screen: 'More' })`. */
    async navigate(name: string, params?: object) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
    },
  };
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { emitAppEvent } from '../app-events';
import { onForeground } from '../foreground';
import { useServices } from '../services';
import { setSession } from '../store/session';
import { applyEvent, refetch } from './apply-event';
import { setLink, useLink, WHOLE_LINK } from './link';
import { openSocket } from './socket';
import { watchAnswers } from './watch-answers';

/** Keeps the session's socket open, the cache current and `useOnline` true to both. */
export function useLiveConnection(token: string): void {
  const { apiUrl, connectivity, crashReporter, push } = useServices();
  const client = useQueryClient();

  useEffect(() => {
    push.register(token).catch(crashReporter.record);
    return () => void push.unregister().catch(crashReporter.record);
  }, [crashReporter, push, token]);

  useEffect(() => {
    const socket = openSocket(apiUrl, token, {
      onConnected() {
        setLink({ socket: true });
        refetch(client);
      },
      onEvent(event) {
        // What shows as "Last updated" stands still. Everything is fetched once the network is back.
        if (!useLink.getState().network) return;
        applyEvent(client, event);
        emitAppEvent(event);
      },
      onLost: () => setLink({ socket: false }),
      onUnauthorized: () => setSession(null),
    });

    const stopWatchingNetwork = connectivity.subscribe((network) => {
      if (network && !useLink.getState().network) socket.restart();
      setLink({ network });
    });

    const stopWatchingAnswers = watchAnswers((answers) => {
      setLink({ answers });
      refetch(client);
    });

    // A suspended app's socket dies without a close event.
    const stopWatchingForeground = onForeground(socket.restart);

    return () => {
      stopWatchingForeground();
      stopWatchingAnswers();
      stopWatchingNetwork();
      socket.close();
      setLink(WHOLE_LINK);
    };
  }, [apiUrl, client, connectivity, token]);
}

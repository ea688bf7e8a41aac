import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { emitAppEvent } from '../app-events';
import { onForeground } from '../foreground';
import { useServices } from '../services';
import { setSession } from '../store/session';
import { applyEvent, refetch } from './apply-event';
import { openSocket } from './socket';

/** Keeps the session's socket open, the cache current and `useOnline` true to both. */
export function useLiveConnection(token: string): void {
  const { apiUrl, connectivity, crashReporter, push } = useServices();
  const client = useQueryClient();

  useEffect(() => {
    push.register(token).catch(crashReporter.record);
    return () => void push.unregister().catch(crashReporter.record);
  }, [crashReporter, push, token]);

  useEffect(() => {
    const link = { network: true, server: true };
    function setLink(change: Partial<typeof link>): void {
      Object.assign(link, change);
      onlineManager.setOnline(link.network && link.server);
    }

    const socket = openSocket(apiUrl, token, {
      onConnected() {
        setLink({ server: true });
        refetch(client);
      },
      onEvent(event) {
        // What shows as "Last updated" stands still. Everything is fetched once the network is back.
        if (!link.network) return;
        applyEvent(client, event);
        emitAppEvent(event);
      },
      onLost: () => setLink({ server: false }),
      onUnauthorized: () => setSession(null),
    });

    const stopWatchingNetwork = connectivity.subscribe((network) => {
      if (network && !link.network) socket.restart();
      setLink({ network });
    });

    // A suspended app's socket dies without a close event.
    const stopWatchingForeground = onForeground(socket.restart);

    return () => {
      stopWatchingForeground();
      stopWatchingNetwork();
      socket.close();
      onlineManager.setOnline(true);
    };
  }, [apiUrl, client, connectivity, token]);
}

import { useEffect, useState } from 'react';
import { http } from '../api/client';
import { startSendingSignOuts } from '../api/sign-outs';
import { clearStoredCache } from '../api/stored-cache';
import { untilForeground } from '../foreground';
import { stopPresenceReports } from '../presence/reporter';
import type { Services } from '../services';
import { useConnection } from '../store/connection';
import { forgetInstallerSecrets } from '../store/installer-secrets';
import { usePreferences } from '../store/preferences';
import { readStoredSession, setSession, storeSession, useSession } from '../store/session';

/** Reads what the phone remembers, and keeps it in step with the session. True once read. */
export function useStartUp(services: Services): boolean {
  const { apiUrl, connectivity, crashReporter, geofencing, secureStore } = services;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    http.defaults.baseURL = apiUrl;
    Promise.all([
      readStoredSession(secureStore)
        // iOS may start the app in the background of a restarted phone, whose keychain is still shut.
        .catch(() => untilForeground().then(() => readStoredSession(secureStore)))
        .then(setSession),
      usePreferences.persist.rehydrate(),
      useConnection.persist.rehydrate(),
    ])
      .catch(crashReporter.record)
      .finally(() => setReady(true));
  }, [apiUrl, crashReporter, secureStore]);

  useEffect(() => {
    if (!ready) return;
    return useSession.subscribe(({ session }, { session: before }) => {
      storeSession(secureStore, session).catch(crashReporter.record);
      if (!before || session) return;
      clearStoredCache(before.user.id).catch(crashReporter.record);
      stopPresenceReports(geofencing).catch(crashReporter.record);
      forgetInstallerSecrets(secureStore).catch(crashReporter.record);
    });
  }, [crashReporter, geofencing, ready, secureStore]);

  useEffect(() => {
    if (!ready) return;
    return startSendingSignOuts({ connectivity, crashReporter, secureStore });
  }, [connectivity, crashReporter, ready, secureStore]);

  return ready;
}

import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from './cache';
import { openStoredCache } from './stored-cache';

interface Props {
  userId: string | undefined;
  children: ReactNode;
}

/** One user's server state. Key it by the user, so that the next one starts with none of it. */
export function CacheProvider({ userId, children }: Props): ReactElement {
  const [client] = useState(createQueryClient);
  const [stored] = useState(() => (userId ? openStoredCache(userId) : null));

  useEffect(() => {
    stored?.setSaving(true);
    return () => stored?.setSaving(false);
  }, [stored]);

  if (!stored) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={stored.options}
      onSuccess={() => void client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

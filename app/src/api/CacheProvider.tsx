import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient, persistenceFor } from './cache';

interface Props {
  userId: string | undefined;
  children: ReactNode;
}

/** One user's server state. Key it by the user, so that the next one starts with none of it. */
export function CacheProvider({ userId, children }: Props): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => (userId ? persistenceFor(userId) : null));

  if (!persistence) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistence}
      onSuccess={() => void client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

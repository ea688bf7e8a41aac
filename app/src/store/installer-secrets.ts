import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useServices } from '../services';
import type { SecureStore } from '../services/secure-store';

const STORE_KEY = 'installer';
const QUERY_KEY = ['secureStore', STORE_KEY];

const secretsSchema = z.object({
  /** The home that this phone has unlocked, so that a restart does not ask for the PIN again. */
  unlockedHomeId: z.string().nullable().default(null),
  /** The support codes created on this phone. The server keeps only their hashes. */
  codes: z.array(z.object({ id: z.string(), code: z.string(), expiresAt: z.string() })).default([]),
});
type InstallerSecrets = z.infer<typeof secretsSchema>;

async function readSecrets(secureStore: SecureStore): Promise<InstallerSecrets> {
  return secretsSchema.parse(JSON.parse((await secureStore.get(STORE_KEY)) ?? '{}'));
}

export function forgetInstallerSecrets(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(STORE_KEY);
}

export function useInstallerSecrets(): InstallerSecrets | undefined {
  const { secureStore } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readSecrets(secureStore),
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}

type Update = (secrets: InstallerSecrets) => Partial<InstallerSecrets>;

export function useKeepInstallerSecrets(): (update: Update) => Promise<void> {
  const { secureStore } = useServices();
  const client = useQueryClient();
  return async (update) => {
    const before = await readSecrets(secureStore);
    await secureStore.set(STORE_KEY, JSON.stringify({ ...before, ...update(before) }));
    await client.invalidateQueries({ queryKey: QUERY_KEY });
  };
}

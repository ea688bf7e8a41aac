import { storeSession } from '@roomtide/app/src/store/session';
import { locationSchema, routes } from '@roomtide/core/contract';
import { browserSecureStore } from '@roomtide/web/src/secure-store';
import { z } from 'zod';
import { createStore } from 'zustand';

const phoneSchema = z.object({
  position: locationSchema,
  /** What the user answers when the system asks. */
  locationPermission: z.enum(['granted', 'foregroundOnly', 'denied']),
  /** Android's switch of that name. */
  locationAccuracy: z.boolean(),
  online: z.boolean(),
});

const steeringSchema = phoneSchema.partial().extend({
  type: z.literal('roomtide.phone'),
  /** Signs the app in, in place of whoever is. */
  session: routes.verifyCode.response.optional(),
});

/** The phone that the browser pretends to be. */
export const phoneState = createStore<z.infer<typeof phoneSchema>>(() => ({
  position: { lat: 52.52, lon: 13.405 },
  locationPermission: 'granted',
  locationAccuracy: true,
  // Not `navigator.onLine`, which is false on a computer that has only loopback.
  online: true,
}));

window.addEventListener('online', () => phoneState.setState({ online: true }));
window.addEventListener('offline', () => phoneState.setState({ online: false }));

// Sent by the workbench around the app's frame, or by a test, whose page is its own parent.
window.addEventListener('message', ({ data, source }) => {
  const steering = steeringSchema.safeParse(data);
  if (source !== window.parent || !steering.success) return;
  const { type, session, ...change } = steering.data;
  phoneState.setState(change);
  if (session) void storeSession(browserSecureStore, session).then(() => window.location.reload());
});

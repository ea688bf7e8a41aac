import { locationSchema } from '@roomtide/core/contract';
import { z } from 'zod';
import { createStore } from 'zustand';

const phoneSchema = z.object({
  position: locationSchema,
  /** What the user answers when the system asks. */
  locationPermission: z.enum(['granted', 'foregroundOnly', 'denied']),
  online: z.boolean(),
});

const steeringSchema = phoneSchema.partial().extend({ type: z.literal('roomtide.phone') });

/** The phone that the browser pretends to be. */
export const phoneState = createStore<z.infer<typeof phoneSchema>>(() => ({
  position: { lat: 52.52, lon: 13.405 },
  locationPermission: 'granted',
  // Not `navigator.onLine`, which is false on a computer that has only loopback.
  online: true,
}));

window.addEventListener('online', () => phoneState.setState({ online: true }));
window.addEventListener('offline', () => phoneState.setState({ online: false }));

// Sent by the workbench around the app's frame, or by a test, whose page is its own parent.
window.addEventListener('message', ({ data, source }) => {
  const steering = steeringSchema.safeParse(data);
  if (source !== window.parent || !steering.success) return;
  const { type, ...change } = steering.data;
  phoneState.setState(change);
});

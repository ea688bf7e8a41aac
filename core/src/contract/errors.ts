import { z } from 'zod';

export type ErrorCode =
  | 'access_ended'
  | 'already_claimed'
  | 'already_member'
  | 'code_expired'
  | 'contact_open'
  | 'device_in_use'
  | 'device_unfit'
  | 'geofence_off'
  | 'holiday_overlap'
  | 'holiday_running'
  | 'homes_changed'
  | 'installer_idle'
  | 'installer_only'
  | 'invalid'
  | 'limit'
  | 'mail_unavailable'
  | 'malformed'
  | 'no_home'
  | 'no_location'
  | 'no_network'
  | 'not_confirmed'
  | 'not_found'
  | 'not_linked'
  | 'owner_only'
  | 'owns_home'
  | 'pin_locked'
  | 'reading_unlikely'
  | 'room_in_use'
  | 'room_off'
  | 'schedule_changed'
  | 'schedule_in_use'
  | 'serial_not_found'
  | 'server_error'
  | 'signed_out'
  | 'station_offline'
  | 'station_outdated'
  | 'suggestion_changed'
  | 'superseded'
  | 'ticket_expired'
  | 'too_busy'
  | 'too_large'
  | 'too_many_schedules'
  | 'too_many_tries'
  | 'unavailable'
  | 'voice_not_set_up'
  | 'weather_unavailable'
  | 'wrong_code'
  | 'wrong_pin';

export const apiErrorSchema = z.object({
  /** An `ErrorCode`, or one that a later server adds. `message` is for people. */
  code: z.string(),
  message: z.string(),
  /** One message per refused field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const NOT_CONFIRMED_MESSAGE = 'Not confirmed by the system';
export const ACCESS_ENDED_MESSAGE = 'Access ended';

export function fieldErrors(error: z.ZodError): Record<string, string> {
  const firstPerField = new Map<string, string>();
  for (const { path, message } of error.issues) {
    const field = path.join('.') || 'body';
    if (!firstPerField.has(field)) firstPerField.set(field, message);
  }
  return Object.fromEntries([...firstPerField].slice(0, 20));
}

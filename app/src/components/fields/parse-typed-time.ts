const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))?\s*(am|pm|h)?$/;

/** Reads "7", "730", "7.30", "07:30" or "7:30 pm" as "HH:mm", up to "24:00". Otherwise null. */
export function parseTypedTime(text: string): string | null {
  const match = TYPED_TIME.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, typedHours, minutes = '00', suffix] = match;
  let hours = Number(typedHours);
  if (suffix === 'am' || suffix === 'pm') {
    if (hours < 1 || hours > 12) return null;
    hours = (hours % 12) + (suffix === 'pm' ? 12 : 0);
  }
  const time = `${String(hours).padStart(2, '0')}:${minutes}`;
  return time <= '24:00' ? time : null;
}

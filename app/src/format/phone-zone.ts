export function phoneZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

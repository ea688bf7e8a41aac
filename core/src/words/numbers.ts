const MISSING = '–';

/** With a real minus sign, and never "−0". */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const [whole = '', fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  return `${sign}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${fraction ? `.${fraction}` : ''}`;
}

/** "21.0°", or a dash for a missing reading. */
export function formatTemp(celsius: number | null, decimals = 1): string {
  return celsius === null ? MISSING : `${formatNumber(celsius, decimals)}°`;
}

/** "16°" or "16.5°", for sentences and axes. */
export function formatTempShort(celsius: number): string {
  return formatTemp(celsius).replace('.0°', '°');
}

/** "21.0°", or "Off". */
export function formatTarget(celsius: number | null): string {
  return celsius === null ? 'Off' : formatTemp(celsius);
}

/** 46.2 is "46%". */
export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING : `${formatNumber(percent)}%`;
}

/** "+4%", "−8%" or "0%". */
export function formatPercentChange(percent: number): string {
  return `${percent >= 0.5 ? '+' : ''}${formatPercent(percent)}`;
}

/** "45 min", "3 h 10 min", "2 days" or "2 days 6 h". */
export function formatDuration(minutes: number): string {
  const total = Math.round(minutes);
  const hours = Math.floor(total / 60);
  const pair = (large: string, small: number, unit: string): string =>
    small === 0 ? large : `${large} ${small} ${unit}`;
  if (hours < 1) return `${total} min`;
  if (hours < 48) return pair(`${hours} h`, total % 60, 'min');
  return pair(`${Math.floor(hours / 24)} days`, hours % 24, 'h');
}

/** A running time to compare with others: "25 min", "4.5 h" or "1,204 h". */
export function formatHours(minutes: number): string {
  if (Math.round(minutes) < 60) return `${Math.round(minutes)} min`;
  return `${formatNumber(minutes / 60, minutes < 600 ? 1 : 0).replace(/\.0$/, '')} h`;
}

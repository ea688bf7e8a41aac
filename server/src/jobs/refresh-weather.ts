import type { Context } from '../context';

/** Fetches the forecasts that are due, outside any home's transaction. */
export async function refreshWeather(_context: Context, _stopping: AbortSignal): Promise<void> {}

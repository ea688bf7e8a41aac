import type { Notification, SystemMode } from '@roomtide/core/contract';
import type { Episode, WindowAlert } from '@roomtide/core/window';

type Notice = Pick<Notification, 'type' | 'title' | 'body'>;

function whatWasSeen({ cause, seen }: Episode): string {
  if (cause === 'contact' || !seen) return 'The window’s sensor noticed it.';
  const degrees = (Math.abs(seen.change) / 100).toFixed(1);
  return `The room ${seen.change < 0 ? 'fell' : 'rose'} ${degrees}° in ${seen.minutes} min.`;
}

export function windowNotice(
  alert: WindowAlert,
  room: string,
  episode: Episode,
  systemMode: SystemMode,
): Notice {
  const state = { open: 'open', stillOpen: 'still open', suspected: 'may be open' }[alert];
  const system = systemMode === 'heating' ? 'Heating' : 'Cooling';
  const effect = episode.pausedAt === null ? 'was left on' : 'was paused';
  return {
    type: 'windowOpen',
    title: `Window ${state} in ${room}`,
    body: `${whatWasSeen(episode)} ${system} ${effect}.`,
  };
}

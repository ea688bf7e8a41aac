import { LIMITS, NOT_CONFIRMED_MESSAGE, type Room } from '@roomtide/core/contract';
import { clamp } from '@roomtide/core/rounding';
import { HOUR } from '@roomtide/core/time';
import { notifyManager } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { useRoomCommand, type RoomCommand } from '../../api/rooms';
import { toast } from '../../components';
import { useServices } from '../../services';
import { useNow } from '../../store/useNow';

/** Several taps on − or + become one command. */
const SETTLE_MS = 500;

export interface TargetControl {
  /** What was asked for and is not confirmed yet. */
  pending: RoomCommand | null;
  /** How long a change lasts. Null is until the next schedule change. */
  holdHours: number | null;
  setTarget: (temp: number) => void;
  setHoldHours: (hours: number | null) => void;
  send: (command: RoomCommand) => void;
}

function hoursLeft({ hold }: Room, now: number): number | null {
  if (!hold || hold.kind === 'nextSchedule') return null;
  const hours = Math.round((Date.parse(hold.until) - now) / HOUR);
  return clamp(hours, 1, LIMITS.maxHoldHours);
}

export function askedTarget(pending: RoomCommand | null): number | undefined {
  return pending?.route === 'setTarget' ? pending.body.targetTemp : undefined;
}

function showFailure(error: Error, { name }: Room): void {
  if (!hasErrorCode(error, 'not_confirmed')) return toast.failure(error);
  const check =
    error.status === null ? 'your connection' : 'that the base station is plugged in and online';
  toast.show({
    tone: 'danger',
    icon: CircleAlert,
    title: NOT_CONFIRMED_MESSAGE,
    message: `Your change to ${name} got no answer. Check ${check}, then try again.`,
  });
}

export function useTargetControl(room: Room): TargetControl {
  const { haptics } = useServices();
  const { mutateAsync } = useRoomCommand(room);
  const now = useNow();
  const [pending, setPending] = useState<RoomCommand | null>(null);
  const [preferredHours, setPreferredHours] = useState<number | null>(null);
  const latest = useRef<{ drop: () => void; flush: () => void }>(null);

  // A phone that is locked straight after a tap runs no more timers.
  useEffect(() => {
    const flush = (): void => latest.current?.flush();
    const appState = AppState.addEventListener('change', flush);
    return () => {
      appState.remove();
      flush();
    };
  }, []);

  function send(command: RoomCommand): void {
    let waiting = true;
    const timer = setTimeout(flush, command.route === 'setTarget' ? SETTLE_MS : 0);
    const entry = { drop, flush };

    function drop(): void {
      waiting = false;
      clearTimeout(timer);
    }
    function flush(): void {
      // Queued behind the cache's own update, so that the old target never flashes up.
      const finishInTurn = notifyManager.batchCalls(finish);
      if (waiting) mutateAsync(command).then(() => finishInTurn(), finishInTurn);
      drop();
    }
    function finish(error?: Error): void {
      // A newer command has taken over the dial, and its outcome is the one that counts.
      if (latest.current !== entry) return;
      setPending(null);
      if (error) showFailure(error, room);
      else haptics.success();
    }

    latest.current?.drop();
    latest.current = entry;
    setPending(command);
  }

  const settledHours = room.hold ? hoursLeft(room, now) : preferredHours;
  const holdHours = pending?.route === 'setTarget' ? pending.body.holdHours : settledHours;
  // A hold's end moves only when its hours are changed.
  const keepEnd = pending
    ? pending.route === 'setTarget' && pending.body.keepEnd
    : room.hold
      ? true
      : undefined;

  return {
    pending,
    holdHours,
    send,
    setTarget: (targetTemp) =>
      send({ route: 'setTarget', body: { targetTemp, holdHours, keepEnd } }),
    setHoldHours(hours) {
      setPreferredHours(hours);
      const targetTemp = askedTarget(pending) ?? room.hold?.temp;
      if (targetTemp === undefined || hours === holdHours) return;
      send({ route: 'setTarget', body: { targetTemp, holdHours: hours } });
    },
  };
}

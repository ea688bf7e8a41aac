import { toast } from '../../components';

/**
 * Toasts how a change went, and resolves to whether it worked. Unlike the callbacks of `mutate`,
 * this also runs when the change has unmounted the control that asked for it.
 */
export function showOutcome(change: Promise<unknown>, success?: string): Promise<boolean> {
  return change.then(
    () => {
      if (success) toast.success(success);
      return true;
    },
    ({ message }: Error) => {
      toast.error(message);
      return false;
    },
  );
}

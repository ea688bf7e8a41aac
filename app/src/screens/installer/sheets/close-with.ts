import { toast } from '../../../components';

/** Options for a sheet's `mutate`: once saved, close the sheet and say what happened. */
export function closeWith(result: string, onClose: () => void): { onSuccess: () => void } {
  return {
    onSuccess() {
      onClose();
      toast.success(result);
    },
  };
}

import { useUndoSuggestion } from '../../../api/insights';
import { toast } from '../../../components';

/** Reports its outcome even when the caller has left the screen, as it has under a toast's Undo. */
export function useUndo(homeId: string): { undo: (appliedId: string) => void; undoing: boolean } {
  const { mutateAsync, isPending } = useUndoSuggestion(homeId);
  return {
    undo: (appliedId) => void toast.outcome(mutateAsync(appliedId), 'Change undone'),
    undoing: isPending,
  };
}

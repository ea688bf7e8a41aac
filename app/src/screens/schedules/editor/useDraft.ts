import type { ScheduleDraft } from '@roomtide/core/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

type Edits = Partial<ScheduleDraft>;

interface Step {
  edits: Edits;
  /** The revision that the edits were made on. */
  revision: number | undefined;
  /** Keystrokes in one field undo together. */
  typingIn?: keyof ScheduleDraft;
}

export interface DraftHistory {
  draft: ScheduleDraft;
  changed: boolean;
  /** The schedule was saved elsewhere since these edits began. */
  outdated: boolean;
  canUndo: boolean;
  edit: (edits: Edits, typingIn?: keyof ScheduleDraft) => void;
  undo: () => void;
  /** Accepts the newer version under the edits. */
  keepEdits: () => void;
  dropEdits: () => void;
}

/** Returns `draft` itself where the edits change nothing. */
function apply(draft: ScheduleDraft, edits: Edits = {}): ScheduleDraft {
  const applied = { ...draft, ...edits };
  return replaceEqualDeep(draft, applied) === draft ? draft : applied;
}

/** Lays edits over the latest saved version, so that parts left alone follow others' changes. */
export function useDraft(base: ScheduleDraft, revision: number | undefined): DraftHistory {
  const [steps, setSteps] = useState<Step[]>([]);
  const last = steps.at(-1);
  const draft = useMemo(() => apply(base, last?.edits), [base, last]);
  const present = last && draft !== base ? last : { edits: {}, revision };

  return {
    draft,
    changed: draft !== base,
    outdated: revision !== undefined && present.revision !== revision,
    canUndo: steps.length > 0,
    edit(edits, typingIn) {
      if (apply(draft, edits) === draft) return;
      const before = typingIn && typingIn === last?.typingIn ? steps.slice(0, -1) : steps;
      setSteps([...before, { ...present, edits: { ...present.edits, ...edits }, typingIn }]);
    },
    undo: () => setSteps(steps.slice(0, -1)),
    keepEdits: () => setSteps(steps.map((step) => ({ ...step, revision }))),
    dropEdits: () => setSteps([...steps, { edits: {}, revision }]),
  };
}

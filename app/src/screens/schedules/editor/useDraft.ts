import { wholeBlocks, type ScheduleDraft } from '@roomtide/core/contract';
import { mergeEdits, sortBlocks } from '@roomtide/core/schedule';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

type Edits = Partial<ScheduleDraft>;

interface Step {
  /** The saved version, and what the edits so far made of it. */
  before: ScheduleDraft;
  after: ScheduleDraft;
  /** The revision that the edits were made on. */
  revision: number | undefined;
  /** Keystrokes in one field undo together. */
  typingIn?: keyof ScheduleDraft;
}

export interface DraftHistory {
  /** With whole blocks. */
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

/** Lays edits over the latest saved version, so that parts left alone follow others' changes. */
export function useDraft(saved: ScheduleDraft, revision: number | undefined): DraftHistory {
  const [steps, setSteps] = useState<Step[]>([]);
  const last = steps.at(-1);
  const base = useMemo(
    () => ({ ...saved, blocks: sortBlocks(wholeBlocks(saved.blocks)) }),
    [saved],
  );
  // This is `base` itself where the edits change nothing.
  const draft = useMemo(
    () => (last ? replaceEqualDeep(base, mergeEdits(base, last)) : base),
    [base, last],
  );
  const editedRevision = last && draft !== base ? last.revision : revision;

  return {
    draft,
    changed: draft !== base,
    outdated: revision !== undefined && editedRevision !== revision,
    canUndo: steps.length > 0,
    edit(edits, typingIn) {
      const after = replaceEqualDeep(draft, { ...draft, ...edits });
      if (after === draft) return;
      const earlier = typingIn && typingIn === last?.typingIn ? steps.slice(0, -1) : steps;
      setSteps([...earlier, { before: base, after, revision: editedRevision, typingIn }]);
    },
    undo: () => setSteps(steps.slice(0, -1)),
    keepEdits: () => setSteps(steps.map((step) => ({ ...step, revision }))),
    dropEdits: () => setSteps([...steps, { before: base, after: base, revision }]),
  };
}

import {useEffect, useRef} from 'react';
import {z} from 'zod';
import {useDraft} from '../../../store/hooks';
import {
  capturedSignatureSchema,
  type CapturedSignature,
} from '../../attachments/capturedSignature';

const finishDraftSchema = z.object({
  resolution: z.string(),
  signature: capturedSignatureSchema.nullable(),
  contractSignature: capturedSignatureSchema.nullable(),
});
export type FinishDraft = z.output<typeof finishDraftSchema>;

const EMPTY_DRAFT: FinishDraft = {
  resolution: '',
  signature: null,
  contractSignature: null,
};

export function listSignatures({
  signature,
  contractSignature,
}: FinishDraft): CapturedSignature[] {
  return [signature, contractSignature].filter(captured => captured !== null);
}

/** What has been entered to finish a ticket. It survives a restart and owns its signature files. */
export function useFinishDraft(ticketId: string) {
  const {
    draft = EMPTY_DRAFT,
    isLoading,
    saveDraft,
    clearDraft,
  } = useDraft(`finish/${ticketId}`, finishDraftSchema);
  // `updateDraft` may run after a long wait, such as for a location fix, during which the draft changed.
  const latestDraft = useRef(draft);

  useEffect(() => {
    latestDraft.current = draft;
  }, [draft]);

  function updateDraft(
    getChanges: (current: FinishDraft) => Partial<FinishDraft>,
  ) {
    const nextDraft = {
      ...latestDraft.current,
      ...getChanges(latestDraft.current),
    };
    const fileNames = listSignatures(nextDraft).map(({fileName}) => fileName);
    const isEmpty = nextDraft.resolution === '' && fileNames.length === 0;
    return isEmpty ? clearDraft() : saveDraft(nextDraft, fileNames);
  }

  return {
    draft,
    hasDraft: draft !== EMPTY_DRAFT,
    isLoading,
    updateDraft,
    clearDraft,
  };
}

export type FinishDraftState = ReturnType<typeof useFinishDraft>;

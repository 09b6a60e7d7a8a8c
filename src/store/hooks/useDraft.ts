import {useCallback, useEffect, useState} from 'react';
import type {z} from 'zod';
import {useWorkspace} from './engineHooks';

interface DraftState<Value> {
  key?: string;
  draft?: Value;
  error?: unknown;
}

/**
 * A durable draft of the signed-in operator, shared by every caller with the
 * same `key`. `draft` changes at once; the outcome of a save says whether it
 * reached the disk. `schema` must keep its identity.
 */
export function useDraft<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
) {
  type Draft = z.output<Schema>;
  const {drafts} = useWorkspace();
  const [state, setState] = useState<DraftState<Draft>>({});

  useEffect(() => {
    // A value saved while the stored one was loading is the newer of the two.
    drafts.get(key, schema).then(
      draft => setState(saved => (saved.key === key ? saved : {key, draft})),
      error => setState({key, error}),
    );
    return drafts.subscribe((changedKey, value) => {
      if (changedKey === key) {
        setState({key, draft: value as Draft | undefined});
      }
    });
  }, [drafts, key, schema]);

  const saveDraft = useCallback(
    (value: Draft, fileNames?: string[]) => drafts.save(key, value, fileNames),
    [drafts, key],
  );
  const clearDraft = useCallback(() => drafts.clear(key), [drafts, key]);

  if (state.error) {
    throw state.error;
  }
  const isLoading = state.key !== key;
  const draft = isLoading ? undefined : state.draft;
  return {draft, isLoading, saveDraft, clearDraft};
}

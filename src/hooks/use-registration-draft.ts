import type { RegistrationForm } from '@domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormGetValues, UseFormSubscribe } from 'react-hook-form';

import type { OpenedRegistration } from '@/services/open-registration';

import { usePhone } from './use-phone';

interface RegistrationDraft {
  state: 'none' | 'kept' | 'not_kept';
  /** Stores the form even if it is untouched, for when the system may kill the app. */
  keep: () => void;
  /** After a save or a discard, nothing may bring the draft back. */
  stop: () => void;
}

/** Keeps the form in storage as it is filled in. */
export function useRegistrationDraft(
  { recordId, shopId, basis, untouched, values: opening }: OpenedRegistration,
  {
    subscribe,
    getValues,
  }: { subscribe: UseFormSubscribe<RegistrationForm>; getValues: UseFormGetValues<RegistrationForm> },
): RegistrationDraft {
  const { drafts } = usePhone();
  const [state, setState] = useState<RegistrationDraft['state']>(drafts.get(recordId) ? 'kept' : 'none');
  const stopped = useRef(false);

  const keep = useCallback(() => {
    if (stopped.current) return;
    const values = getValues();
    const kept = drafts.save({ kind: 'sensor', recordId, shopId, basis, values, photos: values.photos });
    setState(kept ? 'kept' : 'not_kept');
  }, [drafts, getValues, recordId, shopId, basis]);

  useEffect(() => {
    // A form can open already filled in, by a scan made on another sensor's form.
    if (opening !== untouched) keep();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (JSON.stringify(values) !== JSON.stringify(untouched)) return keep();
        if (!stopped.current) drafts.discard(recordId);
        setState('none');
      },
    });
  }, [subscribe, keep, drafts, recordId, opening, untouched]);

  // A draft stored only for the system picker is not unfinished work.
  useEffect(
    () => () => {
      if (JSON.stringify(drafts.get(recordId)?.values) === JSON.stringify(untouched)) drafts.discard(recordId);
    },
    [drafts, recordId, untouched],
  );

  const stop = useCallback(() => {
    stopped.current = true;
  }, []);

  return { state, keep, stop };
}

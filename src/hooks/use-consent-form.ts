import { readSignerName, readSignerPhone, textField } from '@domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { type ConsentValues, evidenceOf, type OpenedConsent } from '@/services/open-consent';

import { usePhone } from './use-phone';

// Only what is typed can be wrong. What is merely missing makes the consent incomplete, and still saves.
const resolver = zodResolver(
  z.looseObject({ signerName: textField(readSignerName), signerPhone: textField(readSignerPhone) }),
) as unknown as Resolver<ConsentValues>;

interface ConsentForm {
  form: UseFormReturn<ConsentValues>;
  hasDraft: boolean;
  /** The last write, of the draft or the consent, found no room. */
  storageFull: boolean;
  /** False when nothing was saved. */
  save(values: ConsentValues, replacesId: string | null): boolean;
  discard(): void;
}

/** The consent form, stored as a draft on every change until it is saved or discarded. */
export function useConsentForm(shopId: string, opened: OpenedConsent): ConsentForm {
  const { drafts, photos, work } = usePhone();
  const form = useForm<ConsentValues>({ defaultValues: opened.values, resolver, mode: 'onTouched' });
  const [hasDraft, setHasDraft] = useState(opened.isDraft);
  const [storageFull, setStorageFull] = useState(false);
  const ended = useRef(false);
  const { id } = opened;

  useEffect(() => {
    let held = evidenceOf(form.getValues());
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const before = held;
        held = evidenceOf(values);
        if (ended.current) return;
        const stored = drafts.save({ kind: 'consent', recordId: id, shopId, basis: null, values, photos: held });
        setStorageFull(!stored);
        if (stored) setHasDraft(true);
        // The store cannot release a file that a failed write never told it of.
        before.filter((old) => !held.some((photo) => photo.id === old.id)).forEach(photos.release);
      },
    });
    return () => {
      unsubscribe();
      held.forEach(photos.release);
    };
  }, [drafts, form, id, photos, shopId]);

  const discard = (): void => {
    ended.current = true;
    drafts.discard(id);
  };

  const save = ({ notice: _notice, ...entered }: ConsentValues, replacesId: string | null): boolean => {
    if (ended.current) return false;
    const { ok } = work.saveConsent({ ...entered, id, shopId, replacesId });
    setStorageFull(!ok);
    // The consent may have been saved under a new id, which leaves this draft.
    if (ok) discard();
    return ok;
  };

  return { form, hasDraft, storageFull, save, discard };
}

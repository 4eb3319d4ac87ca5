import type { PhotoRef } from '@domain';

import type { EditBasis } from '@/stores/records/types';

export interface Draft {
  kind: 'sensor' | 'consent';
  recordId: string;
  shopId: string;
  basis: EditBasis | null;
  /** The form's JSON. */
  values: unknown;
  /** Every picture that the form holds: these files are kept. */
  photos: PhotoRef[];
}

/** The signed-in user's unfinished forms. */
export interface Drafts {
  /** False when storage is full. */
  save(draft: Draft): boolean;
  get(recordId: string): Draft | undefined;
  /** The one changed last. */
  forShop(shopId: string, kind: Draft['kind']): Draft | undefined;
  /** Last changed first. */
  list(): Draft[];
  discard(recordId: string): void;
}

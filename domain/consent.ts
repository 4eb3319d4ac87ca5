import { accept, type Reading, refuse } from './reading';
import { type NameReason, plainText, readOptionalName } from './text';

export const CONSENT_METHODS = ['signature', 'paper'] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

export const MIN_SIGNATURE_POINTS = 20;
export const SIGNER_NAME_MAX_LENGTH = 60;

export const readSignerName = (text: string): Reading<string, NameReason> =>
  readOptionalName(text, SIGNER_NAME_MAX_LENGTH);

/** A domestic mobile number as digits, or the empty string: the phone is optional. */
export function readSignerPhone(text: string): Reading<string, 'not_mobile'> {
  const plain = plainText(text);
  const digits = plain.replace(/[ ().-]/g, '').replace(/^\+820?/, '0');
  return plain === '' || /^01\d{8,9}$/.test(digits) ? accept(digits) : refuse('not_mobile');
}

export interface ConsentFacts {
  privacyAgreed: boolean;
  installAgreed: boolean;
  signerName: string;
  method: ConsentMethod;
  signaturePoints: number | null;
  paperPhoto: object | null;
}

type ConsentPart = 'privacy' | 'installation' | 'signer_name' | 'signature' | 'paper_photo';

/** What a consent lacks to count as complete. Only the chosen method's evidence counts. */
export function missingConsentParts(consent: ConsentFacts): ConsentPart[] {
  const signer = readSignerName(consent.signerName);
  const missing: ConsentPart[] = [];
  if (!consent.privacyAgreed) missing.push('privacy');
  if (!consent.installAgreed) missing.push('installation');
  if (!signer.ok || signer.value === '') missing.push('signer_name');
  if (consent.method === 'signature' && (consent.signaturePoints ?? 0) < MIN_SIGNATURE_POINTS)
    missing.push('signature');
  if (consent.method === 'paper' && consent.paperPhoto === null) missing.push('paper_photo');
  return missing;
}

export const isConsentComplete = (consent: ConsentFacts): boolean => missingConsentParts(consent).length === 0;

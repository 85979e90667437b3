import type { RecordKind } from '@/types/api';

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  referral: 'Referral',
  thankYouNote: 'Thank-you',
  oneToOne: '1-to-1',
  induction: 'Induction',
};

/** The word between the names of a record's author and its counterpart. */
export const RECORD_KIND_CONNECTORS: Record<RecordKind, string> = {
  referral: 'to',
  thankYouNote: 'thanked',
  oneToOne: 'with',
  induction: 'inducted',
};

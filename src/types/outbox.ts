export type OutboxKind =
  | 'createReferral'
  | 'updateReferralStatus'
  | 'createThankYouNote'
  | 'createOneToOne'
  | 'createInduction'
  | 'writeTestimonial'
  | 'markAttendance';

/** A write that works offline. It is stored on the phone, so a change to this shape needs a migration. */
export interface OutboxWrite<Kind extends OutboxKind = OutboxKind, Body = unknown, Preview = unknown> {
  /** For a create, the new record's id. Saving a write whose id is in the outbox replaces that entry. */
  id: string;
  kind: Kind;
  method: 'post' | 'put' | 'patch';
  path: string;
  body: Body;
  /** What a list needs, beyond the body, to draw the entry before the server has it. */
  preview: Preview;
  /** The entry's name on screen, such as "Referral to Priya Nair". */
  title: string;
  /** The write is not sent while the entry with this id is unsent. */
  dependsOnId?: string;
}

export type OutboxEntry<Write extends OutboxWrite = OutboxWrite> = Write & {
  /**
   * A `sent` entry stays until the lists have been fetched again. If its row vanished when the signal dropped in
   * between, the member would log it a second time.
   */
  status: 'pending' | 'failed' | 'sent';
  savedAt: string;
  failure?: { message: string };
};

/** A record in a list. `outboxEntry` is set while the record, or a change to it, is in the outbox. */
export type WithOutboxEntry<Record> = Record & { outboxEntry?: OutboxEntry };

import type { Database } from '../../database/connection.js';
import { toPage, type Page } from '../../http/pagination.js';
import * as repository from './repository.js';
import { AUDITED_FIELDS, type AuditChange, type AuditEvent } from './schemas.js';

export { erasePersonalAuditValues, recordAuditEvents } from './repository.js';

type AuditedValues = Record<AuditChange['field'], string | null>;

/** Pairs each audited field of `changes` with its value in `previous`. */
export function toAuditChanges(previous: AuditedValues, changes: Partial<AuditedValues>): AuditChange[] {
  return AUDITED_FIELDS.flatMap((field) => {
    const to = changes[field];
    return to === undefined ? [] : [{ field, from: previous[field], to }];
  });
}

export async function listAuditEvents(
  transaction: Database,
  memberId: string,
  beforeId?: number,
): Promise<Page<AuditEvent>> {
  return toPage(await repository.listAuditEvents(transaction, memberId, beforeId), ({ id }) => ({ eventId: id }));
}

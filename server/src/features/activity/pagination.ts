import { toPage, type Page } from '../../http/pagination.js';

type DatedRecord = { id: string; createdAt: string } & ({ date: string } | { occurredOn: string });

/** Makes a page whose cursor `activityListQuerySchema` decodes. */
export function toActivityPage<Item extends DatedRecord>(rows: Item[]): Page<Item> {
  return toPage<Item>(rows, (record: DatedRecord) => ({
    date: 'date' in record ? record.date : record.occurredOn,
    createdAt: record.createdAt,
    id: record.id,
  }));
}

import { mapConstraintViolation } from '../../database/constraints.js';
import { createOnce } from '../../database/createOnce.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertAccess, assertChapterAccess } from '../../http/access.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { resolveImageId } from '../images/service.js';
import * as repository from './repository.js';
import type { CreateHighlight, Highlight, HighlightListQuery, UpdateHighlight } from './schemas.js';

export async function listHighlights(
  { transaction, caller }: RequestContext,
  { chapterId = caller.chapterId, state = 'live', cursor }: HighlightListQuery,
): Promise<Page<Highlight>> {
  assertChapterAccess(caller, chapterId);
  if (state !== 'live') assertAccess(caller, 'leader');
  const highlights = await repository.listHighlights(transaction, chapterId, state, cursor);
  const { dateColumn } = repository.SORT_ORDERS[state];
  return toPage(highlights, (highlight) => ({ date: highlight[dateColumn], id: highlight.id }));
}

export function createHighlight(context: RequestContext, { imageUrl, ...input }: CreateHighlight): Promise<Highlight> {
  const { transaction, caller } = context;
  assertChapterAccess(caller, input.chapterId);
  return createOnce(context, {
    id: input.id,
    findOwn: () => repository.findOwnHighlight(context, input.id),
    create: async () => {
      const imageId = await resolveImageId(context, imageUrl ?? null, 'imageUrl');
      const insertion = repository.insertHighlight(transaction, { ...input, imageId, createdBy: caller.id });
      await mapConstraintViolation(mapDateOrderViolation(insertion), 'highlights_chapter_id_fkey', () =>
        createNotFoundError('chapter'),
      );
    },
  });
}

export async function updateHighlight(
  context: RequestContext,
  id: string,
  { imageUrl, ...changes }: UpdateHighlight,
): Promise<Highlight> {
  await assertHighlightAccess(context, id);
  const imageId = imageUrl === undefined ? undefined : await resolveImageId(context, imageUrl, 'imageUrl');
  const highlight = await mapDateOrderViolation(
    repository.updateHighlight(context.transaction, id, { ...changes, imageId }),
  );
  if (!highlight) throw createNotFoundError('highlight');
  return highlight;
}

/** Deleting a highlight again succeeds and changes nothing. */
export async function deleteHighlight(context: RequestContext, id: string): Promise<void> {
  await assertHighlightAccess(context, id);
  await repository.updateHighlight(context.transaction, id, { deletedAt: new Date().toISOString() });
}

/** Reads as the system, because row-level security would make another chapter's highlight a 404 and not a 403. */
async function assertHighlightAccess(context: RequestContext, id: string): Promise<void> {
  const chapterId = await repository.findChapterId(getSystemTransaction(context), id);
  if (!chapterId) throw createNotFoundError('highlight');
  assertChapterAccess(context.caller, chapterId);
}

function mapDateOrderViolation<Result>(query: Promise<Result>): Promise<Result> {
  return mapConstraintViolation(query, 'highlights_date_order', () =>
    createFieldError('endsOn', 'The last day can’t be before the first day'),
  );
}

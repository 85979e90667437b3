import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { createNotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { generateRegularMeetings } from '../meetings/service.js';
import * as repository from './repository.js';
import type { Chapter, ChapterListQuery, CreateChapter, UpdateChapter } from './schemas.js';

async function getChapter({ transaction }: RequestContext, id: string): Promise<Chapter> {
  const chapter = await repository.findChapter(transaction, id);
  if (!chapter) throw createNotFoundError('chapter');
  return chapter;
}

export async function listChapters({ transaction }: RequestContext, query: ChapterListQuery): Promise<Page<Chapter>> {
  return toPage(await repository.listChapters(transaction, query), ({ name, id }) => ({ name, id }));
}

export function createChapter(context: RequestContext, input: CreateChapter): Promise<Chapter> {
  return createOnce(context, {
    id: input.id,
    findOwn: () => repository.findChapter(context.transaction, input.id),
    create: async () => {
      await runPipelined([
        repository.insertChapter(context.transaction, input),
        generateRegularMeetings(getSystemTransaction(context), input.id),
      ]);
    },
  });
}

export async function updateChapter(context: RequestContext, id: string, changes: UpdateChapter): Promise<Chapter> {
  const chapter = await getChapter(context, id);
  if (Object.keys(changes).length > 0) await repository.updateChapter(context.transaction, id, changes);
  return { ...chapter, ...changes };
}

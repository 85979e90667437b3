import { mapConstraintViolation } from '../../database/constraints.js';
import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { createConflictError, createFieldError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { formatDate } from '../../utils/dates.js';
import { toActivityPage } from '../activity/pagination.js';
import {
  isRecordDeleted,
  markRecordDeleted,
  markRecordVoided,
  readWithLock,
  type VoidDetails,
} from '../activity/records.js';
import { assertEditable, assertNotFuture } from '../activity/rules.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { getSelectableMember } from '../members/service.js';
import { notifyMembers } from '../notifications/service.js';
import { awardPoints, getScoringRule, movePointsToDate, reversePoints } from '../scoring/service.js';
import * as repository from './repository.js';
import type { CreateOneToOne, OneToOne, UpdateOneToOne } from './schemas.js';

export async function getOneToOne({ transaction }: RequestContext, id: string): Promise<OneToOne> {
  const oneToOne = await repository.findOneToOne(transaction, id);
  if (!oneToOne) throw createNotFoundError('1-to-1');
  return oneToOne;
}

export async function listOneToOnes(context: RequestContext, query: ActivityListQuery): Promise<Page<OneToOne>> {
  return toActivityPage(await repository.listOneToOnes(context, query));
}

export function createOneToOne(context: RequestContext, input: CreateOneToOne): Promise<OneToOne> {
  const { transaction, caller } = context;
  const { id, withMemberId, date } = input;
  return createOnce(context, {
    id,
    findOwn: () => repository.findOwnOneToOne(context, id),
    prepare: () => runPipelined([getScoringRule(transaction, 'meeting'), validateOneToOne(context, input)]),
    create: async ([rule]) => {
      const system = getSystemTransaction(context);
      const recipients = [
        { memberId: caller.id, counterpartId: withMemberId },
        { memberId: withMemberId, counterpartId: caller.id },
      ];
      const title = '{actor} logged a 1-to-1 with you';
      await runPipelined([
        mapDuplicateError(repository.insertOneToOne(transaction, { ...input, fromMemberId: caller.id }), date),
        awardPoints(system, rule, { sourceId: id, occurredOn: date, recipients }),
        notifyMembers(system, [
          { memberId: withMemberId, kind: 'oneToOneLogged', actorId: caller.id, targetId: id, title },
        ]),
      ]);
    },
  });
}

export async function updateOneToOne(context: RequestContext, id: string, changes: UpdateOneToOne): Promise<OneToOne> {
  const { transaction, caller } = context;
  const current = await findEditableOneToOne(context, id);
  if (!current) throw createNotFoundError('1-to-1');
  const { date, mode, topics } = { ...current, ...changes };
  assertNotFuture(caller, date);

  await runPipelined([
    mapDuplicateError(repository.updateOneToOne(transaction, id, { date, mode, topics }), date),
    date !== current.date && movePointsToDate(getSystemTransaction(context), { kind: 'meeting', sourceId: id }, date),
  ]);
  return { ...current, ...changes };
}

export async function deleteOneToOne(context: RequestContext, id: string): Promise<void> {
  const { transaction } = context;
  if (!(await findEditableOneToOne(context, id))) {
    if (await isRecordDeleted(transaction, 'oneToOnes', id)) return;
    throw createNotFoundError('1-to-1');
  }

  await runPipelined([
    markRecordDeleted(transaction, 'oneToOnes', id),
    reversePoints(getSystemTransaction(context), { kind: 'meeting', sourceId: id }),
  ]);
}

export async function voidOneToOne(system: SystemTransaction, id: string, details: VoidDetails): Promise<void> {
  await runPipelined([
    markRecordVoided(system, 'oneToOnes', id, details),
    reversePoints(system, { kind: 'meeting', sourceId: id }),
  ]);
}

async function validateOneToOne(context: RequestContext, { withMemberId, date }: CreateOneToOne): Promise<void> {
  if (withMemberId === context.caller.id) throw createFieldError('withMemberId', 'Choose another member');
  assertNotFuture(context.caller, date);
  await getSelectableMember(context, withMemberId, 'withMemberId');
}

/** Locks and returns the 1-to-1, or throws if the caller may not change it. */
async function findEditableOneToOne(
  { transaction, caller }: RequestContext,
  id: string,
): Promise<OneToOne | undefined> {
  const oneToOne = await readWithLock(transaction, 'oneToOnes', id, repository.findOneToOne);
  if (oneToOne) assertEditable(caller, oneToOne.fromMemberId, oneToOne.editableUntil);
  return oneToOne;
}

function mapDuplicateError(write: Promise<void>, date: string): Promise<void> {
  return mapConstraintViolation(write, 'one_to_ones_one_per_pair_and_date', () => {
    const message = `Your 1-to-1 on ${formatDate(date)} is already logged, and it counts for both of you`;
    return createConflictError('duplicateOneToOne', message, 'date');
  });
}

import { randomUUID } from 'node:crypto';

import type { SystemTransaction } from '../../database/transactions.js';
import { generateRegularMeetings } from '../meetings/service.js';
import { findManagedMembersByEmail } from '../memberAdmin/changeService.js';
import { getInviteDefaults } from '../memberAdmin/inviteService.js';
import * as repository from './repository.js';

/** Thursdays at 07:30, until it is changed in Meeting settings. */
const INITIAL_SCHEDULE = { defaultWeekday: 4, defaultTime: '07:30' };

export interface SuperAdminSetup {
  email: string;
  name: string;
  chapter: string;
  city: string;
}

/**
 * Creates a Super Admin, and their chapter unless one has that name and city. Returns false, and changes
 * nothing, when `email` is already a Super Admin's.
 */
export async function createSuperAdmin(
  system: SystemTransaction,
  { email, name, chapter, city }: SuperAdminSetup,
): Promise<boolean> {
  const [existing] = await findManagedMembersByEmail(system, [email]);
  if (existing?.role === 'superAdmin') return false;
  if (existing) {
    throw new Error(
      `--email ${email} belongs to a member of ${existing.chapterName}. Use another email, then change that member's role in the app.`,
    );
  }

  const chapterId = await findOrCreateChapter(system, chapter, city);
  const defaults = await getInviteDefaults(system, chapterId);
  await repository.insertSuperAdmin(system, { ...defaults, id: randomUUID(), chapterId, email, fullName: name });
  return true;
}

async function findOrCreateChapter(system: SystemTransaction, name: string, city: string): Promise<string> {
  const existing = await repository.findChapterByName(system, name, city);
  if (existing) return existing.id;

  const id = randomUUID();
  await repository.insertChapter(system, { ...INITIAL_SCHEDULE, id, name, city });
  await generateRegularMeetings(system, id);
  return id;
}

import { describe, expect, it } from 'vitest';

import { runCreateAdmin } from '../../test/commands.js';
import { createChapter, createMember } from '../../test/fixtures.js';
import { database, dependencies } from '../../test/testServer.js';
import { runSystemTransaction } from '../database/transactions.js';
import { createSuperAdmin } from '../features/chapters/setupService.js';

function runSetup(overrides) {
  const setup = { name: 'Lakshmi Iyer', chapter: 'Founders', city: 'Pune', ...overrides };
  return runSystemTransaction(dependencies.pool, (system) => createSuperAdmin(system, setup));
}

function listProfiles(email) {
  return database.selectFrom('memberProfiles').selectAll().where('email', '=', email).execute();
}

describe('the create-admin command', () => {
  it('creates a chapter and its Super Admin with only DATABASE_URL set', async () => {
    await runCreateAdmin({ email: 'First@Example.com', name: 'Lakshmi Iyer', chapter: 'Kings', city: 'Kochi' });

    expect(await listProfiles('first@example.com')).toMatchObject([
      { fullName: 'Lakshmi Iyer', role: 'superAdmin', status: 'invited', chapterName: 'Kings', city: 'Kochi' },
    ]);
  });

  it('names each invalid option and fails', async () => {
    await expect(runCreateAdmin({ email: 'lakshmi', name: 'Lakshmi Iyer', chapter: 'Kings' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/--email: .*\n--city: .*\nUsage: /),
    });
  });
});

describe('createSuperAdmin', () => {
  it('changes nothing on a second run', async () => {
    await runSetup({ email: 'twice@example.com' });
    const expected = await listProfiles('twice@example.com');

    await runSetup({ email: 'twice@example.com', chapter: 'Another' });

    expect(await listProfiles('twice@example.com')).toEqual(expected);
  });

  it('uses the chapter that already has that name and city', async () => {
    const chapter = await createChapter({ name: 'Royals', city: 'Jaipur' });

    await runSetup({ email: 'second@example.com', chapter: 'royals', city: 'Jaipur' });

    expect(await listProfiles('second@example.com')).toMatchObject([{ chapterId: chapter.id }]);
  });

  it('refuses to promote an existing member', async () => {
    const { email } = await createMember();

    await expect(runSetup({ email })).rejects.toThrow('belongs to a member');
  });
});

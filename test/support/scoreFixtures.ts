import { createChapterMembers, getDateFromToday, runSql } from './fixtures';

/** Adds a score event that has no record behind it. */
export function grantPoints(member, points, occurredOn = getDateFromToday()) {
  return runSql(
    `insert into score_events (member_id, kind, source_id, points, rule_points, occurred_on)
     values ($1, 'attendance', gen_random_uuid(), $2, $2, $3)`,
    [member.id, points, occurredOn],
  );
}

/** Creates a chapter with one member for each name. */
export async function createScoredMembers(pointsByName, occurredOn = undefined) {
  const members = await createChapterMembers(...Object.keys(pointsByName).map((fullName) => ({ fullName })));
  for (const member of members) await grantPoints(member, pointsByName[member.fullName], occurredOn);
  return members;
}

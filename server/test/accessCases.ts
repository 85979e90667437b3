/** For a route that reads a chapter's admin data: a role, its status in its own chapter, and its status in another. */
export const LEADER_ACCESS_CASES = [
  ['member', 403, 403],
  ['president', 200, 403],
  ['vp', 200, 403],
  ['treasury', 200, 403],
  ['superAdmin', 200, 200],
];

/**
 * The cases for a route that only leaders may call: a role, its status in its own chapter, and its status in another.
 * `otherChapterStatus` is 404 for a record whose existence is hidden from other chapters.
 */
export function listLeaderAccessCases(otherChapterStatus = 403) {
  return [
    ['member', 403, 403],
    ...['president', 'vp', 'treasury'].map((role) => [role, 200, otherChapterStatus]),
    ['superAdmin', 200, 200],
  ];
}

import type { RosterImportAction, RosterImportRow } from '@/types/api';

export function groupRowsByAction(rows: RosterImportRow[]): Record<RosterImportAction, RosterImportRow[]> {
  const groups: Record<RosterImportAction, RosterImportRow[]> = { create: [], update: [], unchanged: [], error: [] };
  for (const row of rows) groups[row.action].push(row);
  return groups;
}

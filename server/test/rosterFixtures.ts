import * as XLSX from '@e965/xlsx';
import { stringify } from 'csv-stringify/sync';

import { createEmail } from './fixtures.js';

/** Uploads `file`, which is bytes, text, or rows to write as CSV, into the member's own chapter unless `query` says otherwise. */
export function postRoster(member, file, query = {}) {
  return member.api
    .post('/members/import')
    .query({ chapterId: member.chapterId, ...query })
    .attach('file', Buffer.from(Array.isArray(file) ? stringify(file) : file), 'roster.xls');
}

export async function previewRoster(member, file) {
  return (await postRoster(member, file, { dryRun: true }).expect(200)).body;
}

export async function saveRoster(member, file, query = {}) {
  return (await postRoster(member, file, { dryRun: false, ...query }).expect(200)).body;
}

/** A header and `rowCount` valid rows with unique emails. */
export function buildRosterRows(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    `Member ${index + 1}`,
    createEmail(),
    `9100${String(index).padStart(6, '0')}`,
    `Business ${index + 1}`,
    '15/08/2022',
  ]);
  return [['Name', 'Email', 'Mobile', 'Company', 'Join Date'], ...rows];
}

export function writeWorkbook(rowsBySheetName, bookType = 'xlsx', settings = {}) {
  const workbook = { ...XLSX.utils.book_new(), Workbook: settings };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

/** Writes files into a `zip` archive or a `cfb` compound file. */
export function writeContainer(contentByPath, fileType) {
  const container = XLSX.CFB.utils.cfb_new();
  for (const [path, content] of Object.entries(contentByPath)) XLSX.CFB.utils.cfb_add(container, path, content);
  return XLSX.CFB.write(container, { type: 'buffer', fileType, compression: true });
}

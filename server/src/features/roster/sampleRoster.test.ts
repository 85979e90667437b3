import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { differenceInCalendarDays, format, parse as parseDate } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createMember } from '../../../test/fixtures.js';
import { postRoster, previewRoster, writeContainer, writeWorkbook } from '../../../test/rosterFixtures.js';

const SAMPLE_TEXT = readFileSync(new URL('../../../../dev/sample-roster.csv', import.meta.url), 'utf8');
const SAMPLE_ROWS = parse(SAMPLE_TEXT, { bom: true });
const [HEADER, ...MEMBER_ROWS] = SAMPLE_ROWS;
const CSV = stringify(SAMPLE_ROWS);
const DATE_HEADINGS = ['Join Date', 'Renewal Date'];

const leader = await createMember({ role: 'president' });
const listMembers = ({ rows }) => rows.map(({ action, member }) => ({ action, ...member }));
const sampleMembers = listMembers(await previewRoster(leader, SAMPLE_TEXT));

function mapColumns(headings, mapCell) {
  const mapRow = (row) => row.map((cell, index) => (cell && headings.includes(HEADER[index]) ? mapCell(cell) : cell));
  return [HEADER, ...MEMBER_ROWS.map(mapRow)];
}

const mapDates = (mapDate) => mapColumns(DATE_HEADINGS, (cell) => mapDate(parseDate(cell, 'dd/MM/yyyy', 0)));
const toSerialDates = (epoch) =>
  mapDates((date) => ({ t: 'n', v: differenceInCalendarDays(date, epoch), z: 'm/d/yy' }));
const SERIAL_ROWS = toSerialDates(new Date(1899, 11, 30));

const REPORT_ROWS = [
  ['Chapter roster, January; all members'],
  ['Email:', 'office@example.com', 'Phone:', '020 2000 0000'],
  [],
  ...mapColumns(['Member Name'], (name) => name.replaceAll(' ', '  ')).map((row) => row.flatMap((cell) => ['', cell])),
  [],
  ['', 'Total', '', MEMBER_ROWS.length],
];
const SPLIT_NAME_ROWS = [
  ['First Name', 'Last Name', ...HEADER.slice(1)],
  ...MEMBER_ROWS.map(([name, ...cells]) => [...name.split(/ (.*)/, 2), ...cells]),
];

describe('the sample roster', () => {
  it('has six new members', () => {
    expect(sampleMembers.map(({ action, fullName, phone, joinedOn }) => [action, fullName, phone, joinedOn])).toEqual([
      ['create', 'Aditi Ranade', '+919000000701', '2021-04-03'],
      ['create', 'Bhavesh Mehta', '+919000000702', '2022-08-15'],
      ['create', "José D'Souza", '+919000000703', '2023-12-01'],
      ['create', 'स्नेहा देशपांडे', '+919000000704', '2024-02-29'],
      ['create', 'Harpreet Singh Gill', '+919000000705', '2025-01-10'],
      ['create', 'Tanvi Iyer', undefined, '2025-06-21'],
    ]);
  });

  it('fills each field from its column, and the rest with invite defaults', () => {
    expect(sampleMembers[1]).toMatchObject({
      email: 'bhavesh.mehta@example.com',
      businessName: 'Mehta Steel, Pipes and Fittings',
      speciality: 'Steel trader',
      membershipExpiry: '2031-08-15',
      category: 'other',
      city: 'Pune',
    });
  });

  it.each([
    ['CSV with a byte order mark and CRLF', stringify(SAMPLE_ROWS, { bom: true, record_delimiter: 'windows' })],
    ['CSV with CR line ends', stringify(SAMPLE_ROWS, { record_delimiter: 'mac' })],
    ['CSV with every cell quoted', stringify(SAMPLE_ROWS, { quoted: true, quoted_empty: true })],
    ['CSV with a space after each comma', stringify(SAMPLE_ROWS, { delimiter: ', ' })],
    ['CSV with blank rows', CSV.replaceAll('\n', '\n\n,,,\n')],
    ['CSV with non-breaking spaces', CSV.replaceAll(' ', '\u00A0')],
    ['CSV with its header repeated', [...SAMPLE_ROWS.slice(0, 4), HEADER, ...SAMPLE_ROWS.slice(4)]],
    ['semicolon-separated text', stringify(REPORT_ROWS, { delimiter: ';' })],
    ['tab-separated text', stringify(REPORT_ROWS, { delimiter: '\t' })],
    ['Excel’s Unicode Text', Buffer.from(stringify(REPORT_ROWS, { bom: true, delimiter: '\t' }), 'utf16le')],
    [
      'reversed columns under upper-case headings',
      [HEADER.map((heading) => heading.toUpperCase()), ...MEMBER_ROWS].map((row) => row.toReversed()),
    ],
    ['First Name and Last Name columns', SPLIT_NAME_ROWS],
    ['month-first dates', mapDates((date) => format(date, 'M/d/yyyy'))],
    ['.xlsx with date cells', writeWorkbook({ Roster: SERIAL_ROWS })],
    [
      '.xlsx with phones as numbers',
      writeWorkbook({ Roster: mapColumns(['Mobile'], (phone) => Number(phone.replace(/\D/g, ''))) }),
    ],
    [
      '.xlsx in the 1904 date system',
      writeWorkbook({ Roster: toSerialDates(new Date(1904, 0, 1)) }, 'xlsx', { WBProps: { date1904: true } }),
    ],
    ['.xlsx after a sheet of notes', writeWorkbook({ Notes: [['Read this first']], Roster: SAMPLE_ROWS })],
    [
      '.xlsx after a hidden sheet',
      writeWorkbook({ Old: SAMPLE_ROWS.slice(0, 2), Roster: SAMPLE_ROWS }, 'xlsx', { Sheets: [{ Hidden: 1 }, {}] }),
    ],
    ['binary .xls', writeWorkbook({ Roster: SERIAL_ROWS }, 'biff8')],
    ['SpreadsheetML with date cells', writeWorkbook({ Roster: SERIAL_ROWS }, 'xlml')],
    [
      'a SpreadsheetML report with title rows, spacer columns and a total',
      writeWorkbook({ Report: REPORT_ROWS }, 'xlml'),
    ],
    ['an HTML table', writeWorkbook({ Report: REPORT_ROWS }, 'html')],
  ])('gives the same members as %s', async (_description, file) => {
    expect(listMembers(await previewRoster(leader, file))).toEqual(sampleMembers);
  });

  it.each([
    ['Excel’s plain CSV in Windows-1252', Buffer.from(CSV.replace(/[^\n -ÿ]/g, '?'), 'latin1')],
    ['UTF-8 that was read as Latin-1 and saved again', Buffer.from(CSV).toString('latin1')],
  ])('fails only the rows that did not decode in %s', async (_description, file) => {
    const { rows } = await previewRoster(leader, file);

    expect(rows.filter(({ action }) => action === 'error')).toMatchObject([
      { rowNumber: 4, member: { fullName: '' }, message: expect.stringMatching(/text encoding.*CSV UTF-8/) },
      { rowNumber: 5, member: { fullName: '' }, message: expect.stringMatching(/text encoding.*CSV UTF-8/) },
    ]);
  });

  it.each([
    ['big-endian UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16(), /text encoding/],
    ['a truncated .xlsx', writeWorkbook({ Roster: SAMPLE_ROWS }).subarray(0, 3000), /damaged/],
    ['a truncated .xls', writeWorkbook({ Roster: SAMPLE_ROWS }, 'biff8').subarray(0, 600), /damaged/],
    [
      'an encrypted .xlsx',
      writeContainer({ EncryptedPackage: Buffer.alloc(64), EncryptionInfo: Buffer.alloc(64) }, 'cfb'),
      /password/,
    ],
    ['CSV with an unclosed quote', CSV.replace('Gill Roadlines', '"Gill Roadlines'), /quotation mark/],
    ['CSV without its header', MEMBER_ROWS, /Name and Email/],
    ['CSV with only its header', [HEADER], /no members/],
    ['an empty file', '', /empty/],
  ])('is refused as %s, with the cause', async (_description, file, expectedMessage) => {
    const response = await postRoster(leader, file);

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringMatching(expectedMessage) } });
  });

  it('names the ignored columns', async () => {
    expect((await previewRoster(leader, REPORT_ROWS)).ignoredColumns).toEqual(['Sponsor']);
  });

  it('numbers rows as a spreadsheet does, counting title rows', async () => {
    expect((await previewRoster(leader, REPORT_ROWS)).rows[0].rowNumber).toBe(5);
  });

  it('names the sheets that were not read', async () => {
    const { warnings } = await previewRoster(leader, writeWorkbook({ Pune: SAMPLE_ROWS, Nashik: SAMPLE_ROWS }));

    expect(warnings).toEqual(['Only the sheet “Pune” was read, not “Nashik”.']);
  });

  it('says which columns were read month first', async () => {
    const { warnings } = await previewRoster(
      leader,
      mapDates((date) => format(date, 'M/d/yy')),
    );

    expect(warnings).toEqual(
      DATE_HEADINGS.map((heading) => expect.stringContaining(`${heading} is written month first`)),
    );
  });
});

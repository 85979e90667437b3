import { promisify } from 'node:util';
import { inflateRaw } from 'node:zlib';

import { createReadError } from './errors.js';
import type { ZipEntry } from './types.js';

const MAX_EXPANDED_BYTES = 10 * 1024 * 1024;
/** Each entry counts as at least this size, which also bounds the number of entries. */
const MIN_ENTRY_BYTES = 16 * 1024;

// Field offsets in the ZIP format's records.
const END_RECORD = { signature: 'PK\x05\x06', entryCount: 10, directoryOffset: 16 };
const DIRECTORY_ENTRY = {
  method: 10,
  size: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  offset: 42,
  name: 46,
};
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, name: 30 };
const STORED_METHOD = 0;

const inflate = promisify(inflateRaw);

/**
 * Expands an .xlsx archive up to a bound on its real size, since the sizes that it declares can be false.
 * SheetJS would inflate it without a bound, into buffers that a worker's heap limit does not count.
 */
export async function unzipArchive(archive: Buffer): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let remainingBytes = MAX_EXPANDED_BYTES;
  try {
    for (const { name, method, data } of readDirectory(archive)) {
      const content = method === STORED_METHOD ? data : await inflate(data, { maxOutputLength: remainingBytes });
      entries.push({ name, content });
      remainingBytes -= Math.max(content.length, MIN_ENTRY_BYTES);
      if (remainingBytes <= 0) break;
    }
  } catch (error) {
    throw createReadError((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? 'tooLarge' : 'unreadable');
  }
  if (remainingBytes <= 0) throw createReadError('tooLarge');
  return entries;
}

function* readDirectory(archive: Buffer) {
  const endRecord = archive.subarray(archive.lastIndexOf(END_RECORD.signature));
  let entry = archive.subarray(endRecord.readUInt32LE(END_RECORD.directoryOffset));

  for (let index = 0; index < endRecord.readUInt16LE(END_RECORD.entryCount); index += 1) {
    const nameEnd = DIRECTORY_ENTRY.name + entry.readUInt16LE(DIRECTORY_ENTRY.nameLength);
    const header = archive.subarray(entry.readUInt32LE(DIRECTORY_ENTRY.offset));
    const dataStart =
      LOCAL_HEADER.name + header.readUInt16LE(LOCAL_HEADER.nameLength) + header.readUInt16LE(LOCAL_HEADER.extraLength);
    yield {
      name: entry.toString('utf8', DIRECTORY_ENTRY.name, nameEnd),
      method: entry.readUInt16LE(DIRECTORY_ENTRY.method),
      data: header.subarray(dataStart, dataStart + entry.readUInt32LE(DIRECTORY_ENTRY.size)),
    };
    entry = entry.subarray(
      nameEnd + entry.readUInt16LE(DIRECTORY_ENTRY.extraLength) + entry.readUInt16LE(DIRECTORY_ENTRY.commentLength),
    );
  }
}

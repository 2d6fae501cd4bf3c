import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { UserFacingError } from '../../../domain/errors';
import { formatCount } from '../../../domain/text/formatCount';
import { MAX_ENTRY_COUNT } from '../../../domain/transfer/importLimits';
import type { FileStore } from '../../../platform/files';

// fflate lists an archive only when all of it is in memory, so the central directory is read here, by ranges.
// The field offsets are those of PKWARE's APPNOTE, sections 4.3.12 to 4.3.16 and 4.5.3.

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_LENGTH = 46;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 400;

class DamagedZipError extends UserFacingError {
  constructor() {
    super('This file isn’t a complete zip. Download or export it again.');
  }
}

export class TooManyEntriesError extends UserFacingError {
  constructor() {
    super(`This zip holds more than ${formatCount(MAX_ENTRY_COUNT, 'file')}. Import it in parts.`);
  }
}

export async function readView(files: FileStore, path: string, offset: number, length: number): Promise<DataView> {
  const bytes = await files.readBytes(path, { offset, length });
  if (bytes.length < length) throw new DamagedZipError();
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function getUint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) throw new DamagedZipError();
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(
  files: FileStore,
  path: string,
  size: number,
): Promise<[offset: number, length: number]> {
  if (size < END_LENGTH) throw new DamagedZipError();
  const tailLength = Math.min(size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(files, path, size - tailLength, tailLength);
  let endOffset = tailLength - END_LENGTH;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw new DamagedZipError();

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return [tail.getUint32(endOffset + 16, true), tail.getUint32(endOffset + 12, true)];
  }
  const zip64End = await readView(files, path, getUint64(tail, locatorOffset + 8), ZIP64_END_LENGTH);
  return [getUint64(zip64End, 48), getUint64(zip64End, 40)];
}

/** Returns the entry at `offset` of the directory, and the offset of the next one. */
function parseEntry(view: DataView, offset: number): [ZipEntry, number] {
  const nameOffset = offset + ENTRY_LENGTH;
  if (nameOffset > view.byteLength || view.getUint32(offset, true) !== ENTRY_SIGNATURE) throw new DamagedZipError();
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  if (commentOffset > view.byteLength) throw new DamagedZipError();

  const entry: ZipEntry = {
    name: utf8toStringLoose(new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset)),
    isEncrypted: view.getUint16(offset + 8, true) % 2 === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    checksum: view.getUint32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };

  let fieldOffset = extraOffset;
  while (fieldOffset + 4 <= commentOffset && view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  }
  (['byteCount', 'compressedByteCount', 'headerOffset'] as const)
    .filter(field => entry[field] === ZIP64_PLACEHOLDER)
    .forEach((field, index) => (entry[field] = getUint64(view, fieldOffset + 4 + 8 * index)));
  return [entry, commentOffset + view.getUint16(offset + 32, true)];
}

/** Lists the files of the zip at `path` without unpacking any. Directory entries are left out. */
export async function readZipDirectory(files: FileStore, path: string): Promise<ZipEntry[]> {
  const size = await files.getByteCount(path);
  const [directoryOffset, length] = await locateDirectory(files, path, size);
  if (directoryOffset + length > size) throw new DamagedZipError();
  if (length > MAX_DIRECTORY_BYTES) throw new TooManyEntriesError();
  if (length === 0) return [];

  const view = await readView(files, path, directoryOffset, length);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < length;) {
    const [entry, nextOffset] = parseEntry(view, offset);
    if (entry.headerOffset + entry.compressedByteCount > directoryOffset) throw new DamagedZipError();
    if (entries.push(entry) > MAX_ENTRY_COUNT) throw new TooManyEntriesError();
    offset = nextOffset;
  }
  return entries.filter(({ name }) => !/[/\\]$/.test(name));
}

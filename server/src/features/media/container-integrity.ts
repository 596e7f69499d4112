import { type FileHandle, open } from 'node:fs/promises';

import { hasPartialLastFrame } from './mp3-frames.js';

/** Holds at least five frames of the highest bitrate. */
const MP3_TAIL_BYTES = 8192;
const MAX_MP4_BOX_COUNT = 10_000;
const OGG_HEADER_BYTES = 27;
const OGG_MAX_PAGE_BYTES = 65_307;
const OGG_END_OF_STREAM_FLAG = 0x04;
/** Encoders that write to a pipe cannot go back to fill in the size, and leave one of at least this value. */
const WAV_UNKNOWN_SIZE = 0x7fff_0000;

type IntegrityCheck = (file: FileHandle, fileBytes: number) => Promise<boolean>;

async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

function readTail(file: FileHandle, fileBytes: number, maxLength: number): Promise<Buffer> {
  const length = Math.min(fileBytes, maxLength);
  return readBytes(file, fileBytes - length, length);
}

async function isCompleteMp3(file: FileHandle, fileBytes: number): Promise<boolean> {
  return !hasPartialLastFrame(await readTail(file, fileBytes, MP3_TAIL_BYTES));
}

async function isCompleteMp4(file: FileHandle, fileBytes: number): Promise<boolean> {
  const boxTypes: string[] = [];
  let position = 0;
  while (position + 8 <= fileBytes && boxTypes.length < MAX_MP4_BOX_COUNT) {
    const header = await readBytes(file, position, 16);
    const size = header.readUInt32BE(0);
    boxTypes.push(header.toString('latin1', 4, 8));
    // Size 1 announces a 64-bit size, and size 0 a box that runs to the end of the file.
    position += size === 1 ? Number(header.readBigUInt64BE(8)) : size || fileBytes - position;
  }
  return position <= fileBytes && boxTypes.includes('moov') && boxTypes.includes('mdat');
}

async function isCompleteWav(file: FileHandle, fileBytes: number): Promise<boolean> {
  const declaredBytes = (await readBytes(file, 4, 4)).readUInt32LE();
  return declaredBytes <= fileBytes || declaredBytes >= WAV_UNKNOWN_SIZE;
}

async function isCompleteOgg(file: FileHandle, fileBytes: number): Promise<boolean> {
  const tail = await readTail(file, fileBytes, OGG_MAX_PAGE_BYTES);
  const lastPage = tail.subarray(Math.max(tail.lastIndexOf('OggS'), 0));
  const segmentSizes = lastPage.subarray(OGG_HEADER_BYTES, OGG_HEADER_BYTES + (lastPage[26] ?? 0));
  const pageBytes = segmentSizes.reduce((sum, size) => sum + size + 1, OGG_HEADER_BYTES);
  return ((lastPage[5] ?? 0) & OGG_END_OF_STREAM_FLAG) !== 0 && pageBytes <= lastPage.length;
}

const checkByContainer: Record<string, IntegrityCheck> = {
  mp3: isCompleteMp3,
  mp4: isCompleteMp4,
  wav: isCompleteWav,
  ogg: isCompleteOgg,
};

/**
 * Decoders and metadata readers accept these containers when cut short, and report the shorter duration.
 * FLAC, and MP3 with a Xing header, declare their full duration, which is compared after conversion.
 */
export async function isContainerComplete(path: string, container: string): Promise<boolean> {
  const check = checkByContainer[container];
  if (!check) return true;
  const file = await open(path);
  try {
    return await check(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
}

import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { UsageError } from '../../usageError.js';

const isTable = ({ fileName }) => /\.csv$/i.test(fileName) && !fileName.startsWith('__MACOSX/');

// yauzl leaves the checksum to its caller.
async function* entryBytes(zip, entry) {
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new UsageError('the archive is damaged');
}

async function* tablesInZip(file) {
  const zip = await yauzl.openPromise(file, { autoClose: false });
  try {
    for await (const entry of zip.eachEntry()) {
      if (isTable(entry)) yield entryBytes(zip, entry);
    }
  } finally {
    zip.close();
  }
}

/** The bytes of each CSV table in a `.zip`, `.gz` or plain file. */
export async function* tablesIn(file) {
  const extension = path.extname(file).toLowerCase();
  if (extension === '.zip') yield* tablesInZip(file);
  // The reader meets any error of the pipeline in the stream that it is given.
  else if (extension === '.gz') yield pipeline(createReadStream(file), createGunzip(), () => {});
  else yield createReadStream(file);
}

export async function* asText(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

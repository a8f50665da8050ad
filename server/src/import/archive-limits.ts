import { DomainError } from '@tapsheet/core/errors';
import { fromBufferPromise } from 'yauzl';
import { createRowLimitError, MAX_TABLE_ROWS } from './table';

export const MAX_EXPANDED_BYTES = 30 * 1024 * 1024;
const MAX_ENTRY_COUNT = 1_000;
/** The end of a worksheet row in which a cell has a value. */
const FILLED_ROW_END_PATTERN = /<\/c>(?:<c [^<>]*\/>)*<\/row>/g;

function createSizeError(): DomainError {
  return new DomainError(
    'payloadTooLarge',
    `XLSX must expand to at most ${MAX_EXPANDED_BYTES} bytes in ${MAX_ENTRY_COUNT} entries`,
  );
}

/**
 * Inflates the archive without keeping it, and stops at the first exceeded limit. The sizes that
 * the archive declares are not trusted.
 */
export async function validateArchiveSize(file: Buffer): Promise<void> {
  const archive = await fromBufferPromise(file);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createSizeError();
  }
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    let rowCount = 0;
    const chunks: AsyncIterable<Buffer> = await archive.openReadStreamPromise(entry);
    for await (const chunk of chunks) {
      expandedBytes += chunk.length;
      rowCount += chunk.toString('latin1').match(FILLED_ROW_END_PATTERN)?.length ?? 0;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createSizeError();
      }
      if (rowCount > MAX_TABLE_ROWS) {
        throw createRowLimitError();
      }
    }
  }
}

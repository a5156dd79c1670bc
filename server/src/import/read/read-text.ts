import { createReadStream } from 'node:fs';
import { TextDecoder } from 'node:util';
import { getErrorCode, ImportError } from '../import-error.ts';

export const CHUNK_BYTES = 256 * 1024;
export const MAX_ROW_BYTES = 1024 * 1024;

export function createDecoder(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new ImportError('unknown_encoding', { encoding });
  }
}

/** Yields the text of a file in chunks, with every line break as "\n". */
export async function* readText(filePath: string, encoding: string): AsyncGenerator<string> {
  const decoder = createDecoder(encoding);
  let isAfterCarriageReturn = false;
  try {
    for await (const bytes of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      const text = decoder.decode(bytes as Buffer, { stream: true });
      yield (isAfterCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
      isAfterCarriageReturn = text.endsWith('\r');
    }
    decoder.decode();
  } catch (error) {
    if (getErrorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA')
      throw new ImportError('invalid_encoding', { encoding });
    throw error;
  }
}

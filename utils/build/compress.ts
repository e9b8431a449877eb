import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's top level saves a tenth more, and takes some twenty times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes a `.br` and a `.gz` copy beside each script, style sheet and font. */
export async function compressFiles(paths: string[]): Promise<void> {
  const compress = async (path: string): Promise<unknown> => {
    const content = await readFile(path);
    const [br, gz] = await Promise.all([
      promisify(brotliCompress)(content, brotliOptions),
      promisify(gzip)(content),
    ]);
    return Promise.all([writeFile(`${path}.br`, br), writeFile(`${path}.gz`, gz)]);
  };
  await Promise.all(paths.filter((path) => /\.(js|css|ttf)$/.test(path)).map(compress));
}

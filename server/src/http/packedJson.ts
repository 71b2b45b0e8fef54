import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { once } from 'es-toolkit';
import type { Response } from 'express';

const compress = promisify(gzip);

/** An answer that is serialised and compressed once, however many callers get it. */
export const packJson = (body: object) => {
  const plain = Buffer.from(JSON.stringify(body));
  return {
    plain,
    gzipped: once(() => compress(plain, { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 })),
  };
};

export const sendPacked = async (response: Response, packed: ReturnType<typeof packJson>) => {
  response.type('json').vary('Accept-Encoding');
  if (!response.req.acceptsEncodings('gzip')) return response.send(packed.plain);
  const gzipped = await packed.gzipped();
  return response.set('Content-Encoding', 'gzip').send(gzipped);
};

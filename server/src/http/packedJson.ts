import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { once } from 'es-toolkit';
import type { Response } from 'express';

const compress = promisify(gzip);

// With room for a floor of 1,000 looms, zlib's thread does the work in one go.
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 };

/** An answer that is serialised and compressed once, however many callers get it. */
export class PackedJson<Body> {
  private readonly plain: Buffer;
  private readonly gzip = once(() => compress(this.plain, GZIP_OPTIONS));
  /** Never set. It lets the compiler check the body against its endpoint. */
  declare readonly body?: Body;

  constructor(body: Body) {
    this.plain = Buffer.from(JSON.stringify(body));
  }

  async sendTo(response: Response) {
    response.type('json').vary('Accept-Encoding');
    if (!response.req.acceptsEncodings('gzip')) return response.send(this.plain);
    const gzipped = await this.gzip();
    return response.set('Content-Encoding', 'gzip').send(gzipped);
  }
}

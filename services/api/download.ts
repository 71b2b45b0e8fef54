import { MINUTE } from '@weftwatch/domain/time';
import type { AxiosRequestConfig } from 'axios';

import type { Account } from './Account';

/** As bytes: read as text, a CSV would lose the byte order mark that Excel needs. */
export const download = async (account: Account, request: AxiosRequestConfig) =>
  new Uint8Array(
    await account.send<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      timeout: 3 * MINUTE,
    }),
  );

import type { AxiosAdapter } from 'axios';

import type * as Backend from '../../../server/test/backend';

// Set by environment.js.
declare global {
  const backend: typeof Backend;
  const httpAdapter: AxiosAdapter;
}

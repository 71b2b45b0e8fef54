import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { mountedRoutes } from '../../server/test/mountedRoutes';
import { buildDocument, DOCUMENT_PATH, operations } from './document';

describe('the OpenAPI document', () => {
  it('has every route of the server, and no other', () => {
    expect(operations.map(({ route }) => route).sort()).toEqual(mountedRoutes());
  });

  it('is what `npm run openapi` writes from the contracts', () => {
    expect(JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'))).toEqual(buildDocument());
  });
});

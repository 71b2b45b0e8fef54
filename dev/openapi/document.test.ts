import { readFileSync } from 'node:fs';

import { allRoutes } from '@weftwatch/domain/endpoints/all';
import { describe, expect, it } from 'vitest';

import { mountedRoutes } from '../../server/test/mountedRoutes';
import { buildDocument, DOCUMENT_PATH } from './document';

describe('the OpenAPI document', () => {
  it('has every route of the server, and no other', () => {
    expect(allRoutes.toSorted()).toEqual(mountedRoutes());
  });

  it('is what `npm run openapi` writes from the contracts', () => {
    expect(JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'))).toEqual(buildDocument());
  });
});

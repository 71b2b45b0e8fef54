import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { seeded } from '../../domain/test/seeded';
import { backendForFile } from './backendForFile';
import { aFullMill } from './fullMill';
import { callRoute, routeTable } from './routeTable';

const backend = backendForFile();

const NO_ID = '00000000-0000-0000-0000-000000000000';
const BAD_VALUES = [
  ...[undefined, null, true, [], [[]], [null], {}, { length: 1 }],
  ...[0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x'.repeat(5000), 'NaN', 'NULL', '__proto__', '५००'],
  ...[`'"\\{,}%`, '$1 $now :id ?', NO_ID, NO_ID.slice(1), `-99999999999999_${NO_ID}`],
  ...['2027-02-30', '0000-00-00', '2000-01-01', '2099-12-31', '9999-12-31', '24:00'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-01-11T06:59:60Z'],
  ...['2027-01-11T07:00:00+99:99', '2027-01-11T06:59:59.9999999999Z'],
];

const pathsIn = (value) =>
  Object.entries(typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

let mill;

beforeAll(async () => {
  mill = await aFullMill(backend);
});

describe('malformed input', () => {
  it.each(routeTable)('never makes $route fail', async ({ route, caller, requestIn }) => {
    const token = caller === 'gateway' ? mill.gateway.credential : mill.manager.tokens.accessToken;
    const paths = pathsIn(requestIn(mill)).filter((path) => path.join() !== 'query');
    const faults = fc.sample(
      fc.tuple(fc.constantFrom(['query', 'other'], ...paths), fc.constantFrom(...BAD_VALUES)),
      { ...seeded(1 + 5 * paths.length), unbiased: true },
    );

    for (const [path, value] of faults) {
      const request = set(structuredClone(requestIn(mill)), path, value);

      const { status } = await callRoute(backend, route, request, token);

      expect(status, `${path.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  });

  it.each([
    ['JSON that breaks off', '/auth/login', '{"email": "a', 400],
    ['no body', '/auth/login', undefined, 400],
    ['bytes that are not text', '/auth/login', new Uint8Array([255, 254, 0]), 400],
    ['a body over 1 MB', '/auth/login', JSON.stringify({ email: 'x'.repeat(2 ** 20) }), 413],
    ['a broken escape in the path', '/stoppages/%E0%A4/end', '{}', 400],
    ['an unknown path', '/nothing', '{}', 404],
  ])('such as %s is refused with a code and a sentence', async (_name, path, body, status) => {
    const response = await fetch(backend.url + path, { method: 'POST', body });

    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  });
});

import { allRoutes, endpoints } from '@weftwatch/domain/endpoints/all';
import { beforeAll, describe, expect, it } from 'vitest';

import { signUp } from './backend';
import { backendForFile } from './backendForFile';
import { aFullMill } from './fullMill';
import { mountedRoutes } from './mountedRoutes';
import { callRoute, routeTable } from './routeTable';

const backend = backendForFile();

// From the least trusted caller up. Anyone who is not named here is let in.
const NO_USER = { nobody: 401, gateway: 401, device: 401 };
const ANY_USER = { nobody: 401, user: 401, operator: 401, supervisor: 401, manager: 401 };
const REFUSED = {
  anyone: {},
  user: NO_USER,
  operator: { ...NO_USER, user: 403 },
  supervisor: { ...NO_USER, user: 403, operator: 403 },
  manager: { ...NO_USER, user: 403, operator: 403, supervisor: 403 },
  operatorOrManager: { ...NO_USER, user: 403, supervisor: 403 },
  gateway: { ...ANY_USER, device: 401 },
  device: { ...ANY_USER, gateway: 401 },
};

let mill;
let rival;
let tokens;

beforeAll(async () => {
  mill = await aFullMill(backend);
  rival = await aFullMill(backend);
  tokens = {
    nobody: undefined,
    gateway: mill.gateway.credential,
    device: mill.device.credential,
    user: (await signUp(backend)).accessToken,
    operator: mill.operator.tokens.accessToken,
    supervisor: mill.supervisor.tokens.accessToken,
    manager: mill.manager.tokens.accessToken,
  };
});

describe('the table of routes', () => {
  it('has every route of the server, and no other', () => {
    expect(routeTable.map(({ route }) => route).sort()).toEqual(mountedRoutes());
  });

  it('names the same callers as the endpoints do', () => {
    expect(routeTable.map(({ route, caller }) => `${route} ${caller}`).sort()).toEqual(
      allRoutes.map((route) => `${route} ${endpoints[route].caller}`).sort(),
    );
  });
});

describe("another factory's manager", () => {
  const ofMembers = routeTable.filter(({ caller }) => REFUSED[caller].user === 403);
  const idsIn = (value) => JSON.stringify(value).match(/\w{8}(-\w{4}){3}-\w{12}/g) ?? [];
  const ask = (route, request) =>
    callRoute(backend, route, request, rival.manager.tokens.accessToken);

  /** Their own request, once for each id in it, with that id swapped for one of ours. */
  const withEachIdSwapped = (theirs, ours) => [
    ...(ours.id ? [{ ...theirs, id: ours.id }] : []),
    ...['query', 'body'].flatMap((part) =>
      Object.keys(ours[part] ?? {})
        .filter((field) => /Ids?$|^shifts$/.test(field))
        .map((field) => ({ ...theirs, [part]: { ...theirs[part], [field]: ours[part][field] } })),
    ),
  ];

  it.each(ofMembers)('reaches none of our records by $route', async ({ route, requestIn }) => {
    for (const request of withEachIdSwapped(requestIn(rival), requestIn(mill))) {
      expect((await ask(route, request)).status, JSON.stringify(request)).toBe(404);
    }
  });

  it.each(ofMembers)('is shown none of our ids by $route', async ({ route, requestIn }) => {
    const own = await ask(route, requestIn(rival));
    expect(own.status).toBeLessThan(300);
    expect(idsIn(own.body).filter((id) => idsIn(mill).includes(id))).toEqual([]);
  });
});

describe.each(routeTable)('$route', ({ route, caller, requestIn }) => {
  const askAs = (who) => callRoute(backend, route, requestIn(mill), tokens[who]);

  it('gives the least trusted of its callers the documented answer', async () => {
    const { status = 200, output } = endpoints[route];

    const response = await askAs(Object.keys(tokens).find((who) => !REFUSED[caller][who]));

    expect(response.status).toBe(status);
    expect(response.body).toEqual(output?.parse(response.body) ?? '');
  });

  it('refuses everyone else, and only them', async () => {
    const refused = {};
    for (const who of Object.keys(tokens)) {
      const { status, body } = await askAs(who);
      const isAboutTheCaller = status === 401 || ['no_factory', 'not_allowed'].includes(body.code);
      if (isAboutTheCaller) refused[who] = status;
    }

    expect(refused).toEqual(REFUSED[caller]);
  });
});

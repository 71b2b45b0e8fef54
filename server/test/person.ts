import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** One HTTP call, as `{status, body}`. */
export const call = async (backend, method, path, body?, token?) => {
  const response = await fetch(backend.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
};

/** The body of a call that a test relies on to succeed. */
export const ok = async (pending) => {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
};

/** A signed-in user of the API. Tests move the clock, so an expired token is replaced. */
export const personWith = (backend, firstTokens) => {
  const person = {
    tokens: firstTokens,
    ...firstTokens.member,

    freshToken: async () => {
      const { refreshToken } = person.tokens;
      const refreshed = await call(backend, 'POST', '/auth/refresh', { refreshToken });
      const details = { email: person.email, password: PASSWORD };
      person.tokens = await ok(
        refreshed.status === 200 ? refreshed : call(backend, 'POST', '/auth/login', details),
      );
      return person.tokens.accessToken;
    },
    call: async (method, path, body?) => {
      const response = await call(backend, method, path, body, person.tokens.accessToken);
      if (response.status !== 401) return response;
      return call(backend, method, path, body, await person.freshToken());
    },
    get: (path) => person.call('GET', path),
    post: (path, body) => person.call('POST', path, body),
    patch: (path, body) => person.call('PATCH', path, body),
    put: (path, body) => person.call('PUT', path, body),

    /** A write from the floor, with an id of its own. */
    write: (path, body?) => person.post(path, { id: randomUUID(), ...body }),
    start: (loom, more?) =>
      person.write(`/looms/${loom.id}/status`, { status: 'running', ...more }),
    idle: (loom, more?) => person.write(`/looms/${loom.id}/status`, { status: 'idle', ...more }),
    count: (loom, picks, more?) => person.write('/production', { loomId: loom.id, picks, ...more }),
    startStoppage: async (loom, more?) => {
      const [reason] = await ok(person.get('/stop-reasons'));
      return person.write(`/looms/${loom.id}/stoppages`, {
        kind: 'stop',
        reasonId: reason.id,
        ...more,
      });
    },
    endStoppage: (stoppage, more?) => person.write(`/stoppages/${stoppage.id}/end`, more),

    void: (records, { id }) => person.write(`/${records}/${id}/void`, { note: 'Mistake' }),
    checks: async () => (await ok(person.get('/checks'))).items,
    floor: () => ok(person.get('/floor')),
    detail: (loom) => ok(person.get(`/looms/${loom.id}`)),
    stoppages: async (loom) => (await ok(person.get(`/stoppages?loomId=${loom.id}`))).items,
    alerts: async (query = '') => (await ok(person.get(`/alerts${query}`))).items,
    /** Today's, unless the filters say otherwise. */
    report: (filters?, path = '/reports') => {
      const query = new URLSearchParams({ from: backend.today(), to: backend.today(), ...filters });
      return ok(person.get(`${path}?${query}`));
    },
  };
  return person;
};

/** What a refused call matches. */
export const refused = (status, code) => ({ status, body: { code } });

/** The statuses of calls that were made at once, in rising order. */
export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

/** Gives a person a phone that takes pushes, and returns its token. */
export const aPhone = async (person) => {
  const pushToken = randomUUID();
  await ok(person.patch('/me', { pushToken, pushPlatform: 'android' }));
  return pushToken;
};

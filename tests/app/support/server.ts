import { cleanup } from '@testing-library/react-native';

/** One real server for a test file. Each test starts at 07:00, an hour into shift A. */
export const serverForFile = () => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await backend.startBackend());
  });
  beforeEach(() => server.setTime(backend.at('07:00')));
  afterEach(cleanup);
  afterAll(() => server.stop());
  return server;
};

/** A mill in which L01 is running, and is the operator's for shift A. */
export const aWorkingMill = async (server, options?) => {
  const mill = await server.aMill(options);
  await mill.assign(mill.operator, [mill.loom]);
  await backend.ok(mill.manager.start(mill.loom));
  const storedCounts = async () =>
    (await backend.ok(mill.manager.get(`/production?loomId=${mill.loom.id}`))).items;
  return { ...mill, storedCounts };
};

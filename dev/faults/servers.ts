import { newSecret } from '../../server/src/secrets';
import { inTurn } from '../bench/measure';
import { eventually, startProcess } from '../bench/serverProcess';
import type { Carriers } from './carriers';
import type { Cluster } from './cluster';

/** Production servers on one database, taken in turn as a load balancer would. */
export const startServers = async (ports: number[], cluster: Cluster, carriers: Carriers) => {
  const settings = {
    DATABASE_URL: cluster.url,
    TOKEN_SECRET: newSecret(),
    SMTP_URL: carriers.smtpUrl,
    MAIL_FROM: 'mill@bench.example',
    PUSH_RELAY_URL: carriers.relayUrl,
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: '127.0.0.1',
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
    NODE_EXTRA_CA_CERTS: cluster.certFile,
  };
  const start = (port: number) => startProcess('server/src/main.ts', port, settings);
  const servers = await Promise.all(ports.map(async (port) => ({ port, kill: await start(port) })));

  let turn = 0;
  const surprises: string[] = [];
  return {
    ports,
    /** Refusals other than 503. A client would not try those again. */
    surprises,
    restart: async (index: number, signal: NodeJS.Signals) => {
      const server = inTurn(servers, index);
      await server.kill(signal);
      server.kill = await start(server.port);
    },
    kill: () => Promise.all(servers.map((server) => server.kill())),
    /** Repeats a call until a server acknowledges it, as phones and gateways do. */
    insist: <Result>(call: (port: number) => Promise<Result>) =>
      eventually(() =>
        call(inTurn(ports, (turn += 1))).catch((error: Error) => {
          if (/^(?!503)\d{3} /.test(error.message)) surprises.push(error.message);
          throw error;
        }),
      ),
  };
};

export type Servers = Awaited<ReturnType<typeof startServers>>;

import { execFile, execFileSync } from 'node:child_process';
import { appendFileSync, chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface Certificate {
  cert: string;
  key: string;
}

const outputOf = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

// PostgreSQL refuses to run as root.
const owner = () => {
  const user = process.getuid?.() === 0 ? ['postgres'] : [];
  return { uid: Number(outputOf('id', '-u', ...user)), gid: Number(outputOf('id', '-g', ...user)) };
};

/** A PostgreSQL of the drills' own in a temporary folder. It takes only connections with TLS. */
export const createCluster = async (port: number, { cert, key }: Certificate) => {
  const { uid, gid } = owner();
  const folder = mkdtempSync(join(tmpdir(), 'weftwatch-drills-'));
  chownSync(folder, uid, gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(outputOf('pg_config', '--bindir'), program), ['-D', folder, ...args], {
      uid,
      gid,
      cwd: folder,
    });
  const write = (name: string, content: string) => {
    writeFileSync(join(folder, name), content, { mode: 0o600 });
    chownSync(join(folder, name), uid, gid);
  };

  await run('initdb', '--username=drills');
  write('server.crt', cert);
  write('server.key', key);
  write('pg_hba.conf', 'hostssl all all 127.0.0.1/32 trust');
  appendFileSync(
    join(folder, 'postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nssl = on\n`,
  );

  const certFile = join(folder, 'server.crt');
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', `--mode=${mode}`);
  return {
    url: `postgres://drills@127.0.0.1:${port}/postgres?sslmode=verify-full&sslrootcert=${certFile}`,
    certFile,
    start: () => run('pg_ctl', 'start', '--log=log'),
    stop,
    remove: () => stop('immediate').finally(() => rmSync(folder, { recursive: true })),
  };
};

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

import { connect, createServer, type Socket } from 'node:net';

/** Passes connections on to PostgreSQL. `silence` stops the open ones without closing them. */
export const startCable = (port: number, postgresPort: number) => {
  const open = new Set<Socket>();
  const pass = (from: Socket, to: Socket) => {
    open.add(from);
    from.on('error', () => from.destroy());
    from.once('close', () => open.delete(from) && to.destroy());
    from.pipe(to);
  };
  createServer((server) => {
    const postgres = connect(postgresPort, '127.0.0.1');
    pass(server, postgres);
    pass(postgres, server);
  }).listen(port, '127.0.0.1');

  return {
    silence: () => {
      for (const socket of open) socket.unpipe().resume();
      open.clear();
    },
  };
};

export type Cable = ReturnType<typeof startCable>;

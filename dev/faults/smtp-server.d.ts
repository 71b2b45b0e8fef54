// The package ships no types. This is the part of it that the drills use.
declare module 'smtp-server' {
  import type { EventEmitter } from 'node:events';
  import type { Readable } from 'node:stream';

  export class SMTPServer extends EventEmitter {
    constructor(options: {
      cert: string;
      key: string;
      authOptional: boolean;
      disableReverseLookup: boolean;
      onConnect(session: unknown, done: (error?: Error) => void): void;
      onData(stream: Readable, session: unknown, done: () => void): void;
    });
    listen(port: number, host: string): void;
  }
}

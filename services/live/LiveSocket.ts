import {
  CLOSE_UNAUTHORISED,
  HEARTBEAT_MS,
  type LiveMessage,
} from '@weftwatch/domain/contracts/live';
import { SECOND } from '@weftwatch/domain/time';

import type { Session } from '../api/Session';
import type { AppServices } from '../appServices';
import { Backoff } from '../Backoff';

// A dead socket can look open for an hour, so two missed heartbeats count as its end.
const LONGEST_SILENCE = 2 * HEARTBEAT_MS + SECOND;

interface LiveEvents {
  onMessage(message: LiveMessage): void;
  onLost(): void;
}

/** Keeps one socket to `/live` open, until it is closed. */
export class LiveSocket {
  isReady = false;
  private socket: WebSocket | null = null;
  private isClosed = false;
  private watchdog?: ReturnType<typeof setTimeout>;
  private readonly backoff = new Backoff();

  constructor(
    private readonly services: AppServices,
    private readonly session: Session,
    private readonly events: LiveEvents,
  ) {}

  connect() {
    if (this.socket || this.isClosed) return;
    const { accessToken } = this.session.tokens;
    const socket = this.services.openSocket(`${this.services.apiUrl.replace('http', 'ws')}/live`);
    this.socket = socket;
    this.expectMessage();

    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', accessToken }));
    socket.onmessage = ({ data }) => {
      if (this.socket === socket) this.handleMessage(JSON.parse(data));
    };
    socket.onerror = () => {
      if (this.socket === socket) this.reconnectLater();
    };
    socket.onclose = ({ code }) => {
      if (this.socket !== socket) return;
      // If the refresh fails, the next attempt is refused too and asks for it again.
      if (code === CLOSE_UNAUTHORISED) void Promise.allSettled([this.session.renew(accessToken)]);
      this.reconnectLater();
    };
  }

  close() {
    this.isClosed = true;
    this.backoff.reset();
    this.drop();
  }

  private handleMessage(message: LiveMessage) {
    this.expectMessage();
    if (message.type === 'ready') {
      this.isReady = true;
      this.backoff.reset();
    }
    this.events.onMessage(message);
  }

  private expectMessage() {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.reconnectLater(), LONGEST_SILENCE);
  }

  private reconnectLater() {
    const wasReady = this.isReady;
    this.drop();
    if (wasReady) this.events.onLost();
    this.backoff.schedule(() => this.connect());
  }

  private drop() {
    const { socket } = this;
    clearTimeout(this.watchdog);
    this.socket = null;
    this.isReady = false;
    socket?.close();
  }
}

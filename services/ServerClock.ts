import { SECOND, toIso } from '@weftwatch/domain/time';

import type { AppServices } from './appServices';
import { readValue, saveValue, warnNotSaved } from './storage/savedValues';

const JITTER = 20 * SECOND;

/** The phone's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private offset = 0;
  private lastStamp = 0;

  constructor(private readonly services: AppServices) {}

  async restore() {
    this.offset = (await readValue(this.services.storage, 'clockOffset')) ?? 0;
  }

  now() {
    return this.services.now() + this.offset;
  }

  /** Taken as the answer arrives, so this clock may lag a little but never leads. */
  setFrom(serverTime: string) {
    this.offset = Date.parse(serverTime) - this.services.now();
    saveValue(this.services.storage, 'clockOffset', this.offset).catch(warnNotSaved);
  }

  /** The time for a write. A slow answer can set this clock back, but never reorders two writes. */
  stamp() {
    const now = this.now();
    const isJustBehind = now <= this.lastStamp && this.lastStamp - now < JITTER;
    this.lastStamp = isJustBehind ? this.lastStamp + 1 : now;
    return toIso(this.lastStamp);
  }
}

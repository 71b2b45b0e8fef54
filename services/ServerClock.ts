import { SECOND, toIso } from '@weftwatch/domain/time';

import type { AppServices } from './appServices';
import { readValue, saveValue, warnNotSaved } from './storage/savedValues';

// The most that a slow answer can put this clock behind.
const MOST_LAG = 20 * SECOND;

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

  /** Taken as the answer arrives, so this clock may lag but never leads. `askedAt` is the phone's. */
  setFrom(serverTime: string, askedAt: number) {
    const now = this.services.now();
    // A phone that slept with the answer in hand would otherwise be put back by hours.
    if (now - askedAt >= MOST_LAG) return;
    this.offset = Date.parse(serverTime) - now;
    saveValue(this.services.storage, 'clockOffset', this.offset).catch(warnNotSaved);
  }

  /** The time for a write. A slow answer can set this clock back, but never reorders two writes. */
  stamp() {
    const now = this.now();
    const isJustBehind = now <= this.lastStamp && this.lastStamp - now < MOST_LAG;
    this.lastStamp = isJustBehind ? this.lastStamp + 1 : now;
    return toIso(this.lastStamp);
  }
}

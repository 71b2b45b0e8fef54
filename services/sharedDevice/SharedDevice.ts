import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import type { Crew, CrewMember } from '@weftwatch/domain/contracts/crew';
import { afterWrongPin, isPinLocked, NO_TRIES } from '@weftwatch/domain/pinTries';
import { Refusal } from '@weftwatch/domain/refusal';
import { SECOND } from '@weftwatch/domain/time';

import { i18n } from '@/locales';

import type { Account } from '../api/Account';
import { failureOf } from '../api/failure';
import type { KeptSession } from '../api/KeptSessions';
import { requestTo, withBearer } from '../api/requestTo';
import type { AppServices } from '../appServices';
import { restoreLanguage } from '../language';
import { clearSnapshots } from '../storage/savedSnapshot';
import { readValue, saveValue, warnNotSaved } from '../storage/savedValues';
import { readSecret } from '../storage/stores';
import { isSamePin, newSavedPin, savedPins } from './savedPins';

const CREDENTIAL = 'deviceCredential';
// A PIN that fails here may have just been set, so the server is asked, but only briefly.
const TIME_TO_ASK_AGAIN = 3 * SECOND;

const isUnreachable = (error: unknown) => {
  const status = failureOf(error)?.status;
  return status === 0 || Number(status) >= 500;
};

/** A phone or tablet on which operators take turns, each with a PIN. */
export class SharedDevice {
  private credential: string | null = null;
  private crew: Crew | null = null;
  private readonly pins: ReturnType<typeof savedPins>;

  constructor(
    private readonly services: AppServices,
    private readonly account: Account,
    private readonly onChange: (crew: Crew | null) => void,
  ) {
    this.pins = savedPins(services.secrets);
  }

  get isShared() {
    return this.crew !== null;
  }

  async restore() {
    this.credential = await readSecret(this.services.secrets, CREDENTIAL);
    this.show(this.credential ? await readValue(this.services.storage, 'crew') : null);
  }

  /** It signs out the supervisor or manager who does it. */
  async share(name: string) {
    const { id: deviceId, credential } = await this.account.send(
      requestTo('POST /devices', { name }),
    );
    await this.services.secrets.setItemAsync(CREDENTIAL, credential);
    this.credential = credential;
    await this.keepCrew({ deviceId, deviceName: name, operators: [] });
    await this.account.signOut();
    await clearSnapshots(this.services.storage);
  }

  /** Revokes this device with a supervisor's or manager's tokens, and signs them in. */
  async stopSharing(tokens: Tokens) {
    const revoke = requestTo('PATCH /devices/:id', { revoked: true }, this.crew?.deviceId);
    await this.account.http(withBearer(revoke, tokens.accessToken));
    await this.forget();
    await this.account.signIn(tokens);
  }

  /** Resolves to whether the server answered. */
  async fetchCrew() {
    const { credential } = this;
    if (!credential) return false;
    try {
      const crew = await this.account.http(withBearer(requestTo('GET /crew'), credential));
      // Some captive portals answer in JSON.
      if (crew.deviceId && this.credential === credential) await this.keepCrew(crew);
      return true;
    } catch (error) {
      if (failureOf(error)?.code === 'device_revoked' && this.credential === credential)
        await this.forget();
      return false;
    }
  }

  /** Someone whose PIN this device already knows needs no connection. */
  async switchIn(operator: CrewMember, pin: string, now: number) {
    const { userId, pinSetAt, pinLockedUntil } = operator;
    const kept = this.account.kept.of(userId);
    const saved = await this.pins.read(userId);
    if (!kept || kept.isLeaving || !saved || saved.setAt !== pinSetAt)
      return this.askServer(operator, pin);

    if (isPinLocked(saved.tries, now) || (pinLockedUntil && now < Date.parse(pinLockedUntil)))
      throw new Refusal('pin_locked');
    const isRight = isSamePin(saved, pin);
    await this.pins.save(userId, {
      ...saved,
      tries: isRight ? NO_TRIES : afterWrongPin(saved.tries, now),
    });
    if (isRight) return this.letIn(kept, operator);

    // A supervisor may have given them a new PIN just now.
    await this.askServer(operator, pin, { timeout: TIME_TO_ASK_AGAIN }).catch((error: unknown) => {
      throw isUnreachable(error) ? new Refusal('wrong_pin') : error;
    });
  }

  async switchOut() {
    await this.account.handTo(null, null);
    await restoreLanguage(this.services.storage);
  }

  private async askServer(operator: CrewMember, pin: string, options?: { timeout: number }) {
    const { userId } = operator;
    const { http, kept } = this.account;
    const tokens = await http({
      ...requestTo('POST /auth/pin', { credential: this.credential ?? '', userId, pin }),
      ...options,
    });
    await this.fetchCrew();
    const { pinSetAt } = this.crew?.operators.find((other) => other.userId === userId) ?? operator;
    await this.pins.save(userId, newSavedPin(pin, pinSetAt));
    await kept.letGo(userId);
    await this.letIn(await kept.keep(tokens, { isLeaving: false }), operator);
  }

  private async letIn({ session, member }: KeptSession, { language }: CrewMember) {
    await i18n.changeLanguage(language);
    await this.account.handTo(session, member);
  }

  private async keepCrew(crew: Crew) {
    this.show(crew);
    await saveValue(this.services.storage, 'crew', crew).catch(warnNotSaved);
  }

  private async forget() {
    const { secrets, storage } = this.services;
    const operators = this.crew?.operators ?? [];
    this.credential = null;
    this.show(null);
    await this.account.kept.letGo();
    await this.switchOut();
    await Promise.all([
      secrets.deleteItemAsync(CREDENTIAL),
      storage.removeItem('crew'),
      ...operators.map(({ userId }) => this.pins.remove(userId)),
    ]);
  }

  private show(crew: Crew | null) {
    this.crew = crew;
    this.onChange(crew);
  }
}

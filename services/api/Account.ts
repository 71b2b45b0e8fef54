import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';

import type { AppServices } from '../appServices';
import type { AccountState } from '../redux/account';
import { readValue, saveValue, warnNotSaved } from '../storage/savedValues';
import { readSecret } from '../storage/stores';
import { createHttp, type Send } from './http';
import { KeptSessions } from './KeptSessions';
import type { ApiRequest } from './requestTo';
import { Session } from './Session';

const TOKENS = 'tokens';

type SavedTokens = Omit<Tokens, 'member'> & { userId?: string };

/** Who is using this phone. */
export class Account {
  session: Session | null = null;
  member: Member | null = null;
  readonly kept: KeptSessions;
  /** For the calls that need nobody to be signed in. */
  readonly http: Send;

  constructor(
    private readonly services: AppServices,
    private readonly onChange: (state: AccountState) => Promise<void>,
  ) {
    this.http = createHttp(services);
    this.kept = new KeptSessions(services, this.http, {
      onRenewed: ({ session, member }) => {
        if (session === this.session) void this.handTo(session, member);
      },
      onEnded: ({ session }) => {
        if (session === this.session) void this.handTo(null, null);
        // The user stays, but the outbox must learn that someone's writes can no longer be sent.
        else void this.handTo(this.session, this.member);
      },
    });
  }

  sessionOf(userId: string) {
    return this.member?.userId === userId ? this.session : this.kept.of(userId)?.session;
  }

  /** Hands the phone to someone, or to nobody. Nothing is saved, so it lasts until the app ends. */
  handTo(session: Session | null, member: Member | null) {
    this.session = session;
    this.member = member;
    return this.onChange({ status: session ? 'signedIn' : 'signedOut', member });
  }

  readonly send: Send = (request) => (this.session?.send ?? this.http)(request);

  async restore() {
    const { secrets, storage } = this.services;
    const tokens: SavedTokens | null = JSON.parse((await readSecret(secrets, TOKENS)) ?? 'null');
    const saved = await readValue(storage, 'account');
    await this.kept.restore();
    await this.takeUpOldSignOut();
    // The keychain outlives an uninstall, and a phone can die between the two saves. One person's
    // tokens must never open another's outbox.
    if (tokens && saved && tokens.userId === saved.member?.userId)
      await this.begin({ ...tokens, ...saved });
    else await this.handTo(null, null);
  }

  /** Whoever was signed in to a factory is signed out first. */
  async signIn(tokens: Tokens) {
    if (this.member) await this.signOut();
    await this.save(tokens);
    await this.begin(tokens);
  }

  /** Takes effect at once, with or without a connection. Their waiting writes are still sent. */
  async signOut() {
    const { session, member } = this;
    if (session) await this.kept.keep({ ...session.tokens, member }, { isLeaving: true });
    await this.end();
  }

  /** Makes a call that changes the member, and keeps the member that it returns. */
  async changeMember(request: ApiRequest<Member>) {
    const { session } = this;
    const member = await this.send(request);
    if (this.session !== session) return;
    await this.handTo(session, member);
    if (!this.kept.isStaying(session))
      await saveValue(this.services.storage, 'account', { member }).catch(warnNotSaved);
  }

  /** Release 1.0.0 kept a sign-out that it could not send under this key. */
  private async takeUpOldSignOut() {
    const { secrets } = this.services;
    const refreshToken = await readSecret(secrets, 'unsentSignOut');
    if (!refreshToken) return;
    await this.kept.keep({ accessToken: '', refreshToken, member: null }, { isLeaving: true });
    await secrets.deleteItemAsync('unsentSignOut');
  }

  private async save({ accessToken, refreshToken, member }: Tokens) {
    const { secrets, storage } = this.services;
    const tokens: SavedTokens = { accessToken, refreshToken, userId: member?.userId };
    await secrets.setItemAsync(TOKENS, JSON.stringify(tokens));
    await saveValue(storage, 'account', { member });
  }

  private begin(tokens: Tokens) {
    const session: Session = new Session(this.http, tokens, {
      onRenewed: async (renewed) => {
        if (this.session !== session) return false;
        const [saved] = await Promise.allSettled([
          this.save(renewed),
          this.handTo(session, renewed.member),
        ]);
        return saved.status === 'fulfilled';
      },
      onRevoked: () => {
        if (this.session !== session) return;
        // Someone who has joined on another phone can still send what waits on this one.
        const left = { ...session.tokens, member: this.member };
        Promise.all([this.kept.keep(left, { isLeaving: true }), this.end()]).catch(warnNotSaved);
      },
    });
    return this.handTo(session, tokens.member);
  }

  private async end() {
    await Promise.all([
      this.services.secrets.deleteItemAsync(TOKENS),
      this.services.storage.removeItem('account'),
      this.handTo(null, null),
    ]);
  }
}

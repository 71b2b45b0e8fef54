import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';

import type { AppServices } from '../appServices';
import type { AccountState } from '../redux/account';
import { readValue, saveValue, warnNotSaved } from '../storage/savedValues';
import { readSecret } from '../storage/stores';
import { createHttp, type Send } from './http';
import { requestTo, type ApiRequest } from './requestTo';
import { Session } from './Session';

const TOKENS = 'tokens';
const UNSENT_SIGN_OUT = 'unsentSignOut';

type SavedTokens = Omit<Tokens, 'member'> & { userId?: string };

/** Who is signed in on this phone. */
export class Account {
  session: Session | null = null;
  /** For the calls that need nobody to be signed in. */
  readonly http: Send;

  constructor(
    private readonly services: AppServices,
    private readonly onChange: (state: AccountState) => Promise<void>,
  ) {
    this.http = createHttp(services);
  }

  readonly send: Send = (request) => (this.session?.send ?? this.http)(request);

  async restore() {
    const { secrets, storage } = this.services;
    const tokens: SavedTokens | null = JSON.parse((await readSecret(secrets, TOKENS)) ?? 'null');
    const saved = await readValue(storage, 'account');
    // The keychain outlives an uninstall, and a phone can die between the two saves. One person's
    // tokens must never open another's outbox.
    if (tokens && saved && tokens.userId === saved.member?.userId)
      await this.begin({ ...tokens, ...saved });
    else await this.onChange({ status: 'signedOut', member: null });
  }

  /** Whoever was signed in to a factory is signed out first. */
  async signIn(tokens: Tokens) {
    if ((await readValue(this.services.storage, 'account'))?.member && this.session)
      await this.signOut();
    await this.save(tokens);
    await this.begin(tokens);
  }

  /** Takes effect at once, with or without a connection. */
  async signOut() {
    const refreshToken = this.session?.tokens.refreshToken;
    if (refreshToken)
      await this.services.secrets.setItemAsync(UNSENT_SIGN_OUT, refreshToken).catch(warnNotSaved);
    await this.end();
    void this.sendSignOut();
  }

  /** Until the server hears of a sign-out, it goes on pushing to this phone. */
  async sendSignOut() {
    const { secrets } = this.services;
    const refreshToken = await readSecret(secrets, UNSENT_SIGN_OUT);
    if (!refreshToken) return;
    const [sent] = await Promise.allSettled([
      this.http(requestTo('POST /auth/logout', { refreshToken })),
    ]);
    if (sent.status === 'fulfilled') await secrets.deleteItemAsync(UNSENT_SIGN_OUT);
  }

  /** Makes a call that changes the member, and keeps the member that it returns. */
  async changeMember(request: ApiRequest<Member>) {
    const { session } = this;
    const member = await this.send(request);
    if (this.session !== session) return;
    await this.onChange({ status: 'signedIn', member });
    await saveValue(this.services.storage, 'account', { member }).catch(warnNotSaved);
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
          this.onChange({ status: 'signedIn', member: renewed.member }),
        ]);
        return saved.status === 'fulfilled';
      },
      onRevoked: () => {
        if (this.session === session) this.end().catch(warnNotSaved);
      },
    });
    this.session = session;
    return this.onChange({ status: 'signedIn', member: tokens.member });
  }

  private async end() {
    this.session = null;
    await Promise.all([
      this.services.secrets.deleteItemAsync(TOKENS),
      this.services.storage.removeItem('account'),
      this.onChange({ status: 'signedOut', member: null }),
    ]);
  }
}

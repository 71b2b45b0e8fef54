import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import type { AxiosRequestConfig } from 'axios';

import { failureOf } from './failure';
import type { Send } from './http';
import { requestTo, withBearer } from './requestTo';

interface SessionEvents {
  /** Resolves to whether the tokens are safely on disk. */
  onRenewed(tokens: Tokens): Promise<boolean>;
  onRevoked(): void;
}

const isUnauthorised = (error: unknown) => failureOf(error)?.status === 401;

/** One sign-in. A call made through it is never sent, or repeated, as anyone else. */
export class Session {
  private renewal: Promise<void> | null = null;

  constructor(
    private readonly http: Send,
    public tokens: Omit<Tokens, 'member'>,
    private readonly events: SessionEvents,
  ) {}

  /** A 401 gets one refresh and one more try, and then signs out. */
  readonly send: Send = async <Body>(request: AxiosRequestConfig) => {
    const { accessToken } = this.tokens;
    try {
      return await this.sendOnce<Body>(request);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    await this.renew(accessToken);
    return this.signOutIfRefused(this.sendOnce<Body>(request));
  };

  /** All who were refused with the same token share one refresh. */
  async renew(refusedToken: string) {
    if (refusedToken !== this.tokens.accessToken) return;
    this.renewal ??= this.refresh().finally(() => (this.renewal = null));
    await this.renewal;
  }

  private sendOnce<Body>(request: AxiosRequestConfig) {
    return this.http<Body>(withBearer(request, this.tokens.accessToken));
  }

  private async refresh() {
    const { refreshToken } = this.tokens;
    const tokens = await this.signOutIfRefused(
      this.http(requestTo('POST /auth/refresh', { refreshToken })),
    );
    // Using the new refresh token retires the old one, so it is not used unless it was saved.
    const isSaved = await this.events.onRenewed(tokens);
    this.tokens = isSaved ? tokens : { ...tokens, refreshToken };
  }

  /** Only the server's own 401 ends a session. A lack of network never does. */
  private async signOutIfRefused<Body>(call: Promise<Body>) {
    try {
      return await call;
    } catch (error) {
      if (isUnauthorised(error)) this.events.onRevoked();
      throw error;
    }
  }
}

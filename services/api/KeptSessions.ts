import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import { pick } from 'es-toolkit';
import uuid from 'react-native-uuid';

import type { AppServices } from '../appServices';
import { readValue, saveValue, warnNotSaved, type SavedSession } from '../storage/savedValues';
import { readSecret } from '../storage/stores';
import type { Send } from './http';
import { requestTo } from './requestTo';
import { Session } from './Session';

export interface KeptSession extends SavedSession {
  session: Session;
  /** The server knows of the sign-out, and takes only this session's waiting writes. */
  isSendingOnly?: boolean;
}

interface KeptEvents {
  onRenewed(kept: KeptSession): void;
  onEnded(kept: KeptSession): void;
}

const secretOf = ({ id }: SavedSession) => `session.${id}`;

/** The sessions of those who have signed out but may have writes waiting, and of a shared device's operators. */
export class KeptSessions {
  private all: KeptSession[] = [];

  constructor(
    private readonly services: AppServices,
    private readonly http: Send,
    private readonly events: KeptEvents,
  ) {}

  async restore() {
    this.all = [];
    for (const saved of (await readValue(this.services.storage, 'keptSessions')) ?? []) {
      const refreshToken = await readSecret(this.services.secrets, secretOf(saved));
      if (refreshToken) this.open(saved, { accessToken: '', refreshToken });
    }
  }

  /** The latest. */
  of(userId: string) {
    return this.all.filter(({ member }) => member?.userId === userId).pop();
  }

  get lastStaying() {
    return this.all.filter(({ isLeaving }) => !isLeaving).pop();
  }

  isStaying(session: Session | null) {
    return this.all.some((kept) => kept.session === session && !kept.isLeaving);
  }

  async keep({ member, ...tokens }: Tokens, { isLeaving }: { isLeaving: boolean }) {
    const kept = this.open({ id: uuid.v4(), member, isLeaving }, tokens);
    await this.save(kept, tokens.refreshToken).catch(warnNotSaved);
    return kept;
  }

  /** One operator's, or everyone's. */
  async letGo(userId?: string) {
    for (const kept of this.all) kept.isLeaving ||= !userId || kept.member?.userId === userId;
    await this.saveList().catch(warnNotSaved);
  }

  /** Until the server hears of a sign-out, it goes on pushing to this phone. A failure is tried again later. */
  sendSignOuts(hasWaiting: (userId: string | undefined) => boolean) {
    const signOut = async (kept: KeptSession) => {
      const keepSending = hasWaiting(kept.member?.userId);
      if (keepSending && kept.isSendingOnly) return;
      await this.http(
        requestTo('POST /auth/logout', {
          refreshToken: kept.session.tokens.refreshToken,
          keepSending,
        }),
      );
      kept.isSendingOnly = true;
      if (!keepSending) await this.drop(kept);
    };
    return Promise.allSettled(this.all.filter(({ isLeaving }) => isLeaving).map(signOut));
  }

  private open(saved: SavedSession, tokens: Session['tokens']) {
    const session = new Session(this.http, tokens, {
      onRenewed: async ({ member, refreshToken }) => {
        if (!this.all.includes(kept)) return false;
        kept.member = member;
        this.events.onRenewed(kept);
        const [result] = await Promise.allSettled([this.save(kept, refreshToken)]);
        return result.status === 'fulfilled';
      },
      onRevoked: () => void this.drop(kept).catch(warnNotSaved),
    });
    const kept: KeptSession = { ...saved, session };
    this.all.push(kept);
    return kept;
  }

  private async drop(kept: KeptSession) {
    this.all = this.all.filter((other) => other !== kept);
    this.events.onEnded(kept);
    await this.services.secrets.deleteItemAsync(secretOf(kept));
    await this.saveList();
  }

  private async save(kept: KeptSession, refreshToken: string) {
    await this.services.secrets.setItemAsync(secretOf(kept), refreshToken);
    await this.saveList();
  }

  private saveList() {
    return saveValue(
      this.services.storage,
      'keptSessions',
      this.all.map((kept) => pick(kept, ['id', 'member', 'isLeaving'])),
    );
  }
}

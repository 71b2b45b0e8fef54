import { Refusal } from '@weftwatch/domain/refusal';
import { pick } from 'es-toolkit';
import { AppState } from 'react-native';

import { Account } from './api/Account';
import { api } from './api/api';
import type { AppServices } from './appServices';
import { restoreLanguage } from './language';
import { MemberRuntime } from './MemberRuntime';
import { Outbox } from './outbox/Outbox';
import { savedWrites } from './outbox/savedWrites';
import { WriteOutcomes } from './outbox/WriteOutcomes';
import { accountChanged, type AccountState } from './redux/account';
import { stallChanged } from './redux/connection';
import { crewChanged } from './redux/crew';
import { outboxChanged } from './redux/outbox';
import { createStore, type AppStore } from './redux/store';
import { ServerClock } from './ServerClock';
import { SharedDevice } from './sharedDevice/SharedDevice';
import { clearSnapshots } from './storage/savedSnapshot';
import { warnNotSaved } from './storage/savedValues';

/** The running app below its screens, built once from the services that were handed in. */
export class Runtime {
  readonly account: Account;
  readonly device: SharedDevice;
  readonly store: AppStore;
  readonly clock: ServerClock;
  readonly outbox: Outbox;
  readonly outcomes = new WriteOutcomes();
  /** That of the member who is using the phone or, on a shared device, who used it last. */
  memberRuntime: MemberRuntime | null = null;
  private isStopped = false;

  constructor(readonly services: AppServices) {
    this.account = new Account(services, (state) => this.handleAccountChange(state));
    this.store = createStore({
      send: this.account.send,
      onChanged: () => void this.memberRuntime?.sync.fetch(),
    });
    this.device = new SharedDevice(services, this.account, (crew) =>
      this.store.dispatch(crewChanged(crew)),
    );
    this.clock = new ServerClock(services);
    this.outbox = this.createOutbox();
  }

  /** Opens what is on disk. It needs no network. */
  async restore() {
    await restoreLanguage(this.services.storage);
    await this.clock.restore();
    await this.outbox.open();
    await this.device.restore();
    await this.account.restore();
  }

  /** Follows the network and the app's place on screen. Returns how to stop everything. */
  watch() {
    this.isStopped = false;
    const wake = () => {
      this.memberRuntime?.wake();
      this.sendWhatWaits();
    };
    const stopWatchingNetwork = this.services.network.onChange(wake);
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return this.memberRuntime?.save();
      this.store.dispatch(api.internalActions.onFocus());
      wake();
    });

    return () => {
      this.isStopped = true;
      stopWatchingNetwork();
      appState.remove();
      this.closeMemberRuntime();
      this.outbox.close();
    };
  }

  private createOutbox() {
    const { account, store } = this;
    return new Outbox({
      disk: savedWrites(this.services.storage),
      author: () => {
        if (!account.member) throw new Refusal('not_signed_in');
        return pick(account.member, ['userId', 'shownName', 'role']);
      },
      senderFor: (userId) => account.sessionOf(userId)?.send,
      isReached: () => store.getState().connection.isReached === true,
      onStall: (isStalled) => store.dispatch(stallChanged(isStalled)),
      onChange: (writes) => store.dispatch(outboxChanged(writes)),
      onAttempt: (write, attempt) => {
        if (attempt.outcome === 'sent') this.memberRuntime?.sync.takeReply(write, attempt.result);
        const isOwn = write.author.userId === account.member?.userId;
        if (isOwn || attempt.outcome === 'waiting') this.outcomes.report(write, attempt);
      },
      onPause: (isAnyWaiting) => {
        if (this.memberRuntime) this.memberRuntime.afterSending({ wentThrough: !isAnyWaiting });
        else this.outbox.forgetSent();
        this.sendSignOuts();
      },
    });
  }

  private sendWhatWaits() {
    if (this.isStopped || this.store.getState().account.status === 'loading') return;
    this.outbox.resume();
    this.sendSignOuts();
  }

  /** A session stays for a write that is only held back, since that may yet be sent. */
  private sendSignOuts() {
    const { outbox } = this.store.getState();
    void this.account.kept.sendSignOuts((userId) =>
      outbox.some(({ author, refusal }) => author.userId === userId && !refusal),
    );
  }

  private closeMemberRuntime() {
    this.memberRuntime?.close();
    this.memberRuntime = null;
  }

  /** Between two operators, a shared device keeps its floor current for whoever comes next. */
  private keepsMemberRuntime({ member }: AccountState) {
    const { session, kept } = this.account;
    const itsSession = this.memberRuntime?.parts.session ?? null;
    return session ? itsSession === session && member !== null : kept.isStaying(itsSession);
  }

  private async handleAccountChange(state: AccountState) {
    const { services, store, clock, device } = this;
    const { session, kept } = this.account;

    if (device.isShared) this.memberRuntime?.save();
    if (!this.keepsMemberRuntime(state)) this.closeMemberRuntime();

    const floorOwner = session ? { session, member: state.member } : kept.lastStaying;
    if (floorOwner?.member && !this.memberRuntime && !this.isStopped) {
      this.memberRuntime = new MemberRuntime(
        { services, store, clock, session: floorOwner.session },
        floorOwner.member,
        this.outbox,
      );
      await this.memberRuntime.open();
      if (this.account.session !== session) return;
    }

    store.dispatch(accountChanged(state));
    this.sendWhatWaits();
    if (!session) {
      store.dispatch(api.util.resetApiState());
      services.sharing.removeFiles().catch(warnNotSaved);
    }
    if (!state.member && !device.isShared) await clearSnapshots(services.storage);
  }
}

import { AppState } from 'react-native';

import { Account } from './api/Account';
import { api } from './api/api';
import type { AppServices } from './appServices';
import { restoreLanguage } from './language';
import { WriteOutcomes } from './outbox/WriteOutcomes';
import { accountChanged, type AccountState } from './redux/account';
import { createStore, type AppStore } from './redux/store';
import { ServerClock } from './ServerClock';
import { clearSnapshots } from './storage/savedSnapshot';
import { MemberRuntime } from './MemberRuntime';

/** The running app below its screens, built once from the services that were handed in. */
export class Runtime {
  readonly account: Account;
  readonly store: AppStore;
  readonly clock: ServerClock;
  readonly outcomes = new WriteOutcomes();
  /** `null` unless a member is signed in. */
  ofMember: MemberRuntime | null = null;
  private isStopped = false;

  constructor(readonly services: AppServices) {
    this.account = new Account(services, (state) => this.handleAccountChange(state));
    this.store = createStore({
      send: this.account.send,
      onChanged: () => void this.ofMember?.sync.fetch(),
    });
    this.clock = new ServerClock(services);
  }

  get outbox() {
    if (!this.ofMember) throw new Error('Only a signed-in member has an outbox');
    return this.ofMember.outbox;
  }

  /** Opens what is on disk. It needs no network. */
  async restore() {
    await restoreLanguage(this.services.storage);
    await this.clock.restore();
    await this.account.restore();
  }

  /** Follows the network and the app's place on screen. Returns how to stop everything. */
  watch() {
    this.isStopped = false;
    const wake = () => {
      this.ofMember?.wake();
      void this.account.sendSignOut();
    };
    const stopWatchingNetwork = this.services.network.onChange(wake);
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return this.ofMember?.save();
      this.store.dispatch(api.internalActions.onFocus());
      wake();
    });

    return () => {
      this.isStopped = true;
      stopWatchingNetwork();
      appState.remove();
      this.closeMemberRuntime();
    };
  }

  private closeMemberRuntime() {
    this.ofMember?.close();
    this.ofMember = null;
  }

  private async handleAccountChange(state: AccountState) {
    const { services, store, clock } = this;
    const { session } = this.account;
    if (this.ofMember?.parts.session !== session || !state.member) this.closeMemberRuntime();

    if (session && state.member && !this.ofMember && !this.isStopped) {
      this.ofMember = new MemberRuntime(
        { services, store, clock, session },
        state.member,
        this.outcomes.report,
      );
      await this.ofMember.open();
      if (this.account.session !== session) return;
    }
    store.dispatch(accountChanged(state));
    if (!state.member) await clearSnapshots(services.storage);
  }
}

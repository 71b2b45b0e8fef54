import type { Role } from '@weftwatch/domain/contracts/members';

import type { Translation } from '../../locales/en';
import { DEMO_PIN, demoLogins } from '../demo/logins';
import type { Hand } from './hand';

/** A newcomer has signed up, and a founder has also created an empty factory. */
export type Visitor = Role | 'nobody' | 'newcomer' | 'founder';

/** A label to tap, or something else to do. */
type Step = string | RegExp | ((hand: Hand) => Promise<unknown>);

const loom = (code: string) => new RegExp(`^${code} · `);
const type = (label: string, text: string) => (hand: Hand) => hand.type(label, text);
const key = (digits: string) => (hand: Hand) => hand.key(digits);
const scroll = (points: number) => (hand: Hand) => hand.scroll(points);
const goOffline = (hand: Hand) => hand.goOffline();

/** Each picture, as the steps that lead to it from the visitor's first screen. */
export const tour = (t: Translation): Record<Visitor, Record<string, Step[]>> => {
  const manualHall = (hand: Hand) => hand.tap(t.floor.filterByHall, 'Hall C');
  const settings = t.settings.title;
  // Sharing a device ends its session, so these pictures each sign in for themselves.
  const share = [
    type(t.signIn.email, demoLogins.supervisor.email),
    type(t.signIn.password, demoLogins.supervisor.password),
    t.signIn.title,
    settings,
    t.devices.title,
    t.devices.share,
    type(t.settings.name, 'Hall A tablet'),
    t.devices.shareConfirm,
  ];
  const raiseIssue = [`${t.quality.title}: A01`, 'Oil stain', key('3'), t.quality.raise];
  const { actions } = t.floor;
  const earnings = [t.reports.title, t.earnings.title];
  const week = [t.reports.title, t.reports.period.week];

  return {
    nobody: {
      'sign-in': [],
      'sign-in-refused': [
        type(t.signIn.email, 'nobody@demo.test'),
        type(t.signIn.password, 'wrong'),
        t.signIn.title,
      ],
      'sign-up': [t.signIn.signUp, t.signIn.createAccount],
      'forgot-password': [t.signIn.forgot],
      'reset-password': [
        t.signIn.forgot,
        type(t.signIn.email, `${Date.now()}@demo.test`),
        t.signIn.sendCode,
      ],
      'accept-invite': [t.signIn.haveInvite],
      'join-by-code': [t.signIn.haveCode, key('0471193')],
      names: share,
      pin: [...share, 'Ravi Patel', key('12')],
      'shared-my-looms': [...share, 'Ravi Patel', key(DEMO_PIN), t.devices.open],
    },
    newcomer: {
      'create-factory': [],
      'time-zone': [t.factory.timeZone, type(t.common.search, 'asia/k')],
    },
    founder: {
      'floor-empty': [],
      'looms-empty': [t.looms.add],
      'add-looms': [t.looms.add, t.looms.add],
      'shifts-empty': [settings, t.shifts.title],
      'alerts-empty': [t.alerts.title],
      'reports-empty': [t.reports.title],
      'gateway-credential': [
        settings,
        t.gateways.title,
        t.gateways.add,
        type(t.settings.name, 'Hall A'),
        t.gateways.create,
      ],
    },
    manager: {
      floor: [],
      'floor-manual-hall': [manualHall],
      'floor-actions': [actions],
      overview: [t.floor.overview],
      'go-to-loom': [t.floor.jump, key('1')],
      'to-do': [new RegExp(`^${t.floor.toDo}`)],
      'handover-note': [actions, t.brief.handover],
      'change-style': [actions, t.styles.change, t.beams.style, 'Satin 75D', /^A02, /, /^A03, /],
      'past-shift': [loom('A02'), t.common.stepBack],
      'past-beams': [loom('A02'), t.beams.past],
      'loom-detail': [loom('A02')],
      'loom-charts': [loom('A02'), scroll(640)],
      'loom-beam': [loom('A02'), scroll(3000)],
      'start-stoppage': [
        manualHall,
        loom('C01'),
        t.stoppages.start,
        'Weft break',
        t.stoppages.earlier,
        scroll(900),
      ],
      'log-production': [
        manualHall,
        loom('C01'),
        t.production.title,
        type(t.production.label.picks, '2,700'),
      ],
      'earlier-count': [manualHall, loom('C01'), t.production.title, t.production.earlierShift],
      'is-this-right': [
        manualHall,
        loom('C01'),
        t.production.title,
        type(t.production.label.picks, '900000'),
        t.common.save,
      ],
      'load-beam': [manualHall, loom('C01'), t.beams.load],
      counts: [manualHall, loom('C05'), t.entries.title],
      stoppages: [loom('A02'), t.entries.title],
      'void-stoppage': [loom('A02'), t.entries.title, 'Weft break', t.entries.void],
      'stoppage-choices': [loom('A02'), t.entries.title, 'Weft break'],
      'correct-stoppage': [
        loom('A02'),
        t.entries.title,
        'Weft break',
        t.entries.correct,
        scroll(900),
      ],
      'correct-panel': [manualHall, loom('C03'), t.entries.title, / × \d+/, t.entries.correct],
      'needs-reason': [actions, t.stoppages.needsReason],
      'give-reason': [actions, t.stoppages.needsReason, /^\d\d:\d\d–/],
      'running-out': [actions, t.beams.runningOut],
      'stop-hall': [actions, t.powerCuts.title],
      assignments: [actions, t.floor.assignLooms, /^A02, /, /^A03, /],
      handover: [
        actions,
        t.floor.assignLooms,
        /^C01, /,
        t.assignments.assign_one.replace('{{count}}', '1'),
        t.common.search,
        type(t.common.search, 'Ravi'),
        'Ravi Patel',
      ],
      alerts: [t.alerts.title],
      alert: [t.alerts.title, /A06/],
      brief: [t.reports.title, t.brief.title],
      'style-report': [...week, t.styles.compare, t.styles.warpLots],
      earnings,
      'close-period': [...earnings, t.earnings.close],
      advance: [...earnings, t.earnings.adjust],
      slip: [...earnings, 'Ravi Patel'],
      'piece-rates': [settings, t.earnings.rates],
      'piece-rate': [settings, t.earnings.rates, t.earnings.addRate],
      styles: [settings, t.styles.title],
      style: [settings, t.styles.title, 'Satin 75D'],
      reports: week,
      'reports-losses': [...week, scroll(800)],
      'reports-days': [...week, scroll(1600)],
      'reports-operators': [...week, scroll(2400)],
      'reports-dates': [t.reports.title, t.reports.period.chosen],
      'reports-offline': [goOffline, t.reports.title],
      export: [...week, t.reports.export],
      analytics: [...week, t.analytics.title],
      'to-check': [...week, t.checks.title],
      'missing-count': [...week, t.checks.title, `C06 · ${t.checks.kind.missing_count}`],
      'all-hours': [settings, t.shifts.title, t.shifts.allHours],
      'edit-loom': [settings, t.looms.title, 'C07'],
      gateways: [settings, t.gateways.title],
      settings: [settings],
      looms: [settings, t.looms.title],
      'edit-shift': [settings, t.shifts.title, /^06:00/],
      'days-off': [settings, t.daysOff.title, t.daysOff.add],
      'stop-reasons': [settings, t.stopReasons.title, 'Warp break'],
      'defect-types': [settings, t.defectTypes.title],
      users: [settings, t.users.title],
      member: [settings, t.users.title, 'Imran Shaikh'],
      'add-operators': [
        settings,
        t.users.title,
        t.users.addByName,
        type(t.users.names, 'Asha Vasava\nAnita Rathod\nMohan Das, 104'),
      ],
      operator: [settings, t.users.title, 'Anita Rathod'],
      'join-code': [settings, t.users.title, 'Anita Rathod', t.users.showCode],
      devices: [settings, t.devices.title],
      rotation: [
        settings,
        t.assignments.title,
        new RegExp(t.rotation.next.replace('{{day}}', '.*')),
      ],
      invite: [settings, t.users.title, t.users.invite],
      gateway: [settings, t.gateways.title, 'Hall B (simulated)', scroll(900)],
      'gateway-looms': [settings, t.gateways.title, /Hall A/, t.gateways.chooseLooms],
      'alert-rules': [settings, t.alertRules.title],
    },
    supervisor: {
      'settings-read-only': [settings],
      'shift-end-counts': [t.shiftEnd.title, key('2400')],
    },
    operator: {
      'my-looms': [],
      'my-looms-stop': [`${t.myLooms.stop}: C06`, 'Warp break'],
      'my-looms-count': [`${t.myLooms.count}: C06`, key('2500')],
      'my-looms-reading': [`${t.myLooms.count}: C07`, key('12')],
      'my-looms-quality': [`${t.quality.title}: A01`, 'Oil stain', key('3')],
      'my-looms-offline': [goOffline, ...raiseIssue],
      'not-sent': [
        goOffline,
        ...raiseIssue,
        new RegExp(t.connection.waitingCount.replace('{{total}}', '1')),
      ],
      profile: [t.profile.title],
      'my-earnings': [t.profile.title, t.earnings.mine],
      'change-password': [t.profile.title, t.profile.changePassword],
    },
  };
};

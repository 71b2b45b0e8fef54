import type { LoomStatus } from '@weftwatch/domain/contracts/looms';
import { starterKeyOf, type starterReasons } from '@weftwatch/domain/starterLists';

import type { ToneName } from '@/constants/theme';

import type { IconName } from './Icon';

/** Each has its own outline, so that statuses can be told apart without colour. */
export const statusIcons: Record<LoomStatus, IconName> = {
  running: 'play',
  stopped: 'pause',
  breakdown: 'alert',
  idle: 'sleep',
  offline: 'wifi-off',
};

export const toneIcons: Record<ToneName, IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  neutral: 'information-outline',
};

const reasonIcons: Record<string, IconName> = {
  warpBreak: 'arrow-split-horizontal',
  weftBreak: 'arrow-split-vertical',
  selvedge: 'border-left-variant',
  beamChange: 'paper-roll-outline',
  noWeft: 'timer-sand',
  cleaning: 'broom',
  mechanical: 'wrench-outline',
  electrical: 'flash-outline',
  powerCut: 'power-plug-off-outline',
  other: 'dots-horizontal',
} satisfies Record<keyof typeof starterReasons, IconName>;

/** Only the starter stop reasons have one. */
export const starterIconOf = (label: string) => reasonIcons[starterKeyOf(label) ?? ''];

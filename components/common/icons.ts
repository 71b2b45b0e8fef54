import type { LoomStatus } from '@weftwatch/domain/contracts/looms';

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

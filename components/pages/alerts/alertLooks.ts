import type { Alert } from '@weftwatch/domain/contracts/alerts';

import type { IconName } from '@/components/common/Icon';
import { statusIcons } from '@/components/common/icons';
import { statusTones, tones, type Tone } from '@/constants/theme';

export const typeLooks: Record<Alert['type'], { icon: IconName; iconTone: Tone }> = {
  stoppage: { icon: statusIcons.stopped, iconTone: statusTones.stopped },
  breakdown: { icon: statusIcons.breakdown, iconTone: statusTones.breakdown },
  offline: { icon: statusIcons.offline, iconTone: statusTones.offline },
  quality: { icon: 'texture-box', iconTone: tones.info },
};

export const stateTones: Record<Alert['state'], Tone> = {
  open: tones.error,
  acknowledged: tones.info,
  resolved: tones.success,
};

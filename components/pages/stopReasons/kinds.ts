import { stoppageKindSchema, type StoppageKind } from '@weftwatch/domain/contracts/stopReasons';

import { statusIcons } from '@/components/common/icons';
import { statusTones } from '@/constants/theme';
import { i18n } from '@/locales';

export const kindOptions = () =>
  stoppageKindSchema.options.map((value) => ({ value, label: i18n.t(`stoppages.kind.${value}`) }));

/** A row's icon for a kind of stoppage: that of the status which it brings. */
export const kindLook = (kind: StoppageKind) => {
  const status = kind === 'stop' ? 'stopped' : 'breakdown';
  return { icon: statusIcons[status], iconTone: statusTones[status] };
};

import type { Role } from '@weftwatch/domain/contracts/members';

import type { IconName } from '@/components/common/Icon';
import { i18n } from '@/locales';

export const roleIcons: Record<Role, IconName> = {
  manager: 'account-tie',
  supervisor: 'account-eye',
  operator: 'account-hard-hat',
};

export const roleField = () => ({
  label: i18n.t('users.roleLabel'),
  hint: i18n.t('users.roleHint'),
  options: (['operator', 'supervisor', 'manager'] as const).map((value) => ({
    value,
    label: i18n.t(`users.role.${value}`),
  })),
});

import { newFactorySchema } from '@weftwatch/domain/contracts/factory';

import { i18n } from '@/locales';
import { typedDecimal } from '@/utils/typedFields';

// The words, keyboard and autofill of the fields that several forms share.

export const emailField = () =>
  ({
    label: i18n.t('signIn.email'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  }) as const;

export const nameField = () =>
  ({ label: i18n.t('signIn.name'), autoComplete: 'name', autoCapitalize: 'words' }) as const;

export const passwordField = () =>
  ({ label: i18n.t('signIn.password'), password: true, autoComplete: 'current-password' }) as const;

export const newPasswordField = () =>
  ({
    label: i18n.t('signIn.newPassword'),
    hint: i18n.t('signIn.passwordHint'),
    password: true,
    autoComplete: 'new-password',
  }) as const;

export const factoryNameField = () =>
  ({ label: i18n.t('factory.name'), autoCapitalize: 'words' }) as const;

export const targetField = () =>
  ({
    label: i18n.t('factory.target'),
    hint: i18n.t('factory.targetHint'),
    inputMode: 'decimal',
  }) as const;

export const factoryFormSchema = newFactorySchema.extend({
  targetEfficiencyPct: typedDecimal.pipe(newFactorySchema.shape.targetEfficiencyPct),
});

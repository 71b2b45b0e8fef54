import { signInSchema } from '@weftwatch/domain/contracts/accounts';
import { joinSchema } from '@weftwatch/domain/contracts/crew';
import { JOIN_CODE_DIGITS } from '@weftwatch/domain/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { SideBySide } from '@/components/common/SideBySide';
import { DigitsSheet } from '@/components/layout/DigitsSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { UnsentNotices } from '@/components/pages/outbox/UnsentNotices';
import { emailField, passwordField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { signInBy } from '@/components/pages/signIn/services/api';
import { Welcome } from '@/components/pages/signIn/Welcome';
import type { ScreenProps } from '@/constants/routes';
import { currentLanguage, chooseLanguage } from '@/services/language';
import { useRuntime } from '@/services/useRuntime';
import { inGroups } from '@/utils/numbers';

export const SignInScreen = ({ navigation, route }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const [isJoining, setIsJoining] = useState(false);
  const form = useSaveForm(
    signInSchema,
    { email: '', password: '' },
    signInBy(account, 'POST /auth/login'),
  );

  const { setValue } = form;
  const knownEmail = route.params?.email;

  useEffect(() => {
    if (knownEmail) setValue('email', knownEmail);
  }, [knownEmail, setValue]);

  const join = async (code: string) => {
    await signInBy(account, 'POST /auth/join')({ code });
    // Many phones are left in English by people who do not read it.
    if (account.member && currentLanguage() === 'en')
      await chooseLanguage(services.storage, account.member.language);
  };

  return (
    <FormScreen form={form} submitLabel={t('signIn.title')}>
      <Welcome />
      <UnsentNotices />
      <Button
        label={t('signIn.haveCode')}
        icon="dialpad"
        variant="secondary"
        onPress={() => setIsJoining(true)}
      />
      <FormField control={form.control} name="email" {...emailField()} />
      <FormField
        control={form.control}
        name="password"
        {...passwordField()}
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <Button
        label={t('signIn.forgot')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <SideBySide>
        <Button
          label={t('signIn.haveInvite')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('AcceptInvite', { token: '' })}
        />
        <Button
          label={t('signIn.signUp')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('SignUp')}
        />
      </SideBySide>
      {isJoining && (
        <DigitsSheet
          title={t('users.joinCode')}
          subtitle={t('signIn.codeHint')}
          label={t('users.joinCode')}
          saveLabel={t('signIn.join')}
          field={joinSchema.shape.code}
          maxLength={JOIN_CODE_DIGITS}
          show={inGroups}
          onSave={join}
          onClose={() => setIsJoining(false)}
        />
      )}
    </FormScreen>
  );
};

import { acceptInviteSchema, type InvitePreview } from '@weftwatch/domain/contracts/accounts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { nameField, newPasswordField } from '@/components/pages/signIn/fields';
import { FormScreen } from '@/components/pages/signIn/FormScreen';
import { readInvite, signInBy } from '@/components/pages/signIn/services/api';
import { useInvitePreview } from '@/components/pages/signIn/useInvitePreview';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

export const AcceptInviteScreen = ({ navigation, route }: ScreenProps<'AcceptInvite'>) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const member = useMember();
  const { ask, sheet: questionSheet } = useQuestion();

  const describe = ({ factoryName, role }: InvitePreview) =>
    t('signIn.invitedTo', { factoryName, role: t(`users.role.${role}`) });
  const maySwitch = async (name: string, token: string) =>
    ask({
      title: describe(await readInvite(account, token)),
      message: t('signIn.switchMessage', { name }),
      confirmLabel: t('signIn.switchConfirm'),
      cancelLabel: t('common.cancel'),
    });

  const form = useSaveForm(
    acceptInviteSchema,
    { ...route.params, name: '', password: '' },
    async (input) => {
      if (member && !(await maySwitch(member.name, input.token))) return;
      await signInBy(account, 'POST /auth/accept-invite')(input);
    },
  );
  const invite = useInvitePreview(
    useWatch({ control: form.control, name: 'token' }),
    form.formState.submitCount,
  );

  return (
    <FormScreen
      title={t('signIn.inviteTitle')}
      intro={t('signIn.inviteIntro')}
      form={form}
      submitLabel={t('signIn.join')}
    >
      {invite?.used === false && <Notice title={describe(invite)} message={invite.email} />}
      {invite?.used && (
        <Notice
          tone="warning"
          message={t('signIn.inviteUsed', { email: invite.email })}
          action={
            account.session
              ? undefined
              : {
                  label: t('signIn.title'),
                  onPress: () => navigation.popTo('SignIn', { email: invite.email }),
                }
          }
        />
      )}
      <FormField
        control={form.control}
        name="token"
        label={t('signIn.token')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={form.control} name="name" {...nameField()} />
      <FormField control={form.control} name="password" {...newPasswordField()} />
      {questionSheet}
    </FormScreen>
  );
};

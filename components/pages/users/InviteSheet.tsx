import { newInviteSchema, type Invite } from '@weftwatch/domain/contracts/accounts';
import { useTranslation } from 'react-i18next';

import { FieldNote } from '@/components/common/FieldNote';
import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { toast } from '@/components/common/toast';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { DestructiveButton } from '@/components/pages/settings/DestructiveButton';
import { emailField } from '@/components/pages/signIn/fields';

import { roleField } from './roles';
import { useEditInviteMutation, useSendInviteMutation } from './services/api';

interface InviteSheetProps {
  /** A pending invite, to resend or revoke. */
  invite?: Invite;
  /** An operator who was added by name, and is to get an e-mail. */
  userId?: string;
  onClose: () => void;
}

export const InviteSheet = ({ invite, userId = invite?.userId, onClose }: InviteSheetProps) => {
  const { t } = useTranslation();
  const [send] = useSendInviteMutation();
  const [edit] = useEditInviteMutation();
  const form = useSaveForm(
    newInviteSchema,
    invite ?? { email: '', role: 'operator', userId },
    async (input) => {
      await send(input).unwrap();
      toast.success(t('users.inviteSent'), input.email);
      onClose();
    },
  );

  const { errors } = form.formState;

  return (
    <FormSheet
      title={t(invite ? 'users.pendingInvite' : 'users.invite')}
      subtitle={invite?.email ?? t('users.inviteHint')}
      form={form}
      saveLabel={t(invite ? 'users.resend' : 'users.send')}
      onClose={onClose}
    >
      {!invite && (
        <FormField control={form.control} name="email" {...emailField()} autoComplete="off" />
      )}
      {!userId && <FormChoice control={form.control} name="role" {...roleField()} />}
      {/* An invite that is sent again has no email field to show its error beside. */}
      {invite && errors.email && (
        <FieldNote label={t('signIn.email')} error={errors.email.message} />
      )}
      {userId && errors.role && (
        <FieldNote label={t('users.roleLabel')} error={errors.role.message} />
      )}
      {invite && (
        <DestructiveButton
          label={t('users.revoke')}
          question={t('users.revokeTitle')}
          message={t('users.revokeMessage', { email: invite.email })}
          action={() => edit({ id: invite.id, revoked: true }).unwrap().then(onClose)}
        />
      )}
    </FormSheet>
  );
};

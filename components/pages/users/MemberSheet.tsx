import { memberSchema, type Member } from '@weftwatch/domain/contracts/members';
import { worksLooms } from '@weftwatch/domain/permissions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { FormSwitch } from '@/components/common/FormSwitch';
import { FormToggles } from '@/components/common/FormToggles';
import { SideBySide } from '@/components/common/SideBySide';
import { FormSheet } from '@/components/layout/FormSheet';
import { useQuestion } from '@/components/layout/useQuestion';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { DestructiveButton } from '@/components/pages/settings/DestructiveButton';
import { useShiftsQuery } from '@/components/pages/shifts/services/api';
import { localName } from '@/locales';
import { useMember } from '@/services/redux/hooks';

import { languageOptions } from '../profile/LanguageSheet';
import { OperatorAccess } from './OperatorAccess';
import { roleField } from './roles';
import { useEditMemberMutation } from './services/api';

const schema = memberSchema.pick({
  name: true,
  staffNumber: true,
  language: true,
  fitter: true,
  role: true,
  shiftIds: true,
});

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export const MemberSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditMemberMutation();
  const isMe = useMember()?.userId === member.userId;
  const { ask, sheet: questionSheet } = useQuestion();

  const mayStepDown = () =>
    ask({
      title: t('users.stepDownTitle'),
      message: t('users.stepDownMessage'),
      confirmLabel: t('users.stepDownConfirm'),
    });
  const form = useSaveForm(schema, member, async (_values, changed) => {
    if (isMe && changed.role && !(await mayStepDown())) return;
    await edit({ id: member.userId, ...(!member.active && { active: true }), ...changed }).unwrap();
    onClose();
  });
  const { role, fitter } = useWatch({ control: form.control });
  const shifts = (useShiftsQuery().data ?? []).filter(
    ({ id, retired }) => !retired || member.shiftIds.includes(id),
  );

  return (
    <>
      <FormSheet
        title={member.shownName}
        subtitle={member.email ?? undefined}
        form={form}
        saveLabel={member.active ? undefined : t('settings.bringBack')}
        onClose={onClose}
      >
        {worksLooms(member) && <OperatorAccess member={member} />}
        <SideBySide>
          <FormField
            control={form.control}
            name="name"
            label={t('settings.name')}
            autoCapitalize="words"
          />
          <FormField
            control={form.control}
            name="staffNumber"
            label={t('users.staffNumber')}
            autoCorrect={false}
          />
        </SideBySide>
        {worksLooms(member) && (
          <FormChoice
            control={form.control}
            name="language"
            label={t('profile.language')}
            options={languageOptions}
          />
        )}
        {member.email && <FormChoice control={form.control} name="role" {...roleField()} />}
        <FormSwitch
          control={form.control}
          name="fitter"
          title={t('repairs.fitter')}
          subtitle={t('repairs.fitterHint')}
        />
        {(role === 'supervisor' || fitter) && shifts.length > 0 && (
          <FormToggles
            control={form.control}
            name="shiftIds"
            label={t('users.shifts')}
            hint={t('users.shiftsHint')}
            options={shifts.map(({ id, name }) => ({ value: id, label: localName(name) }))}
          />
        )}
        {member.active && (
          <DestructiveButton
            label={t('users.remove')}
            question={t('users.removeTitle', { name: member.shownName })}
            message={t('users.removeMessage')}
            action={() => form.submitWith({ active: false })}
          />
        )}
      </FormSheet>
      {questionSheet}
    </>
  );
};

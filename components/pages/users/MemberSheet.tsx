import { memberSchema, type Member, type MemberChange } from '@weftwatch/domain/contracts/members';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/common/Field';
import { FormChoice } from '@/components/common/FormChoice';
import { Toggles } from '@/components/common/Toggles';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { DestructiveButton } from '@/components/pages/settings/DestructiveButton';
import { useShiftsQuery } from '@/components/pages/shifts/services/api';

import { roleOptions } from './roles';
import { useEditMemberMutation } from './services/api';

const schema = memberSchema.pick({ role: true, shiftIds: true });

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export const MemberSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation();
  const [edit] = useEditMemberMutation();
  const save = (change: MemberChange) =>
    edit({ id: member.userId, ...change })
      .unwrap()
      .then(onClose);
  const form = useSaveForm(schema, member, (change) => save({ ...change, active: true }));
  const role = useWatch({ control: form.control, name: 'role' });
  const shifts = (useShiftsQuery().data ?? []).filter(
    ({ id, retired }) => !retired || member.shiftIds.includes(id),
  );

  return (
    <FormSheet
      title={member.name}
      subtitle={member.email}
      form={form}
      saveLabel={member.active ? undefined : t('settings.bringBack')}
      onClose={onClose}
    >
      <FormChoice
        control={form.control}
        name="role"
        label={t('users.roleLabel')}
        hint={t('users.roleHint')}
        options={roleOptions()}
      />
      {role === 'supervisor' && shifts.length > 0 && (
        <Controller
          control={form.control}
          name="shiftIds"
          render={({ field }) => (
            <Field label={t('users.shifts')} hint={t('users.shiftsHint')}>
              <Toggles
                options={shifts.map(({ id, name }) => ({ value: id, label: name }))}
                values={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      {member.active && (
        <DestructiveButton
          label={t('users.remove')}
          question={t('users.removeTitle', { name: member.name })}
          message={t('users.removeMessage')}
          action={() => save({ active: false })}
        />
      )}
    </FormSheet>
  );
};

import { newOperatorsSchema } from '@weftwatch/domain/contracts/crew';
import { languageSchema } from '@weftwatch/domain/contracts/members';
import { nameKey } from '@weftwatch/domain/names';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormChoice } from '@/components/common/FormChoice';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useStableIds } from '@/components/layout/useStableIds';
import { currentLanguage } from '@/services/language';

import { languageOptions } from '../profile/LanguageSheet';
import { readNames } from './readNames';
import { useAddOperatorsMutation, useMembersQuery } from './services/api';

const schema = z.object({
  operators: z.string().transform((text, context) => {
    const operators = readNames(text);
    const [issue] = newOperatorsSchema.shape.operators.safeParse(operators).error?.issues ?? [];
    if (issue) context.addIssue(issue.message);
    return operators;
  }),
  language: languageSchema,
});

interface AddOperatorsSheetProps {
  onClose: () => void;
}

export const AddOperatorsSheet = ({ onClose }: AddOperatorsSheetProps) => {
  const { t } = useTranslation();
  const [add] = useAddOperatorsMutation();
  const members = useMembersQuery().data ?? [];
  const idOf = useStableIds();

  const form = useSaveForm(
    schema,
    { operators: '', language: currentLanguage() },
    async ({ operators, language }) => {
      await add({
        operators: operators.map((operator, place) => ({
          ...operator,
          language,
          id: idOf(`${place} ${operator.name}`),
        })),
      }).unwrap();
      onClose();
    },
  );
  const names = readNames(useWatch({ control: form.control, name: 'operators' })).map(
    ({ name }) => name,
  );
  const known = names.filter((name) =>
    members.some((member) => nameKey(member.name) === nameKey(name)),
  );

  return (
    <FormSheet
      title={t('users.addByName')}
      form={form}
      saveLabel={t('users.addCount', { count: names.length })}
      canSave={names.length > 0}
      onClose={onClose}
    >
      <FormField
        multiline
        control={form.control}
        name="operators"
        label={t('users.names')}
        hint={t('users.namesHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {known.length > 0 && (
        <Notice tone="warning" title={t('users.namesakes')} message={known.join(', ')} />
      )}
      <FormChoice
        control={form.control}
        name="language"
        label={t('profile.language')}
        options={languageOptions}
      />
    </FormSheet>
  );
};

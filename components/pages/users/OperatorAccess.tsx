import { pinSchema, type JoinCode } from '@weftwatch/domain/contracts/crew';
import type { Member } from '@weftwatch/domain/contracts/members';
import { MAX_PIN_DIGITS } from '@weftwatch/domain/limits';
import { canManage } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { SheetButton } from '@/components/common/SheetButton';
import { SideBySide } from '@/components/common/SideBySide';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { DigitsSheet } from '@/components/layout/DigitsSheet';
import { toastError } from '@/components/layout/toastError';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';
import { inGroups } from '@/utils/numbers';

import { AccessHistory } from './AccessHistory';
import { InviteSheet } from './InviteSheet';
import { makeJoinCode, setPin } from './services/api';

interface OperatorAccessProps {
  member: Member;
}

/** The ways in that a supervisor or manager can give an operator. */
export const OperatorAccess = ({ member }: OperatorAccessProps) => {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { timeOf } = useFactoryTime();
  const isManager = usePermission(canManage);
  const [joinCode, setJoinCode] = useState<JoinCode>();
  const { userId, shownName, email } = member;

  const renderPinSheet = (onClose: () => void) => (
    <DigitsSheet
      title={shownName}
      subtitle={t('users.pinHint')}
      label={t('users.newPin')}
      saveLabel={t('common.save')}
      field={pinSchema.shape.pin}
      maxLength={MAX_PIN_DIGITS}
      show={String}
      onSave={async (pin) => {
        await setPin(account, userId, pin);
        toast.success(t('users.pinSet'));
        onClose();
      }}
      onClose={onClose}
    />
  );

  return (
    <>
      <SideBySide>
        {!email && (
          <Button
            label={t('users.showCode')}
            icon="cellphone-key"
            variant="secondary"
            size="small"
            onPress={() => makeJoinCode(account, userId).then(setJoinCode, toastError)}
          />
        )}
        <SheetButton
          label={t(member.hasPin ? 'users.resetPin' : 'users.setPin')}
          icon="dialpad"
          renderSheet={renderPinSheet}
        />
        {!email && isManager && (
          <SheetButton
            label={t('users.addEmail')}
            icon="email-outline"
            renderSheet={(onClose) => <InviteSheet userId={userId} onClose={onClose} />}
          />
        )}
      </SideBySide>
      <AccessHistory userId={userId} />

      {joinCode && (
        <Sheet
          title={t('users.joinCode')}
          subtitle={shownName}
          onClose={() => setJoinCode(undefined)}
        >
          <Text selectable variant="figureLarge" tone="primary" align="center">
            {inGroups(joinCode.code)}
          </Text>
          <Text tone="muted" align="center">
            {t('users.codeHint', { time: timeOf(joinCode.expiresAt) })}
          </Text>
        </Sheet>
      )}
    </>
  );
};

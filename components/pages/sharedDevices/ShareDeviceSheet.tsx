import { newDeviceSchema } from '@weftwatch/domain/contracts/crew';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

interface ShareDeviceSheetProps {
  onClose: () => void;
}

export const ShareDeviceSheet = ({ onClose }: ShareDeviceSheetProps) => {
  const { t } = useTranslation();
  const { device } = useRuntime();
  // Sending them would leave a supervisor's session on a device that anyone can pick up.
  const hasStaffEntries = useAppSelector(({ outbox, account }) =>
    outbox.some(
      ({ author: { userId, role } }) =>
        userId === account.member?.userId || (role && canSupervise({ role })),
    ),
  );
  const form = useSaveForm(newDeviceSchema, { name: '' }, async ({ name }) => {
    if (hasStaffEntries) throw new Refusal('entries_waiting');
    await device.share(name);
  });

  return (
    <FormSheet
      title={t('devices.share')}
      form={form}
      saveLabel={t('devices.shareConfirm')}
      onClose={onClose}
    >
      <Text tone="muted">{t('devices.shareMessage')}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        hint={t('devices.nameHint')}
      />
    </FormSheet>
  );
};

import type { CreatedGateway } from '@weftwatch/domain/contracts/gateways';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { toastError } from '@/components/layout/toastError';
import { palette, radii, spacing } from '@/constants/theme';
import { useRuntime } from '@/services/useRuntime';

interface CredentialSheetProps {
  gateway: CreatedGateway;
  onNext: () => void;
  onClose: () => void;
}

export const CredentialSheet = ({ gateway, onNext, onClose }: CredentialSheetProps) => {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().services;
  const [isLeaving, setIsLeaving] = useState(false);
  const copy = () =>
    setStringAsync(gateway.credential).then(() => toast.success(t('gateways.copied')), toastError);

  return (
    <>
      <Sheet
        staysOpen
        title={gateway.name}
        onClose={() => setIsLeaving(true)}
        footer={<Button label={t('gateways.chooseLooms')} onPress={onNext} />}
      >
        <Notice tone="warning" message={t('gateways.shownOnce')} />
        <Field label={t('gateways.credential')}>
          <Text selectable variant="smallStrong" style={styles.value}>
            {gateway.credential}
          </Text>
        </Field>
        <Button
          label={t('gateways.copy')}
          icon="content-copy"
          variant="secondary"
          size="small"
          onPress={copy}
        />
        <Field label={t('gateways.address')}>
          <Text
            selectable
            variant="small"
            style={styles.value}
          >{`${apiUrl}/gateway/readings`}</Text>
        </Field>
      </Sheet>
      {isLeaving && (
        <ConfirmSheet
          title={t('gateways.leaveTitle')}
          message={t('gateways.leaveMessage')}
          confirmLabel={t('gateways.leaveConfirm')}
          onConfirm={onClose}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  value: { padding: spacing.md, borderRadius: radii.card, backgroundColor: palette.page },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Mark } from '@/components/common/Mark';
import { Text } from '@/components/common/Text';
import { useIsShort } from '@/components/common/useIsShort';
import { languageNames, LanguageSheet } from '@/components/pages/profile/LanguageSheet';
import { spacing } from '@/constants/theme';
import { currentLanguage } from '@/services/language';

export const Welcome = () => {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Button
        label={languageNames[currentLanguage()]}
        accessibilityLabel={t('profile.language')}
        icon="translate"
        variant="text"
        size="small"
        onPress={() => setIsChoosing(true)}
        style={styles.language}
      />
      <View style={styles.brand}>
        {!isShort && <Mark />}
        <Text variant="figure" tone="primary" role="heading">
          {t('common.appName')}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      {isChoosing && <LanguageSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  brand: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
});

import type { Member } from '@weftwatch/domain/contracts/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { roleIcons } from '@/components/pages/users/roles';
import { palette, radii, sizes, spacing } from '@/constants/theme';

interface IdentityProps {
  member: Member;
}

export const Identity = ({ member }: IdentityProps) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.avatar}>
        <Icon name={roleIcons[member.role]} size={sizes.iconHuge} color={palette.onPrimary} />
      </View>
      <View style={styles.words}>
        <Text variant="title">{member.name}</Text>
        <Text variant="small" tone="muted">
          {member.email ?? t('users.numbered', { number: member.staffNumber })}
        </Text>
        <Tag label={t(`users.role.${member.role}`)} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.glove,
    height: sizes.glove,
    borderRadius: radii.round,
    backgroundColor: palette.primary,
  },
  words: { flex: 1, gap: spacing.xxs },
});

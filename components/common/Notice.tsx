import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing, tones, type ToneName } from '@/constants/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { toneIcons } from './icons';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  action?: Action;
}

export const Notice = ({
  message,
  title,
  tone = 'info',
  icon = toneIcons[tone],
  action,
}: NoticeProps) => {
  const { tint, text } = tones[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <View
        accessible
        aria-label={title && `${title}: ${message}`}
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.words}
      >
        {!!title && (
          <Text variant="smallStrong" color={text}>
            {title}
          </Text>
        )}
        <Text variant="small" color={text}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: palette.hairline,
  },
  words: { flex: 1, paddingVertical: spacing.xs },
  action: { maxWidth: '40%', backgroundColor: palette.surface },
});

import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. The switch in it only shows the state. */
export const SwitchRow = ({ value, onChange, ...content }: SwitchRowProps) => (
  <Touchable
    role="switch"
    aria-label={content.title}
    aria-checked={value}
    accessibilityHint={content.subtitle}
    onPress={() => onChange(!value)}
  >
    <RowContent
      {...content}
      right={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  </Touchable>
);

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

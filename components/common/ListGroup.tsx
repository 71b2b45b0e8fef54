import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

import { RowDivider } from './RowDivider';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A few rows in one card. For a list that can grow long, use `GroupedList`. */
export const ListGroup = ({ title, children }: ListGroupProps) => (
  <View style={styles.group}>
    {!!title && (
      <Text variant="smallStrong" tone="muted" role="heading" style={styles.aside}>
        {title}
      </Text>
    )}
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden', borderRadius: radii.group, backgroundColor: palette.surface },
  aside: { paddingHorizontal: spacing.xs },
});

import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@utils/Theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
}

export default function Row({
  gap = SPACING.S,
  isSpread,
  style,
  ...props
}: RowProps) {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});

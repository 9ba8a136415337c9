import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACING } from '@utils/Theme';

import AppText from './AppText';

interface NumberedStepProps {
  stepNumber: number;
  children: ReactNode;
}

export default function NumberedStep({
  stepNumber,
  children,
}: NumberedStepProps) {
  return (
    <View style={styles.step}>
      <View style={styles.badge}>
        <AppText variant="label" tone="accent" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.M },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    backgroundColor: getTint('accent'),
  },
  content: { flex: 1, gap: SPACING.XS, paddingTop: 3 },
});

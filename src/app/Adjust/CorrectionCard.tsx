import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import Touchable from '@components/Touchable';
import { formatSigned } from '@utils/Text';
import { COLORS, RADIUS, SPACING } from '@utils/Theme';

interface CorrectionCardProps {
  label: string;
  valueText: string;
  /** One button for each step. */
  steps: number[];
  onStep: (step: number) => void;
  /** The slider. */
  children: ReactNode;
}

export default function CorrectionCard({
  label,
  valueText,
  steps,
  onStep,
  children,
}: CorrectionCardProps) {
  return (
    <View style={[layout.card, styles.card]}>
      <Row gap={SPACING.XS}>
        <View accessible style={layout.fill}>
          <AppText variant="caption" tone="quiet" isCompact>
            {label}
          </AppText>
          <AppText variant="heading" isCompact>
            {valueText}
          </AppText>
        </View>
        {steps.map(step => {
          const stepText = formatSigned(step);
          return (
            <Touchable
              key={step}
              aria-label={`${label} ${stepText}`}
              onPress={() => onStep(step)}
              style={styles.step}
            >
              <AppText variant="label" isCompact>
                {stepText}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <Row>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.S, paddingBottom: 0 },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    backgroundColor: COLORS.SURFACE.RAISED,
  },
});

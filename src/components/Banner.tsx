import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getTint,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type Tone,
} from '@utils/Theme';

import AppText from './AppText';
import Row from './Row';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  /** Actions, shown after the text. */
  children?: ReactNode;
}

export default function Banner({
  title,
  message,
  tone = 'caution',
  children,
}: BannerProps) {
  return (
    <Row gap={0} style={[styles.banner, { backgroundColor: getTint(tone) }]}>
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <AppText variant="label" tone={tone} isCompact>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" isCompact>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.CARD },
  text: {
    flex: 1,
    gap: 2,
    paddingLeft: SPACING.L,
    paddingRight: SPACING.S,
    paddingVertical: SPACING.S,
  },
});

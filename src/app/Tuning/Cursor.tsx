import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { layout } from '@components/Layout';
import { getAxisPosition } from '@components/Spectrum/FrequencyAxis';
import { useSpectrumFrames } from '@components/Spectrum/useSpectrumFrames';
import { TRACE_MIN_HZ, TRACE_STEP_HZ } from '@spectrum/TraceFormat';
import { formatSigned } from '@utils/Text';
import { RADIUS, SPACING, TONES } from '@utils/Theme';

interface CursorProps {
  pointIndex: number;
}

/** Reads out the frequency and level under the finger. */
export default function Cursor({ pointIndex }: CursorProps) {
  const [levelDb, setLevelDb] = useState<number | null>(null);
  useSpectrumFrames(({ trace }) =>
    setLevelDb(
      Math.round(trace.floorDb + trace.heights[pointIndex] * trace.spanDb),
    ),
  );
  const frequencyHz = TRACE_MIN_HZ + pointIndex * TRACE_STEP_HZ;

  return (
    <View style={layout.overlay}>
      <View style={[styles.line, { left: getAxisPosition(frequencyHz) }]} />
      <View style={styles.readout}>
        <AppText variant="label" tone="inverse" isCompact>
          {frequencyHz} Hz{levelDb !== null && ` · ${formatSigned(levelDb)} dB`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: TONES.primary,
  },
  readout: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.M,
    paddingVertical: SPACING.XS,
    borderRadius: RADIUS.PILL,
    backgroundColor: TONES.primary,
  },
});

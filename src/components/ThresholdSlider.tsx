import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { SPACING } from '@utils/Theme';

import AppText from './AppText';
import Row from './Row';
import ValueSlider from './ValueSlider';

interface ThresholdSliderProps {
  threshold: number;
  onPreview?: (threshold: number) => void;
  onCommit: (threshold: number) => Promise<unknown>;
}

export default function ThresholdSlider({
  threshold,
  onPreview,
  onCommit,
}: ThresholdSliderProps) {
  const [draft, setDraft] = useState<number | null>(null);
  return (
    <Row gap={SPACING.M}>
      <AppText variant="caption" tone="quiet" isCompact>
        Threshold
      </AppText>
      <ValueSlider
        label="Threshold"
        value={draft ?? threshold}
        max={MAX_GRAY_LEVEL}
        onChange={value => {
          setDraft(value);
          onPreview?.(value);
        }}
        onCommit={value => onCommit(value).then(() => setDraft(null))}
      />
      <AppText variant="label" isCompact style={styles.value}>
        {draft ?? threshold}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32, textAlign: 'right' },
});

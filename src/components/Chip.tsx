import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACING, type Tone } from '@utils/Theme';

import AppText from './AppText';

interface ChipProps {
  label: string;
  tone: Tone;
}

export default function Chip({ label, tone }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(tone) }]}>
      <AppText
        variant="label"
        tone={tone}
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.M,
    paddingVertical: 6,
    borderRadius: RADIUS.PILL,
  },
  label: { fontSize: 13 },
});

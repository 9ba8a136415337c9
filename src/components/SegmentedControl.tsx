import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@utils/Theme';

import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                tone={isSelected ? 'primary' : 'quiet'}
                isCentered
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.PILL,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.LINE.SUBTLE,
    backgroundColor: COLORS.SURFACE.SUNKEN,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: SPACING.XS },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.PILL },
  selectedPill: { backgroundColor: COLORS.SURFACE.RAISED },
});

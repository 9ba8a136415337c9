import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Row from '@components/Row';
import Touchable from '@components/Touchable';
import {
  COLORS,
  getTint,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TONES,
} from '@utils/Theme';

const CHIP_SIZE = 40;

interface DayOption {
  /** The accessible name. */
  name: string;
  text: string;
  /** Shown above the chip. */
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

interface DayChipsProps {
  role: 'checkbox' | 'radio';
  options: DayOption[];
  errorMessage: string | undefined;
}

export default function DayChips({
  role,
  options,
  errorMessage,
}: DayChipsProps) {
  return (
    <>
      <Row gap={0} style={styles.row}>
        {options.map(({ name, text, caption, isSelected, onPress }) => (
          <Touchable
            key={name}
            role={role}
            aria-label={name}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.target}
          >
            {caption && (
              <AppText variant="axis" tone="quiet" isCompact>
                {caption}
              </AppText>
            )}
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="label"
                tone={isSelected ? 'accent' : 'quiet'}
                isCompact
                style={styles.text}
              >
                {text}
              </AppText>
            </View>
          </Touchable>
        ))}
      </Row>
      {errorMessage && (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need the card's padding too on a 360 pt screen.
  row: { marginHorizontal: -SPACING.L, justifyContent: 'space-evenly' },
  target: {
    flex: 1,
    minWidth: CHIP_SIZE,
    maxWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.XS,
  },
  chip: {
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: COLORS.SURFACE.SUNKEN,
  },
  selectedChip: {
    borderColor: TONES.accent,
    backgroundColor: getTint('accent'),
  },
  text: { fontSize: 13 },
});

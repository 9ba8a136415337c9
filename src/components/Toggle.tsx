import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, TONES } from '@utils/Theme';

import Touchable from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The platform switch is 31 pt tall, which is below the minimum target size. */
export default function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 52,
    padding: 4,
    borderRadius: RADIUS.PILL,
    backgroundColor: COLORS.SURFACE.RAISED,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: TONES.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.PILL,
    backgroundColor: TONES.quiet,
  },
  thumbOn: { backgroundColor: TONES.inverse },
});

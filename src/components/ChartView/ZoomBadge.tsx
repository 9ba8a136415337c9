import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { COLORS, RADIUS, SPACING } from '@utils/Theme';

import AppText from '../AppText';
import { useMirroredValue } from '../hooks/useMirroredValue';

interface ZoomBadgeProps {
  zoom: SharedValue<number>;
}

export default function ZoomBadge({ zoom }: ZoomBadgeProps) {
  const roundedZoom = useDerivedValue(() => Math.round(zoom.get() * 10) / 10);
  const shownZoom = useMirroredValue(roundedZoom, 1);

  if (shownZoom === 1) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="label" isCompact>
        {shownZoom}×
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.S,
    right: SPACING.S,
    paddingHorizontal: SPACING.M,
    paddingVertical: SPACING.XS,
    borderRadius: RADIUS.PILL,
    backgroundColor: COLORS.SURFACE.SCRIM,
    pointerEvents: 'none',
  },
});

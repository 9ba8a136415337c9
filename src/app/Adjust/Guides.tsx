import { StyleSheet, View } from 'react-native';

import { layout } from '@components/Layout';
import { COLORS } from '@utils/Theme';

const GUIDE_COUNT = 6;

/** True verticals to compare the chart's edge and meridians with. */
export default function Guides() {
  return (
    <View style={[layout.overlay, styles.guides]}>
      {Array.from({ length: GUIDE_COUNT }, (_, index) => (
        <View key={index} style={styles.guide} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { flexDirection: 'row', justifyContent: 'space-around' },
  guide: { width: 1, backgroundColor: COLORS.LINE.GUIDE },
});

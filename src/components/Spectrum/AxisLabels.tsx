import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import { getAxisPosition } from './FrequencyAxis';

const LABEL_WIDTH = 76;

interface AxisLabelsProps {
  labels: { frequencyHz: number; text: string }[];
}

export default function AxisLabels({ labels }: AxisLabelsProps) {
  return (
    <View style={styles.row}>
      {labels.map(({ frequencyHz, text }) => (
        <AppText
          key={frequencyHz}
          variant="axis"
          tone="quiet"
          isCentered
          allowFontScaling={false}
          style={[styles.label, { left: getAxisPosition(frequencyHz) }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 18, justifyContent: 'center', overflow: 'hidden' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});

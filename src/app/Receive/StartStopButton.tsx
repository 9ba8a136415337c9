import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { useServices } from '@components/hooks/useServices';
import { useStoreValue } from '@components/hooks/useStore';
import Touchable from '@components/Touchable';
import UnsavedChartDialog from '@components/UnsavedChartDialog';
import type { Chart } from '@services/library/Chart';
import { RADIUS, TONES } from '@utils/Theme';

export default function StartStopButton() {
  const { library, reception, recorder } = useServices();
  const isRunning = useStoreValue(reception, state => state.isRunning);
  const [unsavedChart, setUnsavedChart] = useState<Chart | null>(null);

  function handlePress() {
    const { latestChart } = recorder.state;
    if (isRunning) {
      reception.stopSession();
    } else if (
      latestChart &&
      library.state.unsavedCharts.includes(latestChart)
    ) {
      setUnsavedChart(latestChart);
    } else {
      reception.startSession();
    }
  }

  return (
    <>
      <Touchable
        aria-label={isRunning ? 'Stop' : 'Start'}
        onPress={handlePress}
        style={styles.ring}
      >
        <View style={[styles.disc, isRunning && styles.runningDisc]}>
          {isRunning ? (
            <View style={styles.stopSquare} />
          ) : (
            <AppText variant="heading" tone="inverse" isCompact>
              Start
            </AppText>
          )}
        </View>
      </Touchable>
      {unsavedChart && (
        <UnsavedChartDialog
          chart={unsavedChart}
          onClose={() => setUnsavedChart(null)}
          onResolved={() => reception.startSession()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: 5,
    borderRadius: RADIUS.PILL,
    borderWidth: 2,
    borderColor: `${TONES.accent}66`,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    backgroundColor: TONES.accent,
  },
  runningDisc: { backgroundColor: TONES.primary },
  stopSquare: {
    width: 22,
    height: 22,
    borderRadius: 5,
    backgroundColor: TONES.inverse,
  },
});

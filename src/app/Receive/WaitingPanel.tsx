import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import { useServices } from '@components/hooks/useServices';
import { useStoreValue } from '@components/hooks/useStore';
import NumberedStep from '@components/NumberedStep';
import { SPACING } from '@utils/Theme';

const FIRST_STEPS = [
  'Set the radio to USB, 1.9 kHz below the listed frequency.',
  'Put the phone near the speaker.',
  'Press Start.',
];

/** Fills the chart area while there is no chart. */
export default function WaitingPanel() {
  const navigation = useNavigation();
  const status = useStoreValue(useServices().reception, state => state.status);

  if (status === 'listening') {
    return (
      <EmptyState
        title="Waiting for a chart"
        message="It begins by itself at the next start tone. Keep Offing on screen."
      />
    );
  }
  if (status === 'phasing') {
    return (
      <EmptyState
        title="A chart is on its way"
        message="Finding its edge. The first lines follow within half a minute."
      />
    );
  }
  return (
    <EmptyState title="Ready for a chart">
      <View style={styles.steps}>
        {FIRST_STEPS.map((text, index) => (
          <NumberedStep key={text} stepNumber={index + 1}>
            <AppText>{text}</AppText>
          </NumberedStep>
        ))}
      </View>
      <Button
        label="How to receive a fax"
        variant="link"
        onPress={() => navigation.navigate('Guide')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  steps: { width: '100%', maxWidth: 290, gap: SPACING.M },
});

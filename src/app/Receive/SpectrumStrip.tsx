import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '@components/AppText';
import Chip from '@components/Chip';
import { useServices } from '@components/hooks/useServices';
import { useStoreValue } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import LevelMeter from '@components/Spectrum/LevelMeter';
import SpectrumTrace from '@components/Spectrum/SpectrumTrace';
import { useAdvice } from '@components/Spectrum/useAdvice';
import Touchable from '@components/Touchable';
import {
  formatFrequency,
  getDialFrequency,
} from '@services/tuning/DialFrequency';
import { clamp } from '@utils/Numbers';
import { SPACING } from '@utils/Theme';

function PeakReadout() {
  const peakHz = useStoreValue(useServices().tuning, state => state.peakHz);
  return (
    <AppText variant="caption" tone="quiet" isCompact style={styles.peak}>
      <AppText variant="display" allowFontScaling={false}>
        {peakHz ?? '–'}
      </AppText>
      {' Hz peak'}
    </AppText>
  );
}

function DialReminder() {
  const { settings } = useServices();
  const listedKhz = useStoreValue(settings, state => state.listedFrequencyKhz);
  if (listedKhz === null) {
    return null;
  }
  return (
    <AppText variant="caption" tone="quiet" isCentered isCompact>
      {`${formatFrequency(listedKhz)} · USB dial `}
      <AppText variant="label" tone="accent" isCompact>
        {formatFrequency(getDialFrequency(listedKhz))}
      </AppText>
    </AppText>
  );
}

export default function SpectrumStrip() {
  const navigation = useNavigation();
  const advice = useAdvice();
  const traceHeight = clamp(
    Math.round(useWindowDimensions().height / 11),
    44,
    110,
  );
  return (
    <Touchable
      aria-label={`Tuning: ${advice.headline}`}
      onPress={() => navigation.navigate('Tuning')}
      style={[layout.card, styles.strip]}
    >
      <Row isSpread gap={SPACING.XS}>
        <PeakReadout />
        <Chip label={advice.chipLabel} tone={advice.tone} />
        <LevelMeter />
      </Row>
      <SpectrumTrace height={traceHeight} />
      <DialReminder />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, paddingVertical: SPACING.S },
  peak: { minWidth: 106 },
});

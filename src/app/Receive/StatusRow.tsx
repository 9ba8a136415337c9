import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { useServices } from '@components/hooks/useServices';
import { useStore, useStoreValue } from '@components/hooks/useStore';
import Row from '@components/Row';
import type { Chart } from '@services/library/Chart';
import type { ReceptionStatus } from '@services/reception/ReceptionService';
import { formatLocalTime, formatMinutesAndSeconds } from '@utils/Dates';
import { LINE_SECONDS } from '@utils/FaxFormat';
import { SPACING, TONES, type Tone } from '@utils/Theme';

import ModeSwitch from './ModeSwitch';

const STATUS_STYLES: Record<ReceptionStatus, { label: string; tone: Tone }> = {
  idle: { label: 'Idle', tone: 'quiet' },
  listening: { label: 'Listening', tone: 'caution' },
  phasing: { label: 'Phasing', tone: 'caution' },
  receiving: { label: 'Receiving', tone: 'accent' },
  stopped: { label: 'Stopped', tone: 'primary' },
};

function LineCounter({ chart }: { chart: Chart }) {
  const lineCount = useStoreValue(chart, record => record.lineCount);
  return (
    <AppText variant="caption" tone="quiet" isCompact>
      line {lineCount} · {formatMinutesAndSeconds(lineCount * LINE_SECONDS)}
    </AppText>
  );
}

interface StatusRowProps {
  chart: Chart | null;
}

export default function StatusRow({ chart }: StatusRowProps) {
  const { status, timerRun } = useStore(useServices().reception);
  const { label, tone } = STATUS_STYLES[status];
  return (
    <Row>
      <View style={styles.status}>
        <Row gap={6}>
          <View style={[styles.dot, { backgroundColor: TONES[tone] }]} />
          <AppText
            role="status"
            aria-live="polite"
            variant="heading"
            tone={tone}
            isCompact
          >
            {label}
          </AppText>
        </Row>
        {chart && <LineCounter chart={chart} />}
        {timerRun && (
          <AppText variant="caption" tone="quiet" isCompact>
            timer until {formatLocalTime(timerRun.endsAt)}
          </AppText>
        )}
      </View>
      <View style={styles.modeSwitch}>
        <ModeSwitch />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.S,
    paddingLeft: SPACING.XS,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  modeSwitch: { width: 144 },
});

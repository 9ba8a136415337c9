import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import AppText from '@components/AppText';
import ChartSummary from '@components/ChartSummary';
import { useChartEditor } from '@components/hooks/useChartEditor';
import { useStore } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import PromptDialog from '@components/PromptDialog';
import Row from '@components/Row';
import Touchable from '@components/Touchable';
import type { Chart } from '@services/library/Chart';
import { formatDay, formatLocalAndUtcTime } from '@utils/Dates';
import { SPACING } from '@utils/Theme';

const NOTE_SCHEMA = z.object({
  entry: z.string().trim().max(40, 'Use 40 characters or fewer.'),
});

interface ChartDetailsProps {
  chart: Chart;
}

export default function ChartDetails({ chart }: ChartDetailsProps) {
  const record = useStore(chart);
  const editChart = useChartEditor(chart);
  const [isEditingNote, setIsEditingNote] = useState(false);

  return (
    <Row isSpread style={[layout.content, layout.wrap, styles.details]}>
      <View style={layout.shrink}>
        <AppText variant="label" isCompact>
          {formatDay(record.createdAt)}{' '}
          {formatLocalAndUtcTime(record.createdAt)}
        </AppText>
        <ChartSummary record={record} isCompact />
      </View>
      <Touchable
        aria-label={`Frequency note: ${record.frequencyNote || 'none'}`}
        onPress={() => setIsEditingNote(true)}
        style={styles.note}
      >
        <AppText variant="label" tone="accent" isCompact>
          {record.frequencyNote || 'Add frequency'}
        </AppText>
      </Touchable>
      {isEditingNote && (
        <PromptDialog
          title="Frequency note"
          label="Station or frequency"
          placeholder="Pinneberg 7880 kHz"
          initialText={record.frequencyNote}
          schema={NOTE_SCHEMA}
          onSubmit={frequencyNote => editChart({ frequencyNote })}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {
    rowGap: 0,
    paddingHorizontal: SPACING.L,
    paddingTop: SPACING.S,
    paddingBottom: 0,
  },
  note: { flexShrink: 1, justifyContent: 'center' },
});

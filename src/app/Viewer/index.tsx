import { useState } from 'react';
import { z } from 'zod';

import type { ScreenProps } from '@appTypes/Navigation';
import { ChartThreshold } from '@components/BlackAndWhiteControls';
import ChartLoader from '@components/ChartLoader';
import ChartView from '@components/ChartView';
import { useChartPreview } from '@components/ChartView/useChartPreview';
import DeleteChartDialog from '@components/DeleteChartDialog';
import { useChartEditor } from '@components/hooks/useChartEditor';
import { useStore } from '@components/hooks/useStore';
import IconButton from '@components/IconButton';
import PromptDialog from '@components/PromptDialog';
import Screen from '@components/Screen';
import SplitLayout from '@components/SplitLayout';
import type { Chart } from '@services/library/Chart';

import ChartDetails from './ChartDetails';
import Toolbar from './Toolbar';

const RENAME_SCHEMA = z.object({
  entry: z
    .string()
    .trim()
    .min(1, 'Type a title.')
    .max(80, 'Use 80 characters or fewer.'),
});

interface ViewerProps {
  chart: Chart;
  onDeleted: () => void;
}

function Viewer({ chart, onDeleted }: ViewerProps) {
  const { id, title } = useStore(chart);
  const preview = useChartPreview(chart);
  const editChart = useChartEditor(chart);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Screen
      title={title}
      headerActions={
        <>
          <IconButton
            icon="edit"
            label="Rename"
            onPress={() => setDialog('rename')}
          />
          <IconButton
            icon="delete"
            label="Delete"
            onPress={() => setDialog('delete')}
          />
        </>
      }
    >
      <SplitLayout
        main={
          <ChartView
            chart={chart}
            preview={preview}
            fit="whole"
            appliesRotation
          />
        }
      >
        <ChartDetails chart={chart} />
        <ChartThreshold chart={chart} preview={preview} />
        <Toolbar chart={chart} />
      </SplitLayout>
      {dialog === 'rename' && (
        <PromptDialog
          title="Rename chart"
          label="Title"
          initialText={title}
          schema={RENAME_SCHEMA}
          onSubmit={newTitle => editChart({ title: newTitle })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteChartDialog
          chartId={id}
          title={title}
          onClose={closeDialog}
          onDeleted={onDeleted}
        />
      )}
    </Screen>
  );
}

export default function ViewerScreen({
  route,
  navigation,
}: ScreenProps<'Viewer'>) {
  return (
    <ChartLoader chartId={route.params.chartId}>
      {chart => <Viewer chart={chart} onDeleted={navigation.goBack} />}
    </ChartLoader>
  );
}

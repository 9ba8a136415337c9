import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { RenderOptions } from '@appTypes/FaxImage';
import type { Chart } from '@services/library/Chart';

import { useStoreValue } from '../hooks/useStore';

type PreviewField = keyof Pick<
  RenderOptions,
  'startColumn' | 'slantPerKLines' | 'bwThreshold'
>;

/** Values that a slider or drag changes on screen before they are stored. */
export type ChartPreview = Record<PreviewField, SharedValue<number>>;

function usePreviewValue(chart: Chart, field: PreviewField) {
  const storedValue = useStoreValue(chart, record => record[field]);
  const value = useSharedValue(storedValue);
  useEffect(() => value.set(storedValue), [value, storedValue]);
  return value;
}

export function useChartPreview(chart: Chart): ChartPreview {
  return {
    startColumn: usePreviewValue(chart, 'startColumn'),
    slantPerKLines: usePreviewValue(chart, 'slantPerKLines'),
    bwThreshold: usePreviewValue(chart, 'bwThreshold'),
  };
}

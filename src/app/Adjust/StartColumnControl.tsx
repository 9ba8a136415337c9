import type { SharedValue } from 'react-native-reanimated';

import { useMirroredValue } from '@components/hooks/useMirroredValue';
import ValueSlider from '@components/ValueSlider';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapUnsigned } from '@utils/Numbers';

import CorrectionCard from './CorrectionCard';

interface StartColumnControlProps {
  startColumn: SharedValue<number>;
}

export default function StartColumnControl({
  startColumn,
}: StartColumnControlProps) {
  const column = useMirroredValue(startColumn, 0);
  return (
    <CorrectionCard
      label="Start column"
      valueText={`${column} px`}
      steps={[-10, -1, 1, 10]}
      onStep={step =>
        startColumn.set(
          wrapUnsigned(startColumn.get() + step, LINE_WIDTH_PIXELS),
        )
      }
    >
      <ValueSlider
        label="Start column"
        value={column}
        max={LINE_WIDTH_PIXELS - 1}
        onChange={value => startColumn.set(value)}
      />
    </CorrectionCard>
  );
}

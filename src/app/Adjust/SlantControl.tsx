import { useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import AppText from '@components/AppText';
import { useMirroredValue } from '@components/hooks/useMirroredValue';
import ValueSlider from '@components/ValueSlider';
import { MAX_SLANT_PER_K_LINES } from '@picture/Straighten';
import { clamp } from '@utils/Numbers';
import { formatSigned } from '@utils/Text';

import CorrectionCard from './CorrectionCard';

/** All in pixels per 1000 lines. The slider alone covers only ±11 ppm. */
const SLIDER_RANGE = 20;
const SLIDER_STEP = 0.1;
const COARSE_STEPS = [-100, -20, 20, 100];

interface SlantControlProps {
  slantPerKLines: SharedValue<number>;
}

export default function SlantControl({ slantPerKLines }: SlantControlProps) {
  const slant = useMirroredValue(slantPerKLines, 0);
  // The slider keeps its center for as long as it alone changes the slant.
  const [heldCenter, setHeldCenter] = useState<number | null>(0);
  const center =
    heldCenter !== null && Math.abs(slant - heldCenter) <= SLIDER_RANGE
      ? heldCenter
      : Math.trunc(slant / SLIDER_RANGE) * SLIDER_RANGE;

  function setSlant(value: number) {
    slantPerKLines.set(
      Number(
        clamp(value, -MAX_SLANT_PER_K_LINES, MAX_SLANT_PER_K_LINES).toFixed(1),
      ),
    );
  }

  return (
    <CorrectionCard
      label="Slant"
      valueText={formatSigned(slant, 1)}
      steps={COARSE_STEPS}
      onStep={step => {
        setHeldCenter(null);
        setSlant(slantPerKLines.get() + step);
      }}
    >
      <AppText variant="axis" tone="quiet" isCompact>
        {formatSigned(center - SLIDER_RANGE)}
      </AppText>
      <ValueSlider
        label="Slant, in pixels per 1000 lines"
        value={slant}
        min={center - SLIDER_RANGE}
        max={center + SLIDER_RANGE}
        step={SLIDER_STEP}
        onChange={value => {
          setHeldCenter(center);
          setSlant(value);
        }}
      />
      <AppText variant="axis" tone="quiet" isCompact>
        {formatSigned(center + SLIDER_RANGE)}
      </AppText>
    </CorrectionCard>
  );
}

import { getAdvice, type Advice } from '@services/tuning/Advice';

import { useServices } from '../hooks/useServices';
import { useStoreValue } from '../hooks/useStore';

const MICROPHONE_FAULT: Advice = {
  tone: 'caution',
  description: 'End any call, and close apps that record',
  headline: 'Microphone unavailable',
  chipLabel: 'No microphone',
};

export function useAdvice(): Advice {
  const { tuning, microphone } = useServices();
  const signal = useStoreValue(tuning, state => state.signal);
  const offsetHz = useStoreValue(tuning, state => state.offsetHz);
  const hasPeak = useStoreValue(tuning, state => state.peakHz !== null);
  const fault = useStoreValue(microphone, state => state.fault);
  return fault ? MICROPHONE_FAULT : getAdvice(signal, offsetHz, hasPeak);
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

export function useMicrophoneWhileFocused(): void {
  const { microphone } = useServices();
  useFocusEffect(
    useCallback(() => microphone.acquireMicrophone(), [microphone]),
  );
}

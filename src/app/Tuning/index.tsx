import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '@components/hooks/useIsLandscape';
import { useMicrophoneWhileFocused } from '@components/hooks/useMicrophoneWhileFocused';
import { layout } from '@components/Layout';
import Screen from '@components/Screen';
import ScrollContent from '@components/ScrollContent';

import AdviceCard from './AdviceCard';
import DialCard from './DialCard';
import ReadingsCard from './ReadingsCard';
import SpectrumCard from './SpectrumCard';

/** The height that is not available to the trace and the waterfall. */
const RESERVED_HEIGHT = { portrait: 430, landscape: 140 };
const MIN_PLOT_HEIGHT = 104;

export default function TuningScreen() {
  useMicrophoneWhileFocused();
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const spareHeight =
    useWindowDimensions().height -
    insets.top -
    insets.bottom -
    RESERVED_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  const plotHeight = Math.max(MIN_PLOT_HEIGHT, Math.floor(spareHeight / 2));
  const spectrumCard = <SpectrumCard plotHeight={plotHeight} />;

  return (
    <Screen title="Tuning">
      <View style={layout.columns}>
        {isLandscape && <ScrollContent>{spectrumCard}</ScrollContent>}
        <View style={isLandscape ? layout.sidebar : layout.fill}>
          <ScrollContent>
            <AdviceCard />
            {!isLandscape && spectrumCard}
            <ReadingsCard />
            <DialCard />
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

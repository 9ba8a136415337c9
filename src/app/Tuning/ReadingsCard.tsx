import AppText from '@components/AppText';
import Card from '@components/Card';
import { useServices } from '@components/hooks/useServices';
import { useStoreValue } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import LevelMeter from '@components/Spectrum/LevelMeter';
import {
  describeChartQuality,
  describeCorrections,
} from '@services/tuning/Advice';

import Reading from './Reading';

export default function ReadingsCard() {
  const { reception, tuning } = useServices();
  const peakHz = useStoreValue(tuning, state => state.peakHz);
  const snrDb = useStoreValue(tuning, state => state.snrDb);
  const corrections = useStoreValue(reception, state =>
    state.isRunning ? describeCorrections(state.impairments) : '',
  );

  return (
    <Card>
      <Row isSpread style={layout.wrap}>
        <Reading label="Peak" value={peakHz === null ? '–' : `${peakHz} Hz`} />
        <Reading
          label="Signal to noise"
          value={
            snrDb === null
              ? '–'
              : `${snrDb} dB · ${describeChartQuality(snrDb)}`
          }
        />
        <LevelMeter />
      </Row>
      {corrections !== '' && (
        <AppText variant="caption" tone="quiet">
          {corrections}
        </AppText>
      )}
    </Card>
  );
}

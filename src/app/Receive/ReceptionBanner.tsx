import Banner from '@components/Banner';
import Button from '@components/Button';
import { useServices } from '@components/hooks/useServices';
import { useStore, useStoreValue } from '@components/hooks/useStore';
import IconButton from '@components/IconButton';
import type { Interruption } from '@services/reception/ReceptionService';

const INTERRUPTION_CAUSES: Record<Interruption, string> = {
  interrupted: 'A call or another app took the microphone.',
  silent: 'The microphone went silent. A call or another app may have it.',
  stalled: 'The microphone stopped sending sound.',
  unavailable: 'The microphone was not available.',
  rateChanged: 'The audio input changed.',
  background: 'Offing was no longer on screen.',
  decoderError: 'The decoder hit an error.',
};

/** Says why a session ended, or offers to join a chart that has already begun. */
export default function ReceptionBanner() {
  const { reception, tuning } = useServices();
  const { status, interruption } = useStore(reception);
  const isPictureOnAir = useStoreValue(
    tuning,
    state => state.signal === 'picture',
  );

  if (interruption) {
    return (
      <Banner
        title="Reception interrupted"
        message={`${INTERRUPTION_CAUSES[interruption]} Press Start to go on.`}
      >
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() => reception.dismissInterruption()}
        />
      </Banner>
    );
  }
  if (status === 'listening' && isPictureOnAir) {
    return (
      <Banner tone="accent" title="A chart is on the air">
        <Button
          label="Receive the rest"
          variant="link"
          onPress={() => reception.joinPicture()}
        />
      </Banner>
    );
  }
  return null;
}

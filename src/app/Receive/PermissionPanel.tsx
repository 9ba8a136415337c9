import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import { useServices } from '@components/hooks/useServices';
import { reportOutcome } from '@components/Toasts';

export default function PermissionPanel() {
  const { microphone } = useServices();
  return (
    <EmptyState
      icon="microphone"
      title="Offing needs the microphone"
      message="It listens to your radio’s speaker to draw the chart. The sound is never stored and never leaves this phone."
    >
      <Button
        label="Open system settings"
        variant="primary"
        onPress={() =>
          reportOutcome(microphone.openSystemSettings(), {
            failure: 'Couldn’t open settings. Open them from the home screen.',
          })
        }
      />
    </EmptyState>
  );
}

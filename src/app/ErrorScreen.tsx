import type { FallbackProps } from 'react-error-boundary';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';

/** Services live outside React, so reception and saving go on behind this. */
export default function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="warning"
      tone="caution"
      title="Something went wrong"
      message="Your charts are safe, and a chart that was arriving still is."
    >
      <Button
        label="Back to Receive"
        variant="primary"
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}

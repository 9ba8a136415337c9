import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

import Dialog from '@components/Dialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before any navigation removes the screen: button, gesture or notification. */
export default function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  function resumeNavigation(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <Dialog
        title="Discard your changes?"
        message="They are not saved yet."
        actions={[
          {
            label: 'Discard',
            variant: 'danger',
            onPress: () => resumeNavigation(blockedAction),
          },
        ]}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

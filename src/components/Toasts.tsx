import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { COLORS, RADIUS, SPACING } from '@utils/Theme';

import AppText from './AppText';
import Icon from './Icon';
import { layout } from './Layout';
import Row from './Row';

/** Keeps toasts above the tallest toolbar. */
const BOTTOM_OFFSET = 108;
const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a toast for the outcome of `task`; resolves to whether it succeeded. */
export async function reportOutcome(
  task: Promise<unknown>,
  messages: { success?: string; failure: string },
): Promise<boolean> {
  try {
    await task;
  } catch {
    showToast('error', messages.failure);
    return false;
  }
  if (messages.success) {
    showToast('success', messages.success);
  }
  return true;
}

function renderToast({ type, text1 }: ToastConfigParams<unknown>) {
  return (
    <Row style={styles.toast}>
      {type === 'error' ? (
        <Icon name="warning" tone="danger" />
      ) : (
        <Icon name="check" tone="accent" />
      )}
      <AppText variant="label" style={layout.shrink}>
        {text1}
      </AppText>
    </Row>
  );
}

export default function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.L,
    paddingVertical: SPACING.M,
    borderRadius: RADIUS.CARD,
    backgroundColor: COLORS.SURFACE.RAISED,
  },
});

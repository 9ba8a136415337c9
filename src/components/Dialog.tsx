import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { COLORS, RADIUS, SPACING } from '@utils/Theme';

import AppText from './AppText';
import Button from './Button';

interface DialogAction {
  label: string;
  variant: 'primary' | 'danger';
  onPress: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  /** Shown after Cancel. */
  actions: DialogAction[];
  onCancel: () => void;
  /** Android only raises the keyboard for a field that is focused after this. */
  onShow?: () => void;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export default function Dialog({
  title,
  message,
  actions,
  onCancel,
  onShow,
  children,
}: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.dialog}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText tone="quiet">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              <Button label="Cancel" onPress={onCancel} style={styles.action} />
              {actions.map(action => (
                <Button key={action.label} style={styles.action} {...action} />
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.SURFACE.SCRIM },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.L,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.M,
    padding: 20,
    borderRadius: RADIUS.CARD,
    borderWidth: 1,
    borderColor: COLORS.LINE.SUBTLE,
    backgroundColor: COLORS.SURFACE.CARD,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.S,
    marginTop: SPACING.XS,
  },
  action: { flexGrow: 1 },
});

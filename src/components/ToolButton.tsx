import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, TONES } from '@utils/Theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isBusy?: boolean;
  /** Without a handler the button is disabled. */
  onPress?: () => void;
}

export default function ToolButton({
  icon,
  label,
  isOn,
  isBusy,
  onPress,
}: ToolButtonProps) {
  const tone = isOn ? 'accent' : 'primary';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={!onPress || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={TONES.primary} style={styles.spinner} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
      <AppText
        tone={tone}
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isOn && styles.labelOn]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.XS,
  },
  spinner: { height: 24 },
  label: { fontSize: 12 },
  labelOn: { fontWeight: '700' },
});

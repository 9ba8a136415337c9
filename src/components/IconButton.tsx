import { StyleSheet } from 'react-native';

import type { Tone } from '@utils/Theme';

import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export default function IconButton({
  icon,
  label,
  tone,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';

import { COLORS, getTint, RADIUS, SPACING, TONES } from '@utils/Theme';

import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: TONES.accent, tone: 'inverse' },
  secondary: { backgroundColor: COLORS.SURFACE.RAISED, tone: 'primary' },
  danger: { backgroundColor: getTint('danger'), tone: 'danger' },
  link: { backgroundColor: 'transparent', tone: 'accent' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
}

export default function Button({
  label,
  variant = 'secondary',
  style,
  ...props
}: ButtonProps) {
  const { backgroundColor, tone } = VARIANTS[variant];
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...props}>
      <AppText variant="heading" tone={tone} isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.L,
    paddingVertical: SPACING.S,
    borderRadius: RADIUS.PILL,
  },
});

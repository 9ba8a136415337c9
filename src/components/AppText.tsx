import { StyleSheet, Text, type TextProps } from 'react-native';

import { TONES, type Tone } from '@utils/Theme';

/** Text in instruments and toolbars shares the screen with the chart. */
const COMPACT_FONT_SCALE = 1.25;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  isCompact?: boolean;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  tone = 'primary',
  isCompact,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        variants[variant],
        { color: TONES[tone] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 24, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '600' },
  heading: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  axis: { fontSize: 11 },
});

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

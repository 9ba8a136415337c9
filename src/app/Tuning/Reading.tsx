import { View } from 'react-native';

import AppText from '@components/AppText';
import type { Tone } from '@utils/Theme';

interface ReadingProps {
  label: string;
  value: string;
  variant?: 'heading' | 'title';
  tone?: Tone;
}

export default function Reading({
  label,
  value,
  variant = 'heading',
  tone,
}: ReadingProps) {
  return (
    <View accessible>
      <AppText variant="caption" tone="quiet">
        {label}
      </AppText>
      <AppText variant={variant} tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

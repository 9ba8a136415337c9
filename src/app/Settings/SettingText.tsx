import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';

interface SettingTextProps {
  title: string;
  description: string;
}

export default function SettingText({ title, description }: SettingTextProps) {
  return (
    <View style={styles.text}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" tone="quiet">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, gap: 2 },
});

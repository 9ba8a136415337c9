import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@utils/Theme';

import { layout } from './Layout';

export default function Card({ style, ...props }: ViewProps) {
  return <View style={[layout.card, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.L },
});

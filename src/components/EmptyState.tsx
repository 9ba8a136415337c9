import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACING, type Tone } from '@utils/Theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {icon && (
        <View style={[styles.badge, { backgroundColor: getTint(tone) }]}>
          <Icon name={icon} tone={tone} size={32} />
        </View>
      )}
      {title && (
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
      )}
      {message && (
        <AppText tone="quiet" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.M,
    paddingHorizontal: SPACING.XL,
    paddingVertical: SPACING.M,
  },
  badge: { padding: 20, borderRadius: RADIUS.PILL },
  message: { maxWidth: 320 },
});

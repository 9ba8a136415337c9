import { StyleSheet } from 'react-native';

import { SPACING } from '@utils/Theme';

import AppText from './AppText';

interface SectionHeadingProps {
  title: string;
}

export default function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <AppText role="heading" variant="caption" tone="quiet" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.S, paddingHorizontal: SPACING.XS },
});

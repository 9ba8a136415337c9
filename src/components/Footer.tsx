import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from './Layout';
import Row from './Row';
import { SPACING } from '@utils/Theme';

interface FooterProps {
  children: ReactNode;
}

/** Keeps the screen's main action under the thumb while the content scrolls. */
export default function Footer({ children }: FooterProps) {
  return <Row style={[layout.content, styles.footer]}>{children}</Row>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.S },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLandscape } from './hooks/useIsLandscape';
import { layout } from './Layout';

interface SplitLayoutProps {
  main: ReactNode;
  /** The controls: below `main` in portrait, beside it in landscape. */
  children: ReactNode;
}

export default function SplitLayout({ main, children }: SplitLayoutProps) {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? layout.columns : layout.fill}>
      <View style={layout.fill}>{main}</View>
      <View style={isLandscape ? layout.sidebar : styles.footer}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { maxHeight: '60%' },
});

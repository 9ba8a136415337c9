import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layout } from './Layout';

interface ScrollContentProps {
  children: ReactNode;
}

/** A scrolling column of cards. */
export default function ScrollContent({ children }: ScrollContentProps) {
  return (
    <ScrollView
      contentContainerStyle={layout.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

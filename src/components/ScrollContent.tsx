import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { layout } from './Layout';

interface ScrollContentProps {
  children: ReactNode;
}

/** A scrolling column of cards that stays clear of the keyboard. */
export default function ScrollContent({ children }: ScrollContentProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView
        contentContainerStyle={layout.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

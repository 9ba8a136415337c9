import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@utils/Theme';

import AppText from './AppText';
import Gradient from './Gradient';
import IconButton from './IconButton';
import { layout } from './Layout';
import Row from './Row';

interface ScreenProps {
  title: string;
  /** The first screen of the stack has no back button. */
  isRoot?: boolean;
  headerActions?: ReactNode;
  children?: ReactNode;
}

export default function Screen({
  title,
  isRoot,
  headerActions,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.glow}>
        <Gradient color={COLORS.BACKGROUND.TOP} topOpacity={1} />
      </View>
      <SafeAreaView style={layout.fill}>
        <Row gap={0} style={styles.header}>
          {!isRoot && (
            <IconButton icon="back" label="Back" onPress={navigation.goBack} />
          )}
          <AppText
            role="heading"
            variant="title"
            isCompact
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerActions}
        </Row>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.BACKGROUND.BOTTOM },
  glow: { position: 'absolute', width: '100%', height: '50%' },
  header: { minHeight: 56, paddingHorizontal: SPACING.XS },
  title: { flex: 1, paddingHorizontal: SPACING.M },
});

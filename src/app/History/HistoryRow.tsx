import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { FaxImage } from '@appTypes/FaxImage';
import AppText from '@components/AppText';
import ChartSummary from '@components/ChartSummary';
import { useServices } from '@components/hooks/useServices';
import Icon from '@components/Icon';
import { layout } from '@components/Layout';
import Touchable from '@components/Touchable';
import { formatLocalAndUtcTime } from '@utils/Dates';
import { COLORS, RADIUS, SPACING, TONES } from '@utils/Theme';

/** The row moves with the finger, so a swipe never leaves its press area. */
const MAX_PRESS_DISTANCE = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderDeleteHint() {
  return (
    <View aria-hidden style={styles.deleteHint}>
      <Icon name="delete" tone="inverse" />
    </View>
  );
}

interface HistoryRowProps {
  record: FaxImage;
  onDelete: (record: FaxImage) => void;
}

function HistoryRow({ record, onDelete }: HistoryRowProps) {
  const navigation = useNavigation();
  const { library } = useServices();
  const swipeable = useRef<SwipeableMethods>(null);
  const pressStartX = useRef(0);

  function openViewer({ nativeEvent }: GestureResponderEvent) {
    const isSwipe =
      pressStartX.current - nativeEvent.pageX > MAX_PRESS_DISTANCE;
    if (!isSwipe) {
      navigation.navigate('Viewer', { chartId: record.id });
    }
  }

  function handleSwipe() {
    swipeable.current?.close();
    onDelete(record);
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDeleteHint}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={styles.background}
    >
      <Touchable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(record)}
        onPressIn={({ nativeEvent }) =>
          (pressStartX.current = nativeEvent.pageX)
        }
        onPress={openViewer}
        style={styles.row}
      >
        <View style={styles.thumbnail}>
          {record.thumbUri && (
            <Image
              source={{ uri: library.getFileUri(record.thumbUri) }}
              style={layout.fill}
            />
          )}
        </View>
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2}>
            {record.title}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {formatLocalAndUtcTime(record.createdAt)}
          </AppText>
          <ChartSummary record={record} />
        </View>
      </Touchable>
    </Swipeable>
  );
}

export default memo(HistoryRow);

const styles = StyleSheet.create({
  container: { marginTop: SPACING.S },
  background: {
    borderRadius: RADIUS.CARD,
    backgroundColor: COLORS.SURFACE.CARD,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.M,
    padding: 10,
  },
  thumbnail: {
    width: 96,
    height: 72,
    overflow: 'hidden',
    borderRadius: RADIUS.SMALL,
    backgroundColor: COLORS.SURFACE.RAISED,
  },
  details: { flex: 1, gap: 3 },
  deleteHint: {
    width: 80,
    margin: SPACING.S,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.CARD,
    backgroundColor: TONES.danger,
  },
});

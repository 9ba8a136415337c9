import { StyleSheet } from 'react-native';

import { COLORS, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@utils/Theme';

/** Styles that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  columns: { flex: 1, flexDirection: 'row' },
  /** The controls beside a chart in landscape. */
  sidebar: { width: 352 },
  toolbar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.XS,
    paddingVertical: SPACING.S,
  },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  card: {
    gap: SPACING.S,
    padding: SPACING.M,
    borderRadius: RADIUS.CARD,
    backgroundColor: COLORS.SURFACE.CARD,
  },
  /** A padded column of cards, centered on wide screens. */
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.S,
    paddingHorizontal: SPACING.M,
    paddingBottom: SPACING.S,
  },
});

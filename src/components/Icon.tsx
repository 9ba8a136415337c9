import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TONES, type Tone } from '@utils/Theme';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z';

/** Stroked outlines on a 24 by 24 grid. */
const ICON_PATHS = {
  add: 'M12 5v14M5 12h14',
  adjust: 'M8.5 4H20l-4.5 16H4z',
  autoScroll: 'M12 4v11M7 10.5l5 5l5-5M5 20h14',
  back: 'M15 5l-7 7l7 7',
  blackAndWhite: `${CIRCLE}M12 3v18M12 8h7.5M12 12h9M12 16h7.5`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  edit: 'M4 20l1-4.5L16.5 4L20 7.5L8.5 19zM14 6.5l3.5 3.5',
  forward: 'M9 5l7 7l-7 7',
  history: 'M4 8h13v12H4zM8 4h13v12',
  invert: 'M4 4h16v16H4zM20 4L4 20M20 10L10 20M20 15.5L15.5 20',
  microphone:
    'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  remove: 'M5 12h14',
  rotate: 'M20 12a8 8 0 1 1-2.6-5.9L20 8.5M20 3.5v5h-5',
  save: 'M5 4h11.5L20 7.5V20H5zM8.5 4v5h7V4M8.5 20v-6.5h8V20',
  settings: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  share: 'M12 15V3.5M8 7l4-4l4 4M5 12v8h14v-8',
  timer: `${CIRCLE}M12 7v5l3.5 2`,
  warning: 'M12 3.5L21.5 20h-19zM12 10v4.5M12 17.2v.1',
} as const;

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export default function Icon({ name, tone = 'primary', size = 24 }: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      aria-hidden
      style={styles.icon}
    >
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={TONES[tone]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

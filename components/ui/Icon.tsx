import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/hooks/theme-provider';

/** Icons that Feather lacks, on its 24-unit grid. */
const CUSTOM_PATHS = {
  beads:
    'M12.0 17.4v.01M7.9 16.2v.01M5.1 13.0v.01M4.5 8.7v.01M6.3 4.8v.01M9.9 2.5v.01' +
    'M14.1 2.5v.01M17.7 4.8v.01M19.5 8.7v.01M18.9 13.0v.01M16.1 16.2v.01M12 20.6v2',
  kaaba: 'M12 3l8 3v11.5L12 21l-8-3.5V6zM4 6l8 3 8-3M12 9v12M4 10l8 3 8-3',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof CUSTOM_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A literal colour, for surfaces that do not follow the theme. */
  tint?: string;
}

function isCustomIcon(name: IconName): name is keyof typeof CUSTOM_PATHS {
  return name in CUSTOM_PATHS;
}

/** A decorative icon: the control or row that holds it carries the label. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = tint ?? colors[color];
  return (
    <View aria-hidden>
      {isCustomIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CUSTOM_PATHS[name]} stroke={iconColor} strokeWidth={name === 'beads' ? 3.2 : 2} />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={iconColor} />
      )}
    </View>
  );
}

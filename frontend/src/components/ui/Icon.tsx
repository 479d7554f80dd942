import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. The box holds its place while the font loads. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});

import fontUrl from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactElement } from 'react';
import { colors } from '../../theme/colors';
import type { IconProps } from './Icon';

const font = new FontFace('ionicons', `url("${fontUrl}")`, { display: 'block' });
document.fonts.add(font);
font.load().catch(console.warn);

/** One element. The library's icon is five components, and polls the layout until its font comes. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <div
      aria-hidden
      style={{
        position: 'relative',
        flex: 'none',
        width: size,
        height: size,
        fontFamily: 'ionicons',
        fontSize: size,
        lineHeight: 1,
        color,
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </div>
  );
});

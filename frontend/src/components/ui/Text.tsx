import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors } from '../../theme/colors';
import { scaleFont } from '../../theme/font-scale';
import { typography, type TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  center?: boolean;
}

// Display sizes are large already; doubling them would leave a few letters to a line.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  title: 1.3,
  figure: 1.4,
  heading: 1.5,
};

export function Text({
  variant = 'body',
  color = colors.text,
  center,
  style,
  maxFontSizeMultiplier = MAX_SCALE[variant],
  ...props
}: TextProps): ReactElement {
  const styles = [
    typography[variant],
    { color },
    // A right-to-left name stays beside its picture. Running text follows its own direction.
    variant !== 'body' && { textAlign: 'left' as const },
    center && { textAlign: 'center' as const },
    style,
  ];
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles, scaleFont(styles, maxFontSizeMultiplier)]}
    />
  );
}

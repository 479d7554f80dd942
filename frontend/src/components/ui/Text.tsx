import { hasStackedMarks, isolate, tameText } from '@nightlife/contract/rules/text';
import type { ReactElement, ReactNode } from 'react';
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

const isString = (child: unknown): child is string => typeof child === 'string';

/** Any text may be someone's own. Pieces that share a line each keep their direction. */
function tamed(children: ReactNode): ReactNode {
  if (isString(children)) return tameText(children);
  if (!Array.isArray(children)) return children;
  return children.map((child: ReactNode) => (isString(child) ? isolate(child) : child));
}

export function Text({
  variant = 'body',
  color = colors.text,
  center,
  style,
  children,
  maxFontSizeMultiplier = MAX_SCALE[variant],
  ...props
}: TextProps): ReactElement {
  const styles = [
    typography[variant],
    { color },
    // A right-to-left name stays beside its picture. Running text follows its own direction.
    variant !== 'body' && { textAlign: 'left' as const },
    center && { textAlign: 'center' as const },
    [children].flat().filter(isString).some(hasStackedMarks) && { overflow: 'hidden' as const },
    style,
  ];
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles, scaleFont(styles, maxFontSizeMultiplier)]}
    >
      {tamed(children)}
    </NativeText>
  );
}

import { hasStackedMarks, isolate, tameText } from '@nightlife/contract/rules/text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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

function paintsOutside(children: ReactNode): boolean {
  if (isString(children)) return hasStackedMarks(children);
  return Array.isArray(children) && children.some(paintsOutside);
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
  const look = [
    variants[variant],
    inks[color] ?? { color },
    // A right-to-left name stays beside its picture. Running text follows its own direction.
    center ? styles.centred : variant !== 'body' && styles.left,
    paintsOutside(children) && styles.clipped,
    style,
  ];
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[look, scaleFont(look, maxFontSizeMultiplier)]}
    >
      {tamed(children)}
    </NativeText>
  );
}

// In a browser a registered style becomes a class once, and any other is converted on each render.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.values(colors).map((color) => [color, { color }])),
);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  centred: { textAlign: 'center' },
  clipped: { overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { colors } from '../../theme/colors';
import { Text, type TextProps } from '../ui/Text';

/** The footer never scrolls, so its text grows only a little with the system's setting. */
export function FooterText(props: TextProps): ReactElement {
  return <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.3} {...props} />;
}

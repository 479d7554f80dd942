import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { useHomeBarInset } from '../ui/use-home-bar-inset';

export function ChatFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useHomeBarInset(), space.sm);
  return (
    <View testID="chat-footer" style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
});

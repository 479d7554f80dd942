import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../theme/colors';
import { isTextLarge, radius, space } from '../../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useBottomClearance } from './Screen';
import { Text } from './Text';

/** A window of this height has no room to spare above the icon. */
const SHORT_WINDOW = 560;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  accent?: string;
  /** 1 on a screen that has no header. */
  headingLevel?: 1 | 2;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  accent = colors.textMuted,
  headingLevel = 2,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const paddingTop = space.lg + Math.max(0, useWindowDimensions().height - SHORT_WINDOW) / 5;
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.state, { paddingTop, paddingBottom }]}
    >
      {!isTextLarge && (
        <View style={styles.disc}>
          <Icon name={icon} size={48} color={accent} />
        </View>
      )}
      <Text role="heading" aria-level={headingLevel} variant="heading" center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.textSoft} center style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
  },
  disc: {
    width: 100,
    height: 100,
    marginBottom: space.md,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
  },
  title: { width: '100%', maxWidth: 280 },
  text: { width: '100%', maxWidth: 320 },
  action: { marginTop: space.lg, paddingHorizontal: space.xxl },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} color={accent} />
      </View>
      <Text role="heading" aria-level={headingLevel} variant="heading" center style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.textSoft} center style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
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
  text: { alignSelf: 'stretch' },
  action: { marginTop: space.lg, paddingHorizontal: space.xxl, maxWidth: '100%' },
});

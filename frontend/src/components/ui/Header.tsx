import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ overPhoto }: { overPhoto?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      kind={overPhoto ? 'overPhoto' : 'quiet'}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header: a large title and no back button. */
  large?: boolean;
  accent?: string;
  actions?: ReactNode;
}

export function Header({ title, subtitle, large, accent, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {!large && <BackButton />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={large ? 'title' : 'heading'}
          color={accent}
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="meta"
            color={colors.textMuted}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

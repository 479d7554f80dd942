import type { FilterName } from '@nightlife/contract/rules/filters';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeFilters, clearFilters } from '../../store/slices/finder';
import { chooseScope, useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface NoticeProps {
  icon: IconName;
  accent: string;
  title: string;
  message: string;
  children: ReactNode;
}

/** An empty state that is short enough to leave the screen to what follows it. */
function Notice({ icon, accent, title, message, children }: NoticeProps): ReactElement {
  return (
    <Panel style={styles.notice}>
      <Icon name={icon} size={32} color={accent} />
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      <Text color={colors.textSoft} center>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </Panel>
  );
}

export function NoPosts({ of }: { of: 'posts' | 'places' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scope, radar } = useView();
  return radar ? (
    <Notice
      icon="radio-outline"
      accent={colors.green}
      title={t('feed.empty.radar')}
      message={t('feed.empty.radarMessage')}
    >
      <Button
        compact
        title={t('feed.empty.radarAction')}
        onPress={() => navigation.navigate('Radar')}
      />
    </Notice>
  ) : (
    <Notice
      icon="moon-outline"
      accent={colors.pink}
      title={t(of === 'posts' ? `feed.empty.${scope}` : 'feed.places.empty')}
      message={t('feed.empty.message')}
    >
      <Button
        compact
        icon="camera"
        title={t('feed.empty.camera')}
        onPress={() => navigation.navigate('Camera')}
      />
      {scope === 'local' && (
        <Button
          compact
          kind="secondary"
          title={t('feed.empty.elsewhere')}
          onPress={() => chooseScope('global')}
        />
      )}
    </Notice>
  );
}

/** Offers each filter whose clearing would give results, or else clearing them all. */
export function NoMatches({ loosen = [] }: { loosen?: FilterName[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="options-outline"
      accent={colors.purple}
      title={t('feed.filters.none')}
      message={t(loosen.length > 0 ? 'feed.filters.loosenOne' : 'feed.filters.loosenAll')}
    >
      {loosen.map((name) => (
        <Button
          key={name}
          compact
          accent={colors.purple}
          title={t(`feed.filters.loosen.${name}`)}
          onPress={() => changeFilters({ [name]: undefined })}
        />
      ))}
      {loosen.length === 0 && (
        <Button
          compact
          accent={colors.purple}
          title={t('feed.filters.showAll')}
          onPress={clearFilters}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.sm, marginHorizontal: GUTTER, marginBottom: space.md },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
});

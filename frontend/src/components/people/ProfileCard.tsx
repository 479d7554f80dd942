import type { Profile } from '@nightlife/contract/schemas/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

function Figure({ count, caption }: { count: number; caption: string }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="title">{count}</Text>
      <Text variant="meta" color={colors.textMuted}>
        {caption}
      </Text>
    </View>
  );
}

export function ProfileCard({
  profile,
  actions,
}: {
  profile: Profile;
  actions: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { postCount, friendCount } = profile;
  return (
    <Panel style={styles.card}>
      <Avatar user={profile} size={88} />
      <View style={styles.names}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {profile.displayName}
        </Text>
        <Text color={colors.textMuted} center>
          {handleOf(profile)}
        </Text>
      </View>
      <View style={styles.row}>
        <Figure count={postCount} caption={t('profile.posts', { count: postCount })} />
        <Figure count={friendCount} caption={t('profile.friends', { count: friendCount })} />
      </View>
      <View style={styles.row}>{actions}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  names: { alignSelf: 'stretch' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
  figure: { minWidth: 96, alignItems: 'center' },
});

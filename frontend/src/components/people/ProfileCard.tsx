import type { Profile } from '@nightlife/contract/schemas/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { isTextLarge, space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

export const PROFILE_CARD_HEIGHT = 68;

/** Who this is, in one strip, so that the photos start high on the screen. */
export function ProfileCard({
  profile,
  actions,
}: {
  profile: Profile;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const posts = t('profile.posts', { count: profile.postCount });
  const friends = t('profile.friends', { count: profile.friendCount });
  return (
    <View style={styles.card}>
      <Avatar user={profile} size={PROFILE_CARD_HEIGHT} />
      <View style={styles.names}>
        <Text role="heading" aria-level={2} variant="heading">
          {profile.displayName}
        </Text>
        <Text variant="meta" color={colors.textMuted}>
          {handleOf(profile)}
        </Text>
        <Text variant="meta" color={colors.textSoft}>{`${posts} · ${friends}`}</Text>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: isTextLarge ? 200 : 120, gap: 2 },
  actions: { flexDirection: 'row', gap: space.sm },
});

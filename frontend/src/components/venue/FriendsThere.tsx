import type { Person } from '@nightlife/contract/schemas/person';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function FriendsThere({ friends }: { friends: Person[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.friends}>
      <Text variant="label" color={colors.green} style={styles.title}>
        {t('venue.summary.friends')}
      </Text>
      {friends.map((friend) => (
        <Touchable
          key={friend.id}
          role="link"
          onPress={() => navigation.navigate('Profile', { userId: friend.id })}
          style={styles.friend}
        >
          <Avatar user={friend} size={28} ring={colors.green} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {friend.displayName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  friends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginBottom: -space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  title: { width: '100%' },
  friend: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});

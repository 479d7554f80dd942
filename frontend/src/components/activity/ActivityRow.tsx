import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackNavigation } from '../../routes';
import { formatAge } from '../../services/format';
import { colors, tint } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { FriendshipButtons } from '../people/FriendshipButtons';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';

const PICTURE_SIZE = 44;

const MARKS: Record<ActivityItem['kind'], { icon: IconName; color: string }> = {
  friend_request: { icon: 'person-add', color: colors.cyan },
  friend_accepted: { icon: 'checkmark', color: colors.cyan },
  like: { icon: 'heart', color: colors.pink },
  friend_out: { icon: 'location', color: colors.green },
  friend_going: { icon: 'calendar', color: colors.purple },
  party_listed: { icon: 'sparkles', color: colors.orange },
  party_changed: { icon: 'time', color: colors.gold },
  party_cancelled: { icon: 'close', color: colors.error },
};

function sentenceOf(item: ActivityItem): string {
  const values = {
    name: 'person' in item ? item.person.displayName : '',
    venue: 'venue' in item ? item.venue.name : '',
    party: 'party' in item ? item.party.title : '',
  };
  if (item.kind === 'like' && item.likerCount > 1) {
    return t('activity.likedByMany', { ...values, count: item.likerCount - 1 });
  }
  if (item.kind === 'friend_request' && item.person.friendship === 'friends') {
    return t('activity.nowFriends', values);
  }
  return t(`activity.kinds.${item.kind}`, values);
}

function open(navigation: StackNavigation, item: ActivityItem): void {
  if ('party' in item) navigation.navigate('Party', { partyId: item.party.id });
  else if ('post' in item) navigation.navigate('PostDetail', { postId: item.post.id });
  else navigation.navigate('Profile', { userId: item.person.id });
}

function Picture({ item }: { item: ActivityItem }): ReactElement {
  const { icon, color } = MARKS[item.kind];
  return 'person' in item ? (
    <View>
      <Avatar user={item.person} size={PICTURE_SIZE} />
      <View style={[styles.disc, styles.corner, { backgroundColor: color }]}>
        <Icon name={icon} size={11} color={colors.onAccent} />
      </View>
    </View>
  ) : (
    <View style={[styles.picture, styles.disc, tint(color)]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

export function ActivityRow({ item, now }: { item: ActivityItem; now: number }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const age = formatAge(item.createdAt, now);
  const isWaiting = item.kind === 'friend_request' && item.person.friendship === 'incoming';
  return (
    <Row
      title={sentenceOf(item)}
      subtitle={
        'venue' in item && item.kind !== 'friend_out'
          ? t('activity.whenAndWhere', { age, venue: item.venue.name })
          : age
      }
      leading={<Picture item={item} />}
      trailing={
        'post' in item ? (
          <Photo photoKey={item.post.photoKey} size="thumb" style={styles.picture} />
        ) : undefined
      }
      actions={isWaiting && <FriendshipButtons person={item.person} state="incoming" />}
      onPress={() => open(navigation, item)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.chip },
  disc: {
    borderRadius: radius.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.page,
  },
});

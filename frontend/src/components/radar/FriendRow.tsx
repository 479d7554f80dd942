import type { RadarFriend } from '@nightlife/contract/schemas/radar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editFriendBell, editFriendship } from '../../queries/radar-edits';
import { colors } from '../../theme/colors';
import { confirmUnfriend } from '../people/FriendshipButtons';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { RowControl } from './RowControl';
import { SwipeToRemove } from './SwipeToRemove';

interface FriendRowProps {
  friend: RadarFriend;
  subtitle?: string;
  /** Rings the picture in green. */
  isPresent?: boolean;
  /** The colour of what the row lies on. */
  surface: string;
}

export function FriendRow({ friend, subtitle, isPresent, surface }: FriendRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person } = friend;
  const name = person.displayName;

  const remove = async (): Promise<void> => {
    if (await confirmUnfriend(person)) await editFriendship({ person, state: 'none' });
  };
  const bell = {
    isOn: friend.alertWhenOut,
    label: t('radar.friendAlert', { name }),
    promise: t('radar.friendAlertOn', { name }),
    set: (alertWhenOut: boolean) => editFriendBell({ person, alertWhenOut }),
  };

  return (
    <SwipeToRemove onRemove={remove} surface={surface}>
      {(unlessSwiping) => (
        <Row
          brief
          title={name}
          subtitle={subtitle}
          leading={<Avatar user={person} size={36} ring={isPresent ? colors.green : undefined} />}
          onPress={unlessSwiping(() => navigation.navigate('Profile', { userId: person.id }))}
          actions={
            <RowControl name={name} bell={bell} onRemove={remove} unlessSwiping={unlessSwiping} />
          }
        />
      )}
    </SwipeToRemove>
  );
}

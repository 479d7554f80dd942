import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLikers } from '../../queries/likes';
import { colors } from '../../theme/colors';
import { PersonRow } from '../people/PersonRow';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NextPage } from './FeedStates';

interface LikersSheetProps {
  postId: string;
  onClose: () => void;
}

/** Who liked an own post. */
export function LikersSheet({ postId, onClose }: LikersSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const likers = useLikers(postId);
  const open = (userId: string): void => {
    onClose();
    navigation.navigate('Profile', { userId });
  };
  return (
    <Sheet visible tall title={t('post.likers.title')} onClose={onClose}>
      <QueryState query={likers}>
        {(people) =>
          people.map((person) => (
            <PersonRow key={person.id} person={person} onPress={() => open(person.id)} />
          ))
        }
      </QueryState>
      {likers.data?.length === 0 && <Text color={colors.textSoft}>{t('post.likers.none')}</Text>}
      {likers.hasNextPage && (
        <NextPage
          title={t('post.likers.more')}
          isFetching={likers.isFetching}
          onLoad={() => void likers.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

import type { HiddenItem } from '@nightlife/contract/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { handleOf, nameOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Content = Pick<HiddenItem, 'author' | 'photoKey' | 'text'>;

export function ModeratedContent({ author, photoKey, text }: Content): ReactElement {
  const { t } = useTranslation();
  // A person's text is their name, which is news only once they have changed it.
  const isNews = text && text !== (author && `${author.displayName} @${author.username}`);
  return (
    <>
      <Row
        title={nameOf(author)}
        subtitle={author ? handleOf(author) : undefined}
        leading={<Avatar user={author && { displayName: author.displayName }} />}
        style={styles.author}
      />
      {photoKey && (
        <Photo
          restricted
          photoKey={photoKey}
          size="full"
          contentFit="contain"
          label={t('moderation.reports.photo')}
          style={styles.photo}
        />
      )}
      {isNews ? <Text selectable>{text}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({
  author: { marginHorizontal: -14, marginVertical: -space.md },
  photo: { height: 240, borderRadius: radius.field, backgroundColor: colors.page },
});

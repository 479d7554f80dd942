import type { Post } from '@nightlife/contract/schemas/post';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoUrl } from '../../services/api/media';
import { openSettingsAction } from '../../services/open-settings';
import { savePhoto, shareView } from '../../services/sharing';
import { showToast } from '../../store/slices/overlays';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/FieldFrame';
import { Sheet } from '../ui/Sheet';
import { copyLink, usePublicLink } from './links';
import { ShareCard } from './ShareCard';

interface PictureSheetProps {
  post: Post;
  visible: boolean;
  onClose: () => void;
}

/** An own post as a picture: the card for social networks, and the photo for the library. */
export function PictureSheet({ post, visible, onClose }: PictureSheetProps): ReactElement {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const [photo, setPhoto] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const link = usePublicLink(`/posts/${post.id}`);
  const onError = (): void => showToast({ message: t('share.failed'), tone: 'error' });

  const share = useMutation({
    mutationFn: (view: View) => shareView(view, post.venue.name),
    onError,
  });
  const save = useMutation({
    mutationFn: () => savePhoto(photoUrl(post.photoKey), `nightlife-${post.id}.jpg`),
    onSuccess(result) {
      const action = openSettingsAction();
      if (result === 'denied') showToast({ message: t('share.denied'), tone: 'error', action });
      else showToast({ message: t('share.saved'), tone: 'success' });
    },
    onError,
  });

  return (
    <Sheet
      visible={visible}
      title={t('share.picture')}
      onClose={onClose}
      footer={
        <>
          <Button
            title={t('share.share')}
            icon="share-outline"
            disabled={photo !== 'loaded'}
            loading={share.isPending}
            onPress={() => card.current && share.mutate(card.current)}
          />
          <View style={styles.others}>
            <Button
              compact
              kind="secondary"
              icon="download-outline"
              title={t('share.save')}
              loading={save.isPending}
              onPress={() => save.mutate()}
              style={styles.other}
            />
            <Button
              compact
              kind="secondary"
              icon="link-outline"
              title={t('share.copyLink')}
              onPress={() => copyLink(link)}
              style={styles.other}
            />
          </View>
        </>
      }
    >
      <ShareCard
        ref={card}
        post={post}
        link={link}
        onLoad={() => setPhoto('loaded')}
        onError={() => setPhoto('failed')}
      />
      {photo === 'failed' && <ErrorText message={t('share.photoFailed')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  other: { flexGrow: 1 },
});

import type { Post } from '@nightlife/contract/schemas/post';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeletePost, useUnnamePost } from '../../queries/posts';
import { confirm, showError, showMenu, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { useDirectChat } from '../chat/use-direct-chat';
import { useBlockAndReport } from '../people/use-block-and-report';
import { ReportSheet } from '../report/ReportSheet';
import { PictureSheet } from '../share/PictureSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LikersSheet } from './LikersSheet';

interface LeavingProps {
  /** Called once the viewer has deleted or reported the post, or blocked its author. */
  onGone: () => void;
}

export function DeletePostButton({ post, onGone }: LeavingProps & { post: Post }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePost();

  async function deletePost(): Promise<void> {
    const isSure = await confirm({
      title: t('post.confirmDelete.title'),
      message: t('post.confirmDelete.message'),
      confirmLabel: t('post.confirmDelete.action'),
      destructive: true,
    });
    if (!isSure) return;
    await deletion.mutateAsync(post);
    showToast({ message: t('post.deleted'), tone: 'success' });
    onGone();
  }

  return (
    <IconButton
      icon="trash-outline"
      color={colors.error}
      label={t('post.delete')}
      disabled={deletion.isPending}
      onPress={() => deletePost().catch(showError)}
    />
  );
}

/** Report and Block. It stays mounted without a post, since either of them takes the post away. */
export function PostSafetyMenu({
  post,
  onGone,
}: LeavingProps & { post?: Post | null }): ReactElement {
  const { t } = useTranslation();
  const [reportedId, setReportedId] = useState<string>();
  const safety = useBlockAndReport(onGone);
  const openMenu = ({ id, author }: Post): void =>
    showMenu({
      actions: [
        { label: t('post.report'), icon: 'flag-outline', onPress: () => setReportedId(id) },
        ...(author ? safety.menuActions(author) : []),
      ],
    });
  return (
    <>
      {post && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => openMenu(post)}
        />
      )}
      <ReportSheet
        target={reportedId ? { kind: 'post', id: reportedId } : null}
        onClose={() => setReportedId(undefined)}
        onReported={onGone}
      />
      {safety.sheet}
    </>
  );
}

export function MessageButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const chat = useDirectChat();
  return (
    <Button
      compact
      icon="chatbubble-outline"
      title={t('post.message')}
      loading={chat.isPending}
      onPress={() => chat.mutate({ post })}
    />
  );
}

export function SavePictureButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const [isSharing, setSharing] = useState(false);
  return (
    <>
      <Button
        compact
        icon="image-outline"
        title={t('post.share')}
        onPress={() => setSharing(true)}
      />
      <PictureSheet post={post} visible={isSharing} onClose={() => setSharing(false)} />
    </>
  );
}

/** What only the author can do with a post: see who liked it, and take their name off it. */
export function AuthorOptions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const unnaming = useUnnamePost();
  const [isListingLikers, setListingLikers] = useState(false);

  async function unname(): Promise<void> {
    const isSure = await confirm({
      title: t('post.unname.title'),
      message: t('post.unname.message'),
      confirmLabel: t('post.unname.confirm'),
    });
    if (!isSure) return;
    await unnaming.mutateAsync(post);
    showToast({ message: t('post.unname.done'), tone: 'success' });
  }

  return (
    <View style={styles.options}>
      {post.likeCount > 0 && (
        <Button
          compact
          kind="secondary"
          icon="heart-outline"
          title={t('post.likers.open')}
          onPress={() => setListingLikers(true)}
          style={styles.option}
        />
      )}
      {post.named && (
        <Button
          compact
          kind="secondary"
          icon="eye-off-outline"
          title={t('post.unname.action')}
          loading={unnaming.isPending}
          onPress={() => unname().catch(showError)}
          style={styles.option}
        />
      )}
      {isListingLikers && <LikersSheet postId={post.id} onClose={() => setListingLikers(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexGrow: 1 },
});

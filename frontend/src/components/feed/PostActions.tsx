import type { Post } from '@nightlife/contract/schemas/post';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeletePost } from '../../queries/posts';
import { confirm, showError, showToast } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { useDirectChat } from '../chat/use-direct-chat';
import { ReportSheet } from '../report/ReportSheet';
import { ShareSheet } from '../share/ShareSheet';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

interface PostActionsProps {
  post: Post;
  /** Called once the viewer has deleted or reported the post. */
  onGone: () => void;
}

function OwnPostActions({ post, onGone }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePost();
  const [isSharing, setSharing] = useState(false);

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
    <Footer row>
      <Button
        icon="share-outline"
        title={t('post.share')}
        onPress={() => setSharing(true)}
        style={styles.main}
      />
      <Button
        kind="danger"
        icon="trash-outline"
        title={t('post.delete')}
        loading={deletion.isPending}
        onPress={() => deletePost().catch(showError)}
        style={styles.other}
      />
      <ShareSheet post={post} visible={isSharing} onClose={() => setSharing(false)} />
    </Footer>
  );
}

function OthersPostActions({ post, onGone }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);
  const chat = useDirectChat();

  return (
    <Footer row>
      <Button
        icon="chatbubble-outline"
        title={t('post.message')}
        loading={chat.isPending}
        onPress={() => chat.mutate({ post })}
        style={styles.main}
      />
      <Button
        kind="secondary"
        icon="flag-outline"
        title={t('post.report')}
        onPress={() => setReporting(true)}
        style={styles.other}
      />
      <ReportSheet
        target={isReporting ? { kind: 'post', id: post.id } : null}
        onClose={() => setReporting(false)}
        onReported={onGone}
      />
    </Footer>
  );
}

export function PostActions(props: PostActionsProps): ReactElement {
  const isOwn = useSession((session) => session.userId === props.post.author.id);
  return isOwn ? <OwnPostActions {...props} /> : <OthersPostActions {...props} />;
}

const styles = StyleSheet.create({ main: { flexGrow: 3 }, other: { flexGrow: 1 } });

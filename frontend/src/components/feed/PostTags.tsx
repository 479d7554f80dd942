import type { Vibe } from '@nightlife/contract/enums';
import type { Queue } from '@nightlife/contract/rules/queue';
import type { Post } from '@nightlife/contract/schemas/post';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { Chip, ChipRow } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

const VIBE_ICONS: Record<Vibe, IconName> = {
  chill: 'moon',
  lively: 'sparkles',
  wild: 'flash',
  lame: 'bed',
};

type Tags = Pick<Post, 'vibe'> & Partial<Omit<Post, 'venue'>>;

export function QueueChip({ queue }: { queue: Queue }): ReactElement {
  const { t } = useTranslation();
  const accent = queue === 'long' ? colors.orange : undefined;
  return <Chip icon="hourglass-outline" label={t(`post.queue.${queue}`)} accent={accent} />;
}

export function PostTags({ post }: { post: Tags }): ReactElement {
  const { t } = useTranslation();
  const ratio = post.genderRatioWomenPct ?? null;
  return (
    <ChipRow>
      <Chip
        icon={VIBE_ICONS[post.vibe]}
        label={t(`common.vibe.${post.vibe}`)}
        accent={colors.purple}
      />
      {post.music ? <Chip icon="musical-notes" label={post.music} /> : null}
      {post.queue && <QueueChip queue={post.queue} />}
      {ratio !== null && <Chip icon="people" label={t('post.ratio', { value: ratio })} />}
      {post.fromLibrary && <Chip icon="images-outline" label={t('post.fromLibrary')} />}
      {post.locationVerified === false && (
        <Chip icon="help-circle-outline" label={t('post.unverified')} />
      )}
      {post.author && !post.named && (
        <Chip icon="eye-off-outline" label={t('post.nameForFriends')} />
      )}
    </ChipRow>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, radius } from '../../theme/layout';
import { Pulse } from './Pulse';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>;

/** A block in the shape of content that is on its way. */
export function Skeleton(shape: SkeletonProps): ReactElement {
  return <Pulse periodMs={1500} low={0.5} style={[styles.block, shape]} />;
}

interface SkeletonListProps {
  rows?: number;
  height?: number;
  /** Blocks of your own, in place of the rows. */
  children?: ReactNode;
}

export function SkeletonList({ rows = 5, height = 72, children }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {children ?? Array.from({ length: rows }, (_, row) => <Skeleton key={row} height={height} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.panel, borderRadius: radius.button },
  list: { gap: CARD_GAP, padding: GUTTER, flexShrink: 1, overflow: 'hidden' },
});

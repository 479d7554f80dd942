import type { Post } from '@nightlife/contract/schemas/post';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { photoUrl } from '../../services/api/media';
import { alpha, colors, heat } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Text, type TextProps } from '../ui/Text';

const QR_SIZE = 88;

interface ShareCardProps {
  ref: Ref<View>;
  post: Post;
  /** A picture cannot hold a link, so the card shows it as a QR code. */
  link: string;
  onLoad: () => void;
  onError: () => void;
}

/** The card becomes a picture, so it looks the same at every text size. */
function FixedText(props: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={1} {...props} />;
}

export function ShareCard({ ref, post, link, onLoad, onError }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const accent = heat[post.occupancy];
  const date = new Date(post.taggedAt).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
  });
  const ratio = post.genderRatioWomenPct;
  const cells = [
    [t('share.card.crowd'), t(`common.occupancy.${post.occupancy}`)],
    [t('share.card.vibe'), t(`common.vibe.${post.vibe}`)],
    [t('share.card.music'), post.music],
    [t('share.card.ratio'), ratio === null ? null : t('venue.summary.percent', { percent: ratio })],
  ].filter(([, value]) => value);

  return (
    // Android drops a view that only lays out others, and then there is nothing to capture.
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      tabIndex={0}
      aria-label={t('share.card.label', { venue: post.venue.name })}
      style={styles.page}
    >
      <View style={[styles.card, { borderColor: alpha(accent.rim, 0.5) }]}>
        <View style={styles.photo}>
          {/* React Native's own Image, because view-shot stretches expo-image on the web. */}
          <Image
            source={{ uri: photoUrl(post.photoKey, 'feed') }}
            onLoad={onLoad}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={[alpha(colors.card, 0), colors.card]} style={styles.fade} />
          <FixedText variant="label" color={accent.text}>
            {post.venue.city} · {date}
          </FixedText>
          <FixedText variant="title" numberOfLines={2}>
            {post.venue.name}
          </FixedText>
        </View>
        <View style={styles.strip}>
          {cells.map(([label, value]) => (
            <View key={label} style={styles.cell}>
              <FixedText variant="strong" center numberOfLines={2}>
                {value}
              </FixedText>
              <FixedText variant="label" color={colors.textMuted} center style={styles.cellLabel}>
                {label}
              </FixedText>
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <View style={styles.credits}>
            <FixedText variant="cardTitle" color={colors.pink} style={styles.wordmark}>
              {t('common.appName')}
            </FixedText>
            {post.named && post.author && (
              <FixedText variant="meta" numberOfLines={1}>
                {t('share.card.by', { name: post.author.displayName })}
              </FixedText>
            )}
            <FixedText variant="meta" color={colors.textMuted}>
              {t('share.card.scan')}
            </FixedText>
          </View>
          <QRCode value={link} size={QR_SIZE} ecl="L" quietZone={8} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 350,
    padding: space.xs,
    backgroundColor: colors.panel,
  },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  photo: { aspectRatio: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '45%' },
  strip: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    margin: space.lg,
    marginTop: space.md,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.quiet,
  },
  cell: { flex: 1, gap: 2 },
  cellLabel: { letterSpacing: 0.8 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  wordmark: { fontWeight: '900', letterSpacing: 3, textTransform: 'uppercase' },
  credits: { flex: 1, gap: 2 },
});

import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { FormScroll } from '../ui/FormScroll';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Screen } from '../ui/Screen';

/** Both questions, the music chips and the footer. The photo gets what is left. */
const ESSENTIALS_HEIGHT = 545;
const PHOTO_HEIGHT = { min: 68, max: 380 };

interface TagSheetProps {
  scrollRef: Ref<ScrollView>;
  photoUri: string;
  footer: ReactNode;
  onRetake: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A tall sheet that slides over the photo, with Post pinned beneath it. */
export function TagSheet({
  scrollRef,
  photoUri,
  footer,
  onRetake,
  onClose,
  children,
}: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const spare = useWindowDimensions().height - ESSENTIALS_HEIGHT - top - bottom;
  const photoHeight = Math.min(PHOTO_HEIGHT.max, Math.max(PHOTO_HEIGHT.min, spare));

  return (
    <Screen
      edgeToEdge
      contentStyle={{ paddingTop: top }}
      footer={
        <Footer>
          <View style={styles.footer}>{footer}</View>
        </Footer>
      }
    >
      <Photo
        uri={photoUri}
        label={t('camera.tag.preview')}
        style={[styles.photo, { height: top + photoHeight + radius.sheet }]}
      />
      <FormScroll ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={[styles.bar, { height: photoHeight }]}>
          <IconButton kind="overPhoto" icon="close" label={t('common.close')} onPress={onClose} />
          <Button
            compact
            kind="plain"
            accent={colors.text}
            icon="refresh"
            title={t('camera.tag.retake')}
            onPress={onRetake}
            style={styles.retake}
          />
        </View>
        <View style={styles.sheet}>{children}</View>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: 0, left: 0, right: 0 },
  // Its rows are touch targets, which bring their own room.
  footer: { marginTop: -space.sm },
  content: { flexGrow: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
  },
  retake: { borderRadius: radius.round, backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
});

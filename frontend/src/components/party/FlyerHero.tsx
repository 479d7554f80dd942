import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alpha, colors } from '../../theme/colors';
import { COLUMN_WIDTH, GUTTER, radius, space, TOUCH_TARGET } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

/** A sheet of A4, until the flyer's own shape is known. */
const POSTER_ASPECT = Math.SQRT1_2;
/** Of the window's height. It leaves the title and Going on the first screen. */
const HEIGHT_SHARE = 0.31;
/** The buttons that float over the top of the page. */
const BAR_HEIGHT = space.md + TOUCH_TARGET + space.xs;

interface FlyerHeroProps {
  flyerKey: string;
  title: string;
  /** Drawn beneath the flyer. */
  children: ReactNode;
}

/** A flyer has words of its own, so it is shown whole with nothing over it. A tap enlarges it. */
export function FlyerHero({ flyerKey, title, children }: FlyerHeroProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(POSTER_ASPECT);
  const [isOpen, setOpen] = useState(false);
  const widest = Math.min(screen.width, COLUMN_WIDTH) - 2 * GUTTER;
  const width = Math.min(screen.height * HEIGHT_SHARE * aspectRatio, widest);

  return (
    <View style={[styles.hero, { paddingTop: top + BAR_HEIGHT }]}>
      <Photo photoKey={flyerKey} size="thumb" blurRadius={30} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[alpha(colors.page, 0.45), colors.page]}
        locations={[0, 0.75]}
        style={StyleSheet.absoluteFill}
      />
      <Touchable label={t('parties.flyer.open')} onPress={() => setOpen(true)} style={styles.frame}>
        <Photo
          photoKey={flyerKey}
          // The smaller renditions are cropped.
          size="full"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={[styles.flyer, { width, aspectRatio }]}
        />
      </Touchable>
      {children}
      <Sheet visible={isOpen} title={t('parties.flyer.title')} onClose={() => setOpen(false)}>
        {/* A keyboard scrolls only what holds its focus. */}
        <View tabIndex={0}>
          <Photo
            photoKey={flyerKey}
            size="full"
            contentFit="contain"
            label={t('parties.flyer.of', { title })}
            style={{ aspectRatio }}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, paddingHorizontal: GUTTER, overflow: 'hidden' },
  frame: { alignSelf: 'center', alignItems: 'center' },
  flyer: { borderRadius: radius.chip },
});

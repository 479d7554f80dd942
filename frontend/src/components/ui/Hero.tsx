import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { alpha, colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Photo } from './Photo';

/** Behind the caption's first line, however long the caption: a flyer has lettering of its own. */
const SHADE = alpha(colors.page, 0.75);
const FADE_HEIGHT = 110;

interface HeroProps {
  photoKey?: string | null;
  /** Drawn at the bottom left, over the fade. */
  children: ReactNode;
}

export function Hero({ photoKey, children }: HeroProps): ReactElement {
  return (
    <View style={[styles.hero, { minHeight: photoKey ? 380 : 260 }]}>
      {photoKey ? (
        <Photo photoKey={photoKey} style={StyleSheet.absoluteFill} />
      ) : (
        <LinearGradient
          colors={[alpha(colors.pink, 0.35), colors.page]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.caption}>
        <LinearGradient colors={[alpha(colors.page, 0), SHADE]} style={styles.fade} />
        <LinearGradient colors={[SHADE, colors.page]} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', paddingTop: 120 },
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, height: FADE_HEIGHT },
  caption: { gap: space.sm, paddingHorizontal: GUTTER },
});

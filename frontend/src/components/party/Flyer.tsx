import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alpha, colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';

interface FlyerProps {
  flyerKey: string | null;
  /** A picked file that is not saved yet. */
  uri?: string;
  width: number;
  height: number;
}

/** Decorative: the party's title always stands beside it. */
export function Flyer({ flyerKey, uri, width, height }: FlyerProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {flyerKey || uri ? (
        <Photo photoKey={flyerKey} uri={uri} size="thumb" style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <LinearGradient
            colors={[alpha(colors.pink, 0.35), alpha(colors.purple, 0.12)]}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="musical-notes" size={width * 0.4} color={colors.pink} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});

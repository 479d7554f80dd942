import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBanners } from '../../store/slices/banner';
import { BannerStack, type BannerEdge } from './BannerStack';

/** Floats the banners from here, on a screen whose main controls lie right below its header. */
export function BannerSlot(edge: BannerEdge): ReactElement | null {
  const hasBanners = useBanners(({ notifications }) => notifications.length > 0);
  return hasBanners ? <FilledSlot {...edge} /> : null;
}

function FilledSlot(edge: BannerEdge): ReactElement {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    useBanners.setState({ isInSlot: true });
    return () => useBanners.setState({ isInSlot: false });
  }, [isFocused]);
  return <View style={styles.slot}>{isFocused && <BannerStack {...edge} />}</View>;
}

const styles = StyleSheet.create({ slot: { zIndex: 1 } });

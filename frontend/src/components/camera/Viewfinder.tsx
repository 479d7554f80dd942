import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pickPhoto, preparePhoto, type Photo } from '../../services/photos';
import { showError, showToast } from '../../store/slices/overlays';
import { brandGradient, colors, glow } from '../../theme/colors';
import { GUTTER, PHOTO_ASPECT, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CameraDenied } from './CameraDenied';
import { Lens } from './Lens';
import type { LensHandle, LensProps } from './lens-props';
import { useCameraAccess } from './use-camera-access';

export interface Shot {
  photo: Photo;
  fromLibrary: boolean;
}

interface ViewfinderProps {
  venueName?: string;
  onShot: (shot: Shot) => void;
  onClose: () => void;
}

export function Viewfinder({ venueName, onShot, onClose }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const lens = useRef<LensHandle>(null);
  const [facing, setFacing] = useState<LensProps['facing']>('back');
  const [flash, setFlash] = useState(false);
  const [lensState, setLensState] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isCapturing, setCapturing] = useState(false);

  const hasLens = access.status === 'granted' && lensState !== 'unavailable';
  const hasNoCamera = access.status !== 'asking' && !hasLens;

  const capture = async (): Promise<void> => {
    if (!lens.current) return;
    setCapturing(true);
    try {
      onShot({ photo: await preparePhoto(await lens.current.capture()), fromLibrary: false });
    } catch {
      showToast({ message: t('camera.captureFailed'), tone: 'error' });
    }
    setCapturing(false);
  };
  const pick = (): void => {
    pickPhoto().then((photo) => photo && onShot({ photo, fromLibrary: true }), showError);
  };
  // The lens stays mounted: on Android, one that closes unbinds every camera, its successor's too.
  // It also stays ready, since iOS reports that only once.
  const flip = (): void => setFacing(facing === 'back' ? 'front' : 'back');
  const library = (
    <Button kind="secondary" icon="images-outline" title={t('camera.library')} onPress={pick} />
  );

  const header = (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <View style={styles.title}>
        {venueName ? <Icon name="location" size={14} color={colors.green} /> : null}
        <Text role="heading" variant="cardTitle" numberOfLines={1} style={styles.name}>
          {venueName ?? t('camera.title')}
        </Text>
      </View>
      <IconButton
        role="switch"
        aria-checked={flash}
        icon={flash ? 'flash' : 'flash-off-outline'}
        color={flash ? colors.gold : undefined}
        label={t('camera.flash')}
        disabled={!hasLens}
        onPress={() => setFlash(!flash)}
      />
    </View>
  );

  if (hasNoCamera) {
    return (
      <Screen header={header}>
        <ScrollView contentContainerStyle={styles.grow}>
          {access.status === 'denied' ? (
            <CameraDenied access={access}>{library}</CameraDenied>
          ) : (
            <EmptyState
              icon="videocam-off-outline"
              title={t('camera.unavailable.title')}
              message={t('camera.unavailable.message')}
              action={{ title: t('common.retry'), onPress: () => setLensState('starting') }}
            >
              {library}
            </EmptyState>
          )}
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen header={header} contentStyle={styles.content}>
      <View style={styles.frame}>
        {hasLens && isFocused && (
          <Lens
            ref={lens}
            facing={facing}
            flash={flash}
            onReady={() => setLensState('ready')}
            onUnavailable={() => setLensState('unavailable')}
          />
        )}
      </View>
      <Text variant="meta" color={colors.textMuted} center maxFontSizeMultiplier={1.4}>
        {t('camera.hint')}
      </Text>
      <View style={[styles.controls, { paddingBottom: bottom + space.lg }]}>
        <IconButton
          icon="images-outline"
          label={t('camera.library')}
          onPress={pick}
          style={styles.side}
        />
        <Touchable
          label={t('camera.shutter')}
          haptic="medium"
          disabled={lensState !== 'ready' || isCapturing}
          onPress={() => void capture()}
          style={styles.shutter}
        >
          <LinearGradient colors={brandGradient} style={styles.disc}>
            {isCapturing && <ActivityIndicator aria-hidden color={colors.onAccent} />}
          </LinearGradient>
        </Touchable>
        <IconButton
          icon="sync"
          label={t('camera.flip')}
          disabled={!hasLens || isCapturing}
          onPress={flip}
          style={styles.side}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  content: { justifyContent: 'space-evenly', gap: space.md },
  // The shape of a feed card's photo, so that what is framed is what others see.
  frame: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT,
    flexShrink: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  side: { width: 52, height: 52 },
  shutter: {
    width: 84,
    height: 84,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.text,
    ...glow(colors.pink, 24),
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

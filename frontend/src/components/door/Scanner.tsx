import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { CameraDenied } from '../camera/CameraDenied';
import { useCameraAccess } from '../camera/use-camera-access';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { Unmirrored } from './Unmirrored';
import { useQrDecoder } from './use-qr-decoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface ScannerProps {
  /** Called many times a second for as long as a code is in view. */
  onCode: (code: string) => void;
  onUseList: () => void;
}

export function Scanner({ onCode, onUseList }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const decoder = useQrDecoder();
  const [hasFailed, setHasFailed] = useState(false);

  // On the web, expo-camera keeps calling the first handler that it was given.
  const latestOnCode = useRef(onCode);
  useLayoutEffect(() => {
    latestOnCode.current = onCode;
  });
  const report = ({ data }: BarcodeScanningResult): void => latestOnCode.current(data);

  const listButton = (
    <Button title={t('door.useList')} kind="plain" accent={colors.gold} onPress={onUseList} />
  );
  if (access.status === 'denied' || hasFailed || decoder === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        {access.status === 'denied' ? (
          <CameraDenied access={access}>{listButton}</CameraDenied>
        ) : (
          <EmptyState icon="camera-outline" title={t('door.noScanner')}>
            {listButton}
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.window}>
      {access.status === 'granted' && decoder === 'ready' && (
        <Unmirrored>
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={report}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Unmirrored>
      )}
      <View style={styles.frame} />
      <Text variant="meta" center style={styles.hint}>
        {t('door.aim')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    margin: GUTTER,
    marginTop: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  frame: {
    width: 220,
    height: 220,
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.gold,
  },
  hint: { padding: space.sm, borderRadius: radius.chip, backgroundColor: colors.backdrop },
});

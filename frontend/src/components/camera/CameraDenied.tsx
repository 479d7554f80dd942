import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import type { CameraAccess } from './use-camera-access';

interface CameraDeniedProps {
  access: CameraAccess;
  children: ReactNode;
}

export function CameraDenied({ access, children }: CameraDeniedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-outline"
      title={t('camera.denied.title')}
      // A page cannot open the browser's settings, so it says where they are.
      message={t(Platform.OS === 'web' ? 'camera.denied.inBrowser' : 'camera.denied.message')}
      action={
        access.canAskAgain
          ? { title: t('camera.denied.allow'), onPress: access.ask }
          : { title: t('camera.denied.settings'), onPress: () => void Linking.openSettings() }
      }
    >
      {children}
    </EmptyState>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startNotifications } from '../../services/push/notifications';
import { pushGateway } from '../../services/push/push-gateway';
import { currentAccount } from '../../services/session/account';
import { useBanners } from '../../store/slices/banner';
import { BannerStack } from './BannerStack';

/** Banners hang below the header, which leaves Back and the header's other buttons in reach. */
const HEADER_HEIGHT = 80;

/** Mounted while a member is signed in. */
export function Notifications(): ReactElement | null {
  const isInSlot = useBanners((banners) => banners.isInSlot);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const account = currentAccount();
    if (account) return startNotifications(account, pushGateway);
  }, []);

  return isInSlot ? null : <BannerStack top={top + HEADER_HEIGHT} />;
}

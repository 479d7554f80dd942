import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { readAppLink } from '../../services/party/app-link';
import { showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';
import { useBottomClearance } from '../ui/Screen';

const PAGE_SCHEMES = /^(https?|about|blob|data):/i;

/** Shows the provider's page and learns nothing from it: only the server knows what was paid. */
export function PaymentPage({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const [fallback, setFallback] = useState<string>();

  function loadAgain(): void {
    setFallback(undefined);
    setAttempt((count) => count + 1);
  }

  async function openApp(link: string): Promise<void> {
    const { url: appUrl, fallbackUrl } = readAppLink(link);
    const isOpened =
      appUrl !== null &&
      (await Linking.openURL(appUrl).then(
        () => true,
        () => false,
      ));
    if (isOpened) return;
    if (fallbackUrl) setFallback(fallbackUrl);
    else showToast({ message: t('orders.payment.noApp'), tone: 'error' });
  }
  // The web view's own hand-over opens only the apps that the build names, which is no bank's.
  const staysInPage = ({ url: target }: { url: string }): boolean => {
    if (PAGE_SCHEMES.test(target)) return true;
    void openApp(target);
    return false;
  };
  return (
    <WebView
      key={attempt}
      aria-label={t('orders.payment.page')}
      source={{ uri: fallback ?? url }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysInPage}
      // A link that asks for a new window never reaches the handler above.
      onOpenWindow={({ nativeEvent }) => void openApp(nativeEvent.targetUrl)}
      startInLoadingState
      renderLoading={() => (
        <View style={styles.cover}>
          <SkeletonList />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <EmptyState
            icon="alert-circle-outline"
            title={t('orders.payment.failedTitle')}
            message={t('orders.payment.failedMessage')}
            action={{ title: t('common.retry'), kind: 'secondary', onPress: loadAgain }}
          />
        </View>
      )}
      // The system may end the page's process while the buyer is in their bank's app.
      onContentProcessDidTerminate={loadAgain}
      onRenderProcessGone={loadAgain}
      containerStyle={{ marginBottom: useBottomClearance() }}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});

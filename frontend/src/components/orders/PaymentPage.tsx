import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../theme/colors';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';
import { useBottomClearance } from '../ui/Screen';

/** Shows the provider's page and learns nothing from it: only the server knows what was paid. */
export function PaymentPage({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const loadAgain = (): void => setAttempt((count) => count + 1);
  return (
    <WebView
      key={attempt}
      aria-label={t('orders.payment.page')}
      source={{ uri: url }}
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

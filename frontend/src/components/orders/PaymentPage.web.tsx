import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

export function PaymentPage({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <iframe
        title={t('orders.payment.page')}
        src={url}
        allow="payment"
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
      {/* Some providers and banks refuse to be framed, and a page cannot tell when they do. */}
      <Footer>
        <Button
          title={t('orders.payment.ownWindow')}
          icon="open-outline"
          kind="secondary"
          compact
          onPress={() => window.open(url, '_blank', 'noopener')}
        />
      </Footer>
    </>
  );
}

import { MINUTE_MS } from '@nightlife/contract/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverNow } from '../../services/api/server-clock';
import { colors } from '../../theme/colors';
import { Chip } from '../ui/Chip';

export function HoldCountdown({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), 1000);
    return () => clearInterval(timer);
  }, []);

  const leftMs = Date.parse(until) - now;
  const seconds = Math.floor(leftMs / 1000);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View role="timer">
      <Chip
        icon="timer-outline"
        label={leftMs > 0 ? t('orders.payment.timeLeft', { time }) : t('orders.payment.checking')}
        accent={leftMs < MINUTE_MS ? colors.orange : colors.green}
      />
    </View>
  );
}

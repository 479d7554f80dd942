import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { nameOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { itemLabel } from '../orders/order-labels';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import type { Door, Verdict } from './use-door';

const LOOKS = {
  admitted: { accent: colors.green, icon: 'checkmark-circle' },
  used: { accent: colors.orange, icon: 'alert-circle' },
  invalid: { accent: colors.error, icon: 'close-circle' },
  unchecked: { accent: colors.textSoft, icon: 'cloud-offline' },
} as const;

function Details({ verdict }: { verdict: Verdict }): ReactElement {
  if (verdict.kind !== 'admitted') return <Text>{verdict.message}</Text>;
  const { reservation } = verdict;
  return (
    <View>
      <Text variant="cardTitle">{nameOf(reservation.buyer)}</Text>
      <Text color={colors.textSoft}>{itemLabel(reservation)}</Text>
    </View>
  );
}

export function VerdictPanel({ door }: { door: Door }): ReactElement | null {
  const { t } = useTranslation();
  const { verdict, isChecking } = door;
  if (!verdict) {
    return isChecking ? (
      <Footer>
        <Button title={t('door.checking')} kind="secondary" loading />
      </Footer>
    ) : null;
  }

  const { accent, icon } = LOOKS[verdict.kind];
  const group = verdict.kind === 'admitted' ? verdict.reservation : undefined;
  const waiting = group ? group.admits - group.admitted : 0;
  const action = { disabled: isChecking, style: styles.action };
  return (
    <ScrollView style={styles.sheet}>
      <Footer>
        <Panel role="alert" accent={accent}>
          <View style={styles.line}>
            <Icon name={icon} size={32} color={accent} />
            <Text variant="title" color={accent} maxFontSizeMultiplier={1.5} style={styles.action}>
              {t(`door.verdict.${verdict.kind}`)}
            </Text>
            {group && (
              <Text variant="figure">
                {t('door.progress', { admitted: group.admitted, admits: group.admits })}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <View style={styles.details}>
              <Details verdict={verdict} />
            </View>
            {group && (
              <Button
                compact
                kind="secondary"
                icon="arrow-undo-outline"
                title={t('common.undo')}
                disabled={isChecking}
                onPress={door.undo}
              />
            )}
          </View>
        </Panel>
        <View style={styles.line}>
          {group && waiting > 1 && (
            <Button
              {...action}
              title={t('door.admitOne')}
              kind="tinted"
              accent={colors.gold}
              onPress={() => door.admit(group.id, 1)}
            />
          )}
          {group && waiting > 0 && (
            <Button
              {...action}
              title={t('door.admitAll')}
              accent={colors.gold}
              onPress={() => door.admit(group.id, waiting)}
            />
          )}
          {verdict.kind === 'unchecked' && (
            <Button
              {...action}
              title={t('common.retry')}
              accent={colors.gold}
              onPress={door.retry}
            />
          )}
          <Button {...action} title={t('door.next')} kind="secondary" onPress={door.next} />
        </View>
      </Footer>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, maxHeight: '60%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  action: { flexGrow: 1, flexShrink: 1 },
});

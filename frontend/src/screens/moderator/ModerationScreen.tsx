import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddedVenues } from '../../components/moderation/AddedVenues';
import { Bans } from '../../components/moderation/Bans';
import { HiddenItems } from '../../components/moderation/HiddenItems';
import { ReportQueue } from '../../components/moderation/ReportQueue';
import { useWaiting } from '../../components/moderation/use-waiting';
import { WaitingHosts } from '../../components/moderation/WaitingHosts';
import { ChipRow, FilterChip } from '../../components/ui/Chip';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

const TABS = [
  { name: 'reports', List: ReportQueue },
  { name: 'hosts', List: WaitingHosts },
  { name: 'hidden', List: HiddenItems },
  { name: 'bans', List: Bans },
  { name: 'venues', List: AddedVenues },
] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof TABS)[number]>(TABS[0]);
  const waiting = useWaiting();
  return (
    <Screen header={<Header title={t('moderation.title')} accent={colors.staff} />}>
      <ChipRow label={t('moderation.title')} style={styles.tabs}>
        {TABS.map((tab) => (
          <FilterChip
            key={tab.name}
            accent={colors.staff}
            label={waiting[tab.name] ?? t(`moderation.tabs.${tab.name}`)}
            selected={tab === open}
            onPress={() => setOpen(tab)}
          />
        ))}
      </ChipRow>
      <open.List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
});

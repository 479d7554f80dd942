import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GuestList } from '../../components/door/GuestList';
import { Scanner } from '../../components/door/Scanner';
import { useDoor } from '../../components/door/use-door';
import { VerdictPanel } from '../../components/door/VerdictPanel';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { ChipRow, FilterChip } from '../../components/ui/Chip';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useSalesTotals } from '../../queries/reservations';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';

const MODES = ['scan', 'list'] as const;

export function DoorScreen({ route }: ScreenProps<'Door'>): ReactElement {
  const { t } = useTranslation();
  const { partyId } = route.params;
  const [mode, setMode] = useState<(typeof MODES)[number]>('scan');
  const isFocused = useIsFocused();
  const sales = useSalesTotals(partyId);
  const door = useDoor(partyId);
  const totals = sales.data;

  return (
    <Screen
      header={
        <Header
          title={t('door.title')}
          subtitle={totals && t('door.inside', totals)}
          accent={colors.gold}
        />
      }
      footer={<VerdictPanel door={door} />}
    >
      <OfflineBanner />
      <QueryState query={sales}>
        {() => (
          <>
            <ChipRow label={t('door.mode')} style={styles.modes}>
              {MODES.map((option) => (
                <FilterChip
                  key={option}
                  label={t(`door.${option}`)}
                  icon={option}
                  accent={colors.gold}
                  selected={option === mode}
                  onPress={() => setMode(option)}
                />
              ))}
            </ChipRow>
            {mode === 'list' && (
              <GuestList partyId={partyId} onAdmit={({ id }) => door.admit(id, 1)} />
            )}
            {mode === 'scan' && isFocused && (
              <Scanner onCode={door.scan} onUseList={() => setMode('list')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: GUTTER } });

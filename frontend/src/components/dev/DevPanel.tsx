import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendSignInCode, signInWithCode } from '../../queries/account';
import { useServerInfo } from '../../queries/server-info';
import { request } from '../../services/api/request';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// All that the app knows of dev mode is in this module. It draws nothing for any other server.

const ROLE_COLORS = { partygoer: colors.pink, host: colors.gold, moderator: colors.staff };
const CODE_POLL_MS = 1500;

interface DevPanelProps {
  /** The address that a code was sent to, and the way to enter it. */
  awaiting?: { email: string; enterCode: (code: string) => void };
}

export function DevPanel({ awaiting }: DevPanelProps): ReactElement | null {
  const { t } = useTranslation();
  if (useServerInfo()?.mode !== 'dev') return null;
  return (
    <Panel accent={colors.goldMuted}>
      <Text role="heading" aria-level={2} variant="label" color={colors.goldMuted}>
        {t('dev.title')}
      </Text>
      {awaiting ? <MailedCode {...awaiting} /> : <DemoPeople />}
    </Panel>
  );
}

async function readCode(to: string): Promise<string> {
  return (await request('GET /dev/mail', { query: { to } })).code;
}

function MailedCode({ email, enterCode }: NonNullable<DevPanelProps['awaiting']>): ReactElement {
  const { t } = useTranslation();
  // Polled, because asking for another code replaces this one.
  const { data: code, error } = useQuery({
    queryKey: ['dev', 'mail', email],
    queryFn: () => readCode(email),
    refetchInterval: CODE_POLL_MS,
    gcTime: 0,
    meta: { persist: 'never' },
  });
  if (!code) return <Text color={colors.textSoft}>{error?.message ?? t('common.loading')}</Text>;
  return (
    <>
      <Text selectable>{t('dev.code', { code })}</Text>
      <Button
        compact
        kind="tinted"
        accent={colors.gold}
        title={t('dev.useCode')}
        onPress={() => enterCode(code)}
      />
    </>
  );
}

function DemoPeople(): ReactElement {
  const { t } = useTranslation();
  const { data: people = [] } = useQuery({
    queryKey: ['dev', 'people'],
    queryFn: async () => (await request('GET /dev/people')).items,
    meta: { persist: 'never' },
  });
  const signIn = useMutation({
    async mutationFn(email: string) {
      await sendSignInCode(email);
      await signInWithCode(email, await readCode(email));
    },
    onError: showError,
  });

  if (people.length === 0) return <Text color={colors.textSoft}>{t('dev.noMail')}</Text>;
  return (
    <>
      <Text color={colors.textSoft}>{t('dev.people')}</Text>
      <View style={styles.people}>
        {people.map(({ email, role, person }) => (
          <Touchable
            key={email}
            label={t('dev.signInAs', { name: person.displayName })}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
            style={styles.person}
          >
            <Avatar user={person} size={48} ring={ROLE_COLORS[role]} />
            <Text variant="strong">{person.displayName.split(' ')[0]}</Text>
            <Text variant="meta" color={ROLE_COLORS[role]}>
              {t(`dev.roles.${role}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  person: { flexGrow: 1, alignItems: 'center', gap: 2 },
});

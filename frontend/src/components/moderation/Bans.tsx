import type { BannedPerson } from '@nightlife/contract/schemas/moderation';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cancelHeldParty, liftBan, useBans } from '../../queries/moderation';
import { formatDayAndTime } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { describeRefunds } from '../party/describe-refunds';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ModeratorButton } from './ModeratorButton';

function Ban({ person }: { person: BannedPerson }): ReactElement {
  const { t } = useTranslation();
  const { username, displayName: name, isDeleted } = person;
  // Only the time tells one deleted account from another.
  const date = format(person.bannedAt, isDeleted ? 'd MMM yyyy, HH:mm' : 'd MMM yyyy');
  return (
    <View style={styles.ban}>
      <Panel flush>
        <Row
          brief
          title={name}
          subtitle={t(isDeleted ? 'moderation.bans.deletedSince' : 'moderation.bans.since', {
            username,
            date,
          })}
          // A banned person's photo is no longer served.
          leading={<Avatar user={isDeleted ? null : { displayName: name }} size={44} />}
          actions={
            <ModeratorButton
              title={t('moderation.bans.lift')}
              label={t('moderation.bans.liftNamed', { name })}
              act={() => liftBan(person.id)}
              done={t('moderation.bans.lifted', { name })}
            />
          }
        />
      </Panel>
      {person.heldParties.map(({ id, title, venueName, startsAt, timeZone }) => (
        <Panel key={id} accent={colors.orange}>
          <Text variant="cardTitle">{title}</Text>
          <Text color={colors.textSoft}>
            {t('moderation.bans.where', { venueName, when: formatDayAndTime(startsAt, timeZone) })}
          </Text>
          <Text variant="meta" color={colors.textMuted}>
            {t('moderation.bans.waiting', { name })}
          </Text>
          <ModeratorButton
            kind="danger"
            title={t('moderation.bans.cancel')}
            label={t('moderation.bans.cancelNamed', { title })}
            question={{
              title: t('moderation.bans.cancelTitle', { title }),
              message: async () =>
                `${t('moderation.bans.cancelMessage')} ${await describeRefunds(id)}`,
            }}
            act={() => cancelHeldParty(id)}
            done={t('moderation.bans.cancelled')}
          />
        </Panel>
      ))}
    </View>
  );
}

export function Bans(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBans()}
      keyOf={(person) => person.id}
      empty={
        <EmptyState icon="ban-outline" accent={colors.staff} title={t('moderation.bans.empty')} />
      }
    >
      {(person) => <Ban person={person} />}
    </PagedList>
  );
}

const styles = StyleSheet.create({ ban: { gap: space.sm } });

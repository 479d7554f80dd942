import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockAt, formatPartyTimes } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { ChipRow } from '../ui/Chip';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FlyerHero } from './FlyerHero';
import { PartyStatusBadge } from './PartyStatusBadge';

export function PartyHero({ party }: { party: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, startsAt } = party;
  const isOtherZone = clockAt(startsAt, venue.timeZone) !== format(startsAt, 'HH:mm');

  const caption = (
    <>
      <ChipRow>
        <PartyStatusBadge party={party} />
      </ChipRow>
      <Text role="heading" variant={party.title.length > 36 ? 'figure' : 'hero'}>
        {party.title}
      </Text>
      <View>
        <View style={styles.line}>
          <Icon name="time" size={16} color={colors.pink} />
          <Text variant="strong" style={styles.text}>
            {formatPartyTimes(party)}
            {isOtherZone && ` (${t('parties.localTime', { city: venue.city })})`}
          </Text>
        </View>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
          style={styles.line}
        >
          <Icon name="location" size={16} color={colors.pink} />
          <Text variant="strong" numberOfLines={3} style={styles.text}>
            {venue.name}
            <Text color={colors.textSoft}> · {venue.address ?? venue.city}</Text>
          </Text>
          <Icon name="chevron-forward" size={14} color={colors.textMuted} />
        </Touchable>
      </View>
    </>
  );
  return party.flyerKey ? (
    <FlyerHero flyerKey={party.flyerKey} title={party.title}>
      {caption}
    </FlyerHero>
  ) : (
    <Hero>{caption}</Hero>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});

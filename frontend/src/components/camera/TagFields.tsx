import { OCCUPANCIES, VIBES, type Occupancy, type Vibe } from '@nightlife/contract/enums';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { GENRES } from '@nightlife/contract/rules/music';
import { QUEUES } from '@nightlife/contract/rules/queue';
import { textLength } from '@nightlife/contract/rules/text-length';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, heat } from '../../theme/colors';
import { space } from '../../theme/layout';
import { ChipRow, FilterChip } from '../ui/Chip';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Field } from '../ui/Field';
import { ErrorText, FieldFrame } from '../ui/FieldFrame';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import { RatioSlider } from './RatioSlider';
import { isTooLong, textOf, type Tags } from './tags';

const OCCUPANCY_EMOJI: Record<Occupancy, string> = {
  empty: '🌵',
  quiet: '🌙',
  busy: '⚡',
  packed: '🔥',
};
const VIBE_EMOJI: Record<Vibe, string> = { chill: '😌', lively: '💃', wild: '🤯', lame: '🥱' };
/** The commonest, which fit on the screen without scrolling. */
const OFFERED_GENRES = GENRES.slice(0, 8);
/** The count of characters appears from this share of the limit on. */
const COUNT_FROM = 0.75;

interface TagFieldsProps {
  tags: Tags;
  /** Set once Post has been pressed, so that unanswered questions say so. */
  showMissing: boolean;
  /** From the user's last post at this venue tonight, or empty. */
  earlierMusic: string;
  onChange: (changes: Partial<Tags>) => void;
}

export function TagFields({
  tags,
  showMissing,
  earlierMusic,
  onChange,
}: TagFieldsProps): ReactElement {
  const { t } = useTranslation();
  const names = OFFERED_GENRES.map((genre): string => t(`venue.genre.${genre}`));
  const genres = earlierMusic && !names.includes(earlierMusic) ? [earlierMusic, ...names] : names;
  const isMusicAsBefore = earlierMusic !== '' && tags.music === earlierMusic;
  const textField = (field: 'music' | 'caption'): ComponentProps<typeof Field> => {
    const size = { length: textLength(textOf(tags, field)), max: TEXT_LIMITS[field] };
    return {
      label: t(`camera.tag.${field}`),
      placeholder: t(`camera.tag.${field}Placeholder`),
      value: tags[field],
      onChangeText: (text) => onChange({ [field]: text }),
      hint: size.length >= size.max * COUNT_FROM ? t('camera.tag.count', size) : undefined,
      error: isTooLong(tags, field) ? t('camera.problem.tooLong', size) : undefined,
    };
  };

  return (
    <>
      <Question
        label={t('camera.tag.occupancy')}
        accent={colors.pink}
        error={showMissing && !tags.occupancy ? t('camera.problem.occupancy') : undefined}
      >
        {OCCUPANCIES.map((occupancy) => (
          <ChoiceTile
            key={occupancy}
            emoji={OCCUPANCY_EMOJI[occupancy]}
            label={t(`common.occupancy.${occupancy}`)}
            accent={heat[occupancy].text}
            selected={tags.occupancy === occupancy}
            onPress={() => onChange({ occupancy })}
          />
        ))}
      </Question>
      <Question
        label={t('camera.tag.vibe')}
        accent={colors.purple}
        error={showMissing && !tags.vibe ? t('camera.problem.vibe') : undefined}
      >
        {VIBES.map((vibe) => (
          <ChoiceTile
            key={vibe}
            emoji={VIBE_EMOJI[vibe]}
            label={t(`common.vibe.${vibe}`)}
            accent={colors.purple}
            selected={tags.vibe === vibe}
            onPress={() => onChange({ vibe })}
          />
        ))}
      </Question>

      <View style={styles.optional}>
        <View>
          <View style={styles.heading}>
            <SectionBreak label={t('camera.tag.playing')} accent={colors.cyan} />
            <Text variant="meta" color={colors.textMuted}>
              {t(isMusicAsBefore ? 'camera.tag.asBefore' : 'camera.tag.optional')}
            </Text>
          </View>
          <ChipRow label={t('camera.tag.genre')}>
            {genres.map((name) => (
              <FilterChip
                key={name}
                label={name}
                accent={colors.cyan}
                selected={tags.music === name}
                onPress={() => onChange({ music: tags.music === name ? '' : name })}
              />
            ))}
          </ChipRow>
        </View>
        <Field {...textField('music')} enterKeyHint="done" />
        <FieldFrame label={t('camera.queue.label')}>
          <ChipRow label={t('camera.queue.label')}>
            {QUEUES.map((queue) => (
              <FilterChip
                key={queue}
                label={t(`camera.queue.${queue}`)}
                accent={colors.orange}
                selected={tags.queue === queue}
                onPress={() => onChange({ queue: tags.queue === queue ? null : queue })}
              />
            ))}
          </ChipRow>
        </FieldFrame>
        <RatioSlider
          value={tags.genderRatioWomenPct}
          onChange={(genderRatioWomenPct) => onChange({ genderRatioWomenPct })}
        />
        <Field {...textField('caption')} multiline />
      </View>
    </>
  );
}

interface QuestionProps {
  label: string;
  accent: string;
  error?: string;
  children: ReactNode;
}

function Question({ label, accent, error, children }: QuestionProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <SectionBreak label={label} accent={accent} />
        <ErrorText message={error} />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tiles: { flexDirection: 'row', gap: space.sm },
  optional: { gap: space.md },
});

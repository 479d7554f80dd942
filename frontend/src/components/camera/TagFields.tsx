import { OCCUPANCIES, VIBES, type Occupancy, type Vibe } from '@nightlife/contract/enums';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { textLength } from '@nightlife/contract/rules/text-length';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, heat } from '../../theme/colors';
import { space } from '../../theme/layout';
import { ChipRow, FilterChip } from '../ui/Chip';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Field } from '../ui/Field';
import { ErrorText } from '../ui/FieldFrame';
import { SectionBreak } from '../ui/SectionBreak';
import { RatioSlider } from './RatioSlider';
import { isTooLong, type Tags } from './tags';

const OCCUPANCY_EMOJI: Record<Occupancy, string> = {
  empty: '🌵',
  quiet: '🌙',
  busy: '⚡',
  packed: '🔥',
};
const VIBE_EMOJI: Record<Vibe, string> = { chill: '😌', lively: '💃', wild: '🤯', lame: '🥱' };
const GENRES = ['house', 'techno', 'hipHop', 'afrobeats', 'latin', 'pop', 'rock', 'live'] as const;
/** The count of characters appears from this share of the limit on. */
const COUNT_FROM = 0.75;

interface TagFieldsProps {
  tags: Tags;
  /** Set once Post has been pressed, so that unanswered questions say so. */
  showMissing: boolean;
  onChange: (changes: Partial<Tags>) => void;
}

export function TagFields({ tags, showMissing, onChange }: TagFieldsProps): ReactElement {
  const { t } = useTranslation();
  const textField = (field: 'music' | 'caption'): ComponentProps<typeof Field> => {
    const size = { length: textLength(tags[field]), max: TEXT_LIMITS[field] };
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

      <SectionBreak kind="rule" label={t('camera.tag.optional')} accent={colors.textMuted} />
      <RatioSlider
        value={tags.genderRatioWomenPct}
        onChange={(genderRatioWomenPct) => onChange({ genderRatioWomenPct })}
      />
      <Field {...textField('music')} enterKeyHint="done" />
      <ChipRow label={t('camera.tag.genre')} style={styles.genres}>
        {GENRES.map((genre) => {
          const name = t(`camera.genres.${genre}`);
          const selected = tags.music === name;
          return (
            <FilterChip
              key={genre}
              label={name}
              accent={colors.purple}
              selected={selected}
              onPress={() => onChange({ music: selected ? '' : name })}
            />
          );
        })}
      </ChipRow>
      <Field {...textField('caption')} multiline />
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
  genres: { rowGap: 2, marginBottom: space.sm },
});

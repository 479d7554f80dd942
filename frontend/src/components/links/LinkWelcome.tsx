import { linkPhotoSize } from '@nightlife/contract/rules/shared-links';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLinkPreview } from '../../queries/link-preview';
import { removeLinkPage, useVisitedPath } from '../../services/link-page';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

const FLYER_SHARE_OF_HEIGHT = 0.4;

/** Greets a visitor with what their link leads to, or else with `children`. */
export function LinkWelcome({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { data: preview, isFetching } = useLinkPreview(useVisitedPath());
  const flyer = { height: useWindowDimensions().height * FLYER_SHARE_OF_HEIGHT };
  useEffect(() => {
    if (!isFetching) removeLinkPage();
  }, [isFetching]);

  if (!preview) return children;
  const isPerson = preview.kind === 'person';
  return (
    <View style={styles.welcome}>
      {preview.photoKey && (
        <Photo
          photoKey={preview.photoKey}
          size={linkPhotoSize(preview.kind)}
          contentFit={isPerson ? 'cover' : 'contain'}
          style={isPerson ? styles.avatar : [styles.flyer, flyer]}
        />
      )}
      <Text variant="label" color={colors.pink} center>
        {t('common.appName')}
      </Text>
      <Text role="heading" variant="hero" center>
        {preview.title}
      </Text>
      {preview.lines.map((line) => (
        <Text key={line} variant="strong" center>
          {line}
        </Text>
      ))}
      <Text color={colors.textSoft} center>
        {preview.invitation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.lg },
  flyer: { backgroundColor: colors.page },
  avatar: { width: 120, height: 120, alignSelf: 'center', borderRadius: radius.round },
});

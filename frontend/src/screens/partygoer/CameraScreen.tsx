import { presenceAt } from '@nightlife/contract/rules/distance';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { NameAudience } from '../../components/camera/NameAudience';
import { OtherVenues } from '../../components/camera/OtherVenues';
import { TagFields } from '../../components/camera/TagFields';
import { TagSheet } from '../../components/camera/TagSheet';
import { VenueChoice } from '../../components/camera/VenueChoice';
import { Viewfinder, type Shot } from '../../components/camera/Viewfinder';
import { NO_TAGS, isTooLong, textOf, type Tags } from '../../components/camera/tags';
import { useExactPosition } from '../../components/camera/use-exact-position';
import { usePostVenue } from '../../components/camera/use-post-venue';
import { Button } from '../../components/ui/Button';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { VenuePicker } from '../../components/venue/VenuePicker';
import { ownPostsTonight, queuePost } from '../../queries/post-outbox';
import { usePosting } from '../../queries/posting';
import type { ScreenProps } from '../../routes';
import { haptic } from '../../services/haptics';
import { useEarlyUpload } from '../../services/outbox/early-uploads';
import { showError } from '../../store/slices/overlays';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const [tonight] = useState(ownPostsTonight);
  const device = useExactPosition();
  const { venue, alternatives, isLoading, choose } = usePostVenue(
    route.params?.venueId,
    device.position,
    tonight,
  );
  const [shot, setShot] = useState<Shot | null>(null);
  const [answers, setAnswers] = useState<Partial<Tags>>();
  const [isPickingVenue, setPickingVenue] = useState(false);
  const [hasTriedToPost, setTriedToPost] = useState(false);
  const [isPosting, setPosting] = useState(false);
  const sheet = useRef<ScrollView>(null);
  const markSaved = useDiscardGuard(shot !== null || answers !== undefined);
  // A photo that is only looked at never leaves the phone.
  useEarlyUpload(answers && shot?.photo.uri);

  const close = (): void => navigation.goBack();
  if (!shot) return <Viewfinder venueName={venue?.name} onShot={setShot} onClose={close} />;

  const earlierMusic = tonight.find((post) => post.venue.id === venue?.id)?.music ?? '';
  const tags = { ...NO_TAGS, music: earlierMusic, ...answers };

  const showProblem = (where: 'top' | 'end'): void => {
    haptic('error');
    if (where === 'top') sheet.current?.scrollTo({ y: 0 });
    else sheet.current?.scrollToEnd();
  };

  const post = async (): Promise<void> => {
    const { occupancy, vibe } = tags;
    setTriedToPost(true);
    if (!occupancy || !vibe) return showProblem('top');
    if (isTooLong(tags, 'music') || isTooLong(tags, 'caption')) return showProblem('end');
    if (!venue) return setPickingVenue(true);

    const position = await device.now();
    if (presenceAt(venue, position) === 'too_far') return haptic('error');
    await queuePost({
      ...tags,
      occupancy,
      vibe,
      music: textOf(tags, 'music') || null,
      caption: textOf(tags, 'caption') || null,
      named: usePosting.getState().named,
      venue,
      position,
      photoUri: shot.photo.uri,
      fromLibrary: shot.fromLibrary,
    });
    haptic('success');
    markSaved();
    // Drawing the Feed holds the thread, so the queue gets a turn to send its request first.
    await new Promise((resolve) => setTimeout(resolve));
    navigation.popTo('Tabs', { screen: 'Feed' });
  };

  const footer = (
    <>
      <NameAudience />
      <OtherVenues venues={alternatives} onChoose={choose} />
      <VenueChoice
        venue={venue}
        position={device.position}
        isFinding={device.isLocating || (isLoading && !venue)}
        onPress={() => setPickingVenue(true)}
      >
        <Button
          title={t('camera.tag.post')}
          icon="paper-plane"
          loading={isPosting}
          onPress={() => {
            setPosting(true);
            post()
              .catch(showError)
              .finally(() => setPosting(false));
          }}
          style={styles.post}
        />
      </VenueChoice>
    </>
  );

  return (
    <TagSheet
      scrollRef={sheet}
      photoUri={shot.photo.uri}
      footer={footer}
      onRetake={() => setShot(null)}
      onClose={close}
    >
      <TagFields
        tags={tags}
        earlierMusic={earlierMusic}
        showMissing={hasTriedToPost}
        onChange={(changes) => setAnswers((before) => ({ ...before, ...changes }))}
      />
      <VenuePicker
        visible={isPickingVenue}
        forPost={device}
        onPick={choose}
        onClose={() => setPickingVenue(false)}
      />
    </TagSheet>
  );
}

const styles = StyleSheet.create({ post: { minWidth: '40%' } });

import { presenceAt } from '@nightlife/contract/rules/distance';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { TagFields } from '../../components/camera/TagFields';
import { TagSheet } from '../../components/camera/TagSheet';
import { VenueChoice } from '../../components/camera/VenueChoice';
import { Viewfinder, type Shot } from '../../components/camera/Viewfinder';
import { NO_TAGS, isTooLong } from '../../components/camera/tags';
import { useExactPosition } from '../../components/camera/use-exact-position';
import { usePostVenue } from '../../components/camera/use-post-venue';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { VenuePicker } from '../../components/venue/VenuePicker';
import { queuePost } from '../../queries/post-outbox';
import type { ScreenProps } from '../../routes';
import { haptic } from '../../services/haptics';
import { useEarlyUpload } from '../../services/outbox/early-uploads';
import { showError } from '../../store/slices/overlays';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const device = useExactPosition();
  const { venue, isLoading, choose } = usePostVenue(route.params?.venueId, device.position);
  const [shot, setShot] = useState<Shot | null>(null);
  const [tags, setTags] = useState(NO_TAGS);
  const [isPickingVenue, setPickingVenue] = useState(false);
  const [hasTriedToPost, setTriedToPost] = useState(false);
  const [isPosting, setPosting] = useState(false);
  const sheet = useRef<ScrollView>(null);
  const markSaved = useDiscardGuard(shot !== null || tags !== NO_TAGS);
  // A photo that is only looked at never leaves the phone.
  useEarlyUpload(tags === NO_TAGS ? undefined : shot?.photo.uri);

  const close = (): void => navigation.goBack();
  if (!shot) return <Viewfinder venueName={venue?.name} onShot={setShot} onClose={close} />;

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
    if (presenceAt(venue, position) === 'too_far') return showProblem('top');
    await queuePost({
      ...tags,
      occupancy,
      vibe,
      music: tags.music.trim() || null,
      caption: tags.caption.trim() || null,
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

  return (
    <TagSheet
      scrollRef={sheet}
      photoUri={shot.photo.uri}
      isPosting={isPosting}
      onPost={() => {
        setPosting(true);
        post()
          .catch(showError)
          .finally(() => setPosting(false));
      }}
      onRetake={() => setShot(null)}
      onClose={close}
    >
      <VenueChoice
        venue={venue}
        position={device.position}
        isFinding={device.isLocating || isLoading}
        onPress={() => setPickingVenue(true)}
      />
      <TagFields
        tags={tags}
        showMissing={hasTriedToPost}
        onChange={(changes) => setTags((before) => ({ ...before, ...changes }))}
      />
      <VenuePicker
        visible={isPickingVenue}
        position={device.position}
        onPick={choose}
        onClose={() => setPickingVenue(false)}
      />
    </TagSheet>
  );
}

import { isLocal, type Point, type Position } from '@nightlife/contract/rules/distance';
import { t } from 'i18next';
import { fetchNearestCity } from '../../queries/cities';
import { formatDistance } from '../../services/format';
import { readPosition } from '../../services/location/location';
import { useDeviceLocation } from '../../store/slices/location';
import { confirm } from '../../store/slices/overlays';
import { useView } from '../../store/slices/view';

/** A fix indoors is within this. An approximate location, or one from an IP address, is not. */
const WORST_ACCURACY_M = 200;

/** The device's position, if it is good enough to place a venue for everyone. Throws why not. */
export async function positionHere(inHand?: Position | null): Promise<Point> {
  const position = inHand ?? (await readPosition());
  if (!position) throw new Error(t('camera.add.noPosition'));
  const { lat, lng, accuracyM } = position;
  if (accuracyM && accuracyM > WORST_ACCURACY_M) {
    throw new Error(t('camera.add.roughPosition', { distance: formatDistance(accuracyM) }));
  }
  return { lat, lng };
}

/** Swapped numbers or a lost minus sign land far away, so a point that is not nearby is named first. */
export async function isMeant(point: Point): Promise<boolean> {
  const centres = [useDeviceLocation.getState().point, useView.getState().city];
  if (centres.some((centre) => centre && isLocal(centre, point))) return true;
  const city = await fetchNearestCity(point).catch(() => undefined);
  const place = city ? [city.name, city.country] : [point.lat, point.lng];
  return confirm({
    title: t('camera.add.elsewhere.title', { place: place.join(', ') }),
    message: t('camera.add.elsewhere.message'),
    confirmLabel: t('camera.add.elsewhere.confirm'),
    cancelLabel: t('common.discard.cancel'),
  });
}

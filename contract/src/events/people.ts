export interface PeopleEvents {
  /** To a user whose friends, requests or Radar venues changed. */
  'radar.changed': Record<string, never>;
  /** To those for whom this person's content appeared or vanished, as after a block. */
  'person.changed': { userId: string };
}

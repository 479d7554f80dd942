/** Whoever a service acts for. */
export interface Actor {
  id: string;
}

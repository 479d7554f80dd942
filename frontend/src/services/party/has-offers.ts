/** For a party, and for its editor's values. */
export function hasOffers(lists: Record<'ticketTypes' | 'tablePackages', unknown[]>): boolean {
  return lists.ticketTypes.length + lists.tablePackages.length > 0;
}

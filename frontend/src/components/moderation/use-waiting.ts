import { useTranslation } from 'react-i18next';
import { useReportedItems, useWaitingHosts } from '../../queries/moderation';

/** A label such as "Reports (3)" for each list that has work in it. */
export function useWaiting(): Partial<Record<string, string>> {
  const { t } = useTranslation();
  const lists = [
    ['reports', useReportedItems()],
    ['hosts', useWaitingHosts()],
  ] as const;
  return Object.fromEntries(
    lists.flatMap(([name, { data, hasNextPage }]) => {
      if (!data?.length) return [];
      const amount = `${data.length}${hasNextPage ? '+' : ''}`;
      return [[name, t('moderation.waiting', { list: t(`moderation.tabs.${name}`), amount })]];
    }),
  );
}

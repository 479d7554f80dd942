import type { Profile } from '@nightlife/contract/schemas/person';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { SkeletonList } from '../ui/Skeleton';
import { PROFILE_CARD_HEIGHT } from './ProfileCard';

interface ProfileStateProps {
  query: UseQueryResult<Profile | null>;
  children: (profile: Profile) => ReactNode;
}

/** `QueryState` for a profile, which a live event can also take away. */
export function ProfileState({ query, children }: ProfileStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={query} skeleton={<SkeletonList rows={1} height={PROFILE_CARD_HEIGHT} />}>
      {(profile) =>
        profile ? (
          children(profile)
        ) : (
          <EmptyState
            icon="eye-off-outline"
            title={t('common.goneTitle')}
            message={t('profile.gone')}
          />
        )
      }
    </QueryState>
  );
}

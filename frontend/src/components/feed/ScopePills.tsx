import { FEED_SCOPES } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseScope, useView } from '../../store/slices/view';
import { Segments } from './Segments';

/** The Local/Global toggle. Every tab that shows it shares the one choice. */
export function ScopePills(): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('feed.scope.label')}
      options={FEED_SCOPES}
      labelOf={(scope) => t(`feed.scope.${scope}`)}
      chosen={useView((view) => view.scope)}
      onChoose={chooseScope}
    />
  );
}

import type { Person } from '@nightlife/contract/schemas/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setBlocked } from '../../queries/blocks';
import { confirm, showError, showToast, type MenuAction } from '../../store/slices/overlays';
import { ReportSheet } from '../report/ReportSheet';

export type Subject = Pick<Person, 'id' | 'displayName'> & Partial<Pick<Person, 'avatarKey'>>;

interface BlockAndReport {
  /** Asks first, and shows its own failure. */
  block(person: Subject): Promise<void>;
  report(person: Subject): void;
  /** Both actions, for `showMenu`. */
  menuActions(person: Subject): MenuAction[];
  /** Render it once, outside any row that a block removes. */
  sheet: ReactElement;
}

/** `onBlocked` follows a report too, since reporting a person blocks them. */
export function useBlockAndReport(onBlocked?: () => void): BlockAndReport {
  const { t } = useTranslation();
  const [reported, report] = useState<Subject>();

  const block = async ({ id, displayName: name }: Subject): Promise<void> => {
    const agreed = await confirm({
      title: t('profile.block.title', { name }),
      message: t('profile.block.message'),
      confirmLabel: t('profile.block.action'),
      destructive: true,
    });
    if (!agreed) return;
    try {
      await setBlocked(id, true);
    } catch (error) {
      return showError(error);
    }
    showToast({ message: t('profile.block.done', { name }) });
    onBlocked?.();
  };

  return {
    block,
    report,
    menuActions: (person) => [
      {
        label: t('profile.reportNamed', { name: person.displayName }),
        icon: 'flag-outline',
        onPress: () => report(person),
      },
      {
        label: t('profile.block.named', { name: person.displayName }),
        icon: 'ban-outline',
        destructive: true,
        onPress: () => void block(person),
      },
    ],
    sheet: (
      <ReportSheet
        target={reported ? { kind: 'user', id: reported.id, hasPhoto: !!reported.avatarKey } : null}
        onClose={() => report(undefined)}
        onReported={onBlocked}
      />
    ),
  };
}

import type { ReportTarget } from '@nightlife/contract/enums';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { fitsLength } from '@nightlife/contract/rules/text-length';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendReport } from '../../queries/reports';
import { errorMessage } from '../../services/api/api-error';
import { showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { ChipRow, FilterChip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { ErrorText } from '../ui/FieldFrame';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { confirmDiscard } from '../ui/use-discard-guard';

const REASONS = ['inPhoto', 'harassment', 'sexual', 'danger', 'underage', 'spam', 'other'] as const;

interface Target {
  kind: ReportTarget;
  id: string;
  /** A post always has one. */
  hasPhoto?: boolean;
}

interface ReportSheetProps {
  /** The sheet is open while there is one. */
  target: Target | null;
  onClose: () => void;
  onReported?: () => void;
}

export function ReportSheet({ target, ...props }: ReportSheetProps): ReactElement | null {
  return target && <ReportForm key={target.id} target={target} {...props} />;
}

function ReportForm({
  target,
  onClose,
  onReported,
}: ReportSheetProps & { target: Target }): ReactElement {
  const { t } = useTranslation();
  const report = useSendReport();
  const [choice, setChoice] = useState<(typeof REASONS)[number]>();
  const [details, setDetails] = useState('');
  const [problem, setProblem] = useState<string>();
  const [refusal, setRefusal] = useState<string>();
  const isPerson = target.kind === 'user';
  const { hasPhoto = target.kind === 'post' } = target;

  const send = async (): Promise<void> => {
    const heading = choice && choice !== 'other' ? t(`report.reason.${choice}`) : '';
    const reason = [heading, details.trim()].filter(Boolean).join(': ');
    if (!reason) return setProblem(t('report.explain'));
    if (!fitsLength(reason, TEXT_LIMITS.reportReason)) return setProblem(t('report.tooLong'));
    setProblem(undefined);
    try {
      await report.mutateAsync({ targetKind: target.kind, targetId: target.id, reason });
    } catch (error) {
      return setRefusal(errorMessage(error));
    }
    showToast({ message: t(isPerson ? 'report.sentAndBlocked' : 'report.sent'), tone: 'success' });
    onClose();
    onReported?.();
  };

  const close = async (): Promise<void> => {
    if (!details.trim() || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      title={t(`report.title.${target.kind}`)}
      onClose={close}
      footer={
        <>
          <ErrorText message={refusal} />
          <Button
            title={t('report.send')}
            disabled={!choice}
            loading={report.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Text color={colors.textSoft}>
        {t('report.question')} {t('report.private')}
      </Text>
      {isPerson && <Text>{t('report.blocks')}</Text>}
      <ChipRow label={t('report.question')}>
        {REASONS.filter((reason) => hasPhoto || reason !== 'inPhoto').map((reason) => (
          <FilterChip
            key={reason}
            label={t(`report.reason.${reason}`)}
            selected={choice === reason}
            onPress={() => setChoice(reason)}
          />
        ))}
      </ChipRow>
      <Field
        label={t(choice === 'other' ? 'report.detailsRequired' : 'report.details')}
        multiline
        value={details}
        error={problem}
        onChangeText={setDetails}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { LegalLinks } from './LegalLinks';

interface TermsFieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TermsField({ value, onChange }: TermsFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Panel flush>
        <Row
          role="checkbox"
          aria-checked={value}
          title={t('account.legal.accept')}
          subtitle={t('account.legal.houseRules')}
          leading={
            <Icon
              name={value ? 'checkbox' : 'square-outline'}
              size={24}
              color={value ? colors.pink : colors.textSoft}
            />
          }
          trailing={null}
          onPress={() => onChange(!value)}
        />
      </Panel>
      <LegalLinks />
    </View>
  );
}

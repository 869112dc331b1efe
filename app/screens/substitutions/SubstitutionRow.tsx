import { useNavigation } from '@react-navigation/native';
import type { Substitution } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { useSubstitutionStatus } from './use-substitution-status.ts';

interface SubstitutionRowProps {
  substitution: Substitution;
  detail?: string;
}

export function SubstitutionRow({ substitution, detail }: SubstitutionRowProps): ReactNode {
  const navigation = useNavigation();
  const { icon, tone, text } = useSubstitutionStatus(substitution);
  return (
    <Row
      wordy
      icon="account-search-outline"
      title={substitution.roleName}
      detail={detail}
      onPress={() => navigation.navigate('Substitution', { substitutionId: substitution.id })}
    >
      <Remark icon={icon} tone={tone}>
        {text}
      </Remark>
    </Row>
  );
}

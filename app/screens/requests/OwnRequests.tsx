import type { OwnRequest } from '@ripieno/contract/ensembles/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawRequest } from '../../model/requests.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Row } from '../../widgets/Row.tsx';

function OwnRequestRow({ request }: { request: OwnRequest }): ReactNode {
  const { t } = useTranslation('ensembles');
  const confirm = useConfirm();
  const withdraw = useWithdrawRequest(request.id);
  const label = t('join.withdraw');

  async function askFirst(): Promise<void> {
    if (await confirm({ title: t('join.withdrawQuestion'), confirmLabel: label }))
      withdraw.mutate();
  }

  return (
    <Row
      icon="account-clock-outline"
      title={request.ensembleName}
      detail={t('join.waiting')}
      footer={
        <Inline>
          <Button label={label} busy={withdraw.isPending} onPress={() => void askFirst()} />
        </Inline>
      }
    />
  );
}

export function OwnRequests({ requests }: { requests: readonly OwnRequest[] }): ReactNode {
  return requests.map(request => <OwnRequestRow key={request.id} request={request} />);
}

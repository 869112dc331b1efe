import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';
import { GUTTER } from '../../../theme/measures.ts';
import { Dialog } from '../../../widgets/Dialog.tsx';
import { GroupHeading } from '../../../widgets/GroupHeading.tsx';
import { Row, type RowProps } from '../../../widgets/Row.tsx';

const OverGutters = styled.View`
  margin: -8px -${GUTTER}px 0px;
`;

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <OverGutters>
      <GroupHeading>{title}</GroupHeading>
      {children}
    </OverGutters>
  );
}

export interface SettingFormProps {
  onDone(): void;
}

interface DialogRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  content(props: SettingFormProps): ReactNode;
}

/** A row that opens its form in a dialog. */
export function DialogRow({ content: Content, ...row }: DialogRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      <Dialog open={open} title={row.title} onClose={close}>
        <Content onDone={close} />
      </Dialog>
    </>
  );
}

import { MESSAGE_LIMITS, POLL_KINDS } from '@ripieno/contract/messages/terms';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { BLANK_OPTION, type MessageValues } from '../../../model/message-form.ts';
import { Inline, TextColumn } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { ButtonRow } from '../../../widgets/ButtonRow.tsx';
import { ChoiceField } from '../../../widgets/fields/ChoiceField.tsx';
import { DateField } from '../../../widgets/fields/DateField.tsx';
import { BelowLabel } from '../../../widgets/fields/FieldFrame.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { TimeField } from '../../../widgets/fields/TimeField.tsx';

const Wider = styled(TextColumn)`
  flex: 1.4;
`;

export function PollFields({ kind }: { kind: MessageValues['pollKind'] }): ReactNode {
  const { t } = useTranslation('messages');
  const { fields, append, remove } = useFieldArray<MessageValues>({ name: 'options' });

  function drawRow({ id }: { id: string }, index: number): ReactNode {
    const number = index + 1;
    const label = t(`compose.option.${kind}`, { number });
    return (
      <Inline key={id} $top $wrap $gap={4}>
        <Wider>
          {kind === 'date' ? (
            <DateField name={`options.${index}.date`} label={label} />
          ) : (
            <TextField name={`options.${index}.text`} label={label} onSubmitEditing={undefined} />
          )}
        </Wider>
        {kind === 'date' && (
          <TextColumn>
            <TimeField
              name={`options.${index}.time`}
              label={t('compose.option.time', { number })}
            />
          </TextColumn>
        )}
        {fields.length > 2 && (
          <BelowLabel>
            <Button
              bare
              iconOnly
              icon="close"
              label={t('compose.removeOption', { label })}
              onPress={() => remove(index)}
            />
          </BelowLabel>
        )}
      </Inline>
    );
  }

  return (
    <>
      <ChoiceField
        name="pollKind"
        label={t('compose.pollOn')}
        hint={kind === 'date' ? t('compose.timeHint') : undefined}
        options={POLL_KINDS.map(value => ({ value, label: t(`compose.pollKinds.${value}`) }))}
      />
      {fields.map(drawRow)}
      {fields.length < MESSAGE_LIMITS.pollOptions && (
        <ButtonRow>
          <Button icon="plus" label={t('compose.addOption')} onPress={() => append(BLANK_OPTION)} />
        </ButtonRow>
      )}
    </>
  );
}

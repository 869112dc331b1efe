import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Grow, Hairline, Inline, RowTitle, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { BelowLabel } from '../../widgets/fields/FieldFrame.tsx';

interface RepeatedFieldsProps {
  name: string;
  heading: string;
  addLabel: string;
  /** The values of a new item. */
  blank: object;
  /** An item's main field, and the two that share the line below it. */
  children(itemName: string): { main: ReactNode; left: ReactNode; right: ReactNode };
}

/** A list in a form, to which items can be added. */
export function RepeatedFields({
  name,
  heading,
  addLabel,
  blank,
  children,
}: RepeatedFieldsProps): ReactNode {
  const { t } = useTranslation('places');
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <Stack $gap={12} role="group" aria-label={heading}>
      <RowTitle role="heading" aria-level={2}>
        {heading}
      </RowTitle>
      {fields.map(({ id }, index) => {
        const { main, left, right } = children(`${name}.${index}`);
        return (
          <Fragment key={id}>
            <Inline $top>
              <Grow>{main}</Grow>
              <BelowLabel>
                <Button
                  quiet
                  iconOnly
                  icon="delete-outline"
                  label={t('profileEditor.remove', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </BelowLabel>
            </Inline>
            <Inline $top>
              <Grow>{left}</Grow>
              <Grow>{right}</Grow>
            </Inline>
            <Hairline />
          </Fragment>
        );
      })}
      <ButtonRow>
        <Button icon="plus" label={addLabel} onPress={() => append(blank)} />
      </ButtonRow>
    </Stack>
  );
}

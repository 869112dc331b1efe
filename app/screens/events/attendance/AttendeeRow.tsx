import type { Attendee } from '@ripieno/contract/schedule/answers';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../../formatters/facts.ts';
import type { WithRoleName } from '../../../model/attendance-sections.ts';
import { GUTTER, TOUCH_TARGET } from '../../../theme/measures.ts';
import { Body, Detail, Grow, Inline, Strong } from '../../../theme/primitives.ts';
import { Dialog } from '../../../widgets/Dialog.tsx';
import { Icon } from '../../../widgets/Icon.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { Shimmer } from '../../../widgets/Shimmer.tsx';
import { Touchable } from '../../../widgets/Touchable.tsx';
import { ANSWER_ICONS } from '../answer/answer-icons.ts';

// Lazy, to keep zod and react-hook-form out of Home's first load.
const ProxyAnswerForm = lazy(() => import('./ProxyAnswerForm.tsx'));

interface AttendeeRowProps {
  eventId: string;
  attendee: WithRoleName<Attendee>;
  /** Whether pressing the row records an answer on the attendee's behalf. */
  isEditable: boolean;
}

const Content = styled(Inline)`
  min-height: ${TOUCH_TARGET}px;
  padding: 6px ${GUTTER}px;
`;

export function AttendeeRow({ eventId, attendee, isEditable }: AttendeeRowProps): ReactNode {
  const { t } = useTranslation(['attendance', 'schedule']);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);
  const { name, roleName, answer, note, via } = attendee;
  const { icon, tone } = ANSWER_ICONS[answer];
  const facts = joinFacts(roleName, via && via !== 'app' && t(`via.${via}`));

  const content = (
    <Content $top>
      <Grow>
        <Body>{name}</Body>
        {!!facts && <Detail>{facts}</Detail>}
        {!!note && (
          <Remark icon="note-text-outline" tone="ink">
            {note}
          </Remark>
        )}
      </Grow>
      <Inline $gap={4}>
        <Icon name={icon} tone={tone} size={20} />
        <Strong $tone={tone}>{t(`schedule:answers.${answer}`)}</Strong>
      </Inline>
      {isEditable && <Icon name="pencil-outline" tone="muted" size={22} />}
    </Content>
  );
  return (
    <View role="listitem">
      {isEditable ? <Touchable onPress={() => setIsFormOpen(true)}>{content}</Touchable> : content}
      {isFormOpen && (
        <Dialog open title={t('proxy.title', { name })} onClose={closeForm}>
          <Suspense fallback={<Shimmer />}>
            <ProxyAnswerForm eventId={eventId} attendee={attendee} onSaved={closeForm} />
          </Suspense>
        </Dialog>
      )}
    </View>
  );
}

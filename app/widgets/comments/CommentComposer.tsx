import type { CommentInput } from '@ripieno/contract/comments';
import { LIMITS } from '@ripieno/contract/limits';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { styled } from 'styled-components/native';
import { newClientKey, useDraftStore } from '../../model/drafts.ts';
import { toFontLength, TOUCH_TARGET } from '../../theme/measures.ts';
import { Grow, Inline, Input, InputBox } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../Button.tsx';
import { FieldFrame } from '../fields/FieldFrame.tsx';
import { OfflineBanner } from '../OfflineBanner.tsx';

interface CommentComposerProps {
  /** Names what is being answered, such as `thread:<id>`. Unsent text is kept under it. */
  draftName: string;
  label: string;
  /** The text stays in the box if this rejects. */
  onSend(input: CommentInput): Promise<unknown>;
}

interface BoxProps extends Omit<CommentComposerProps, 'draftName'> {
  restored: CommentInput | null;
  keep(draft: CommentInput | null): void;
}

const Line = styled(Inline)`
  align-items: flex-end;
`;

const GrowingInput = styled(Input)`
  min-height: ${TOUCH_TARGET}px;
  max-height: 160px;
  padding: 12px;
  line-height: ${toFontLength(24)};
`;

function Box({ label, onSend, restored, keep }: BoxProps): ReactNode {
  const { t } = useTranslation(['comments', 'problems']);
  const inBrowser = Platform.OS === 'web';
  const enterSends = useWide() && inBrowser;
  const [draft, setDraft] = useState(restored ?? { body: '' });
  const latest = useRef(draft);
  const [state, setState] = useState<'sending' | 'failed'>();
  // A phone's input grows by itself.
  const [height, setHeight] = useState<number>();
  const isTooLong = draft.body.trim().length > LIMITS.textLength;
  const canSend = draft.body.trim() !== '' && !isTooLong;

  function write(body: string): void {
    latest.current = { body, clientKey: newClientKey() };
    setDraft(latest.current);
    keep(body ? latest.current : null);
  }

  async function send(): Promise<void> {
    if (!canSend || state === 'sending') return;
    setState('sending');
    try {
      await onSend(draft);
      // What was typed meanwhile is the start of the next one.
      const { body } = latest.current;
      if (body.startsWith(draft.body)) write(body.slice(draft.body.length));
      setState(undefined);
    } catch {
      setState('failed');
    }
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    void send();
  }

  const failure = state === 'failed' && canSend ? t('notSent') : undefined;
  return (
    <FieldFrame error={isTooLong ? t('problems:tooLong', { limit: LIMITS.textLength }) : failure}>
      <OfflineBanner />
      <Line>
        <Grow>
          <InputBox $invalid={isTooLong}>
            <GrowingInput
              multiline
              aria-label={label}
              placeholder={label}
              value={draft.body}
              onChangeText={write}
              onKeyPress={enterSends ? sendOnEnter : undefined}
              {...(inBrowser && {
                numberOfLines: 1,
                style: { height: draft.body ? height : undefined },
                onContentSizeChange: event => setHeight(event.nativeEvent.contentSize.height),
              })}
            />
          </InputBox>
        </Grow>
        <Button
          filled
          iconOnly
          icon="send"
          label={t('send')}
          busy={state === 'sending'}
          disabled={!canSend}
          onPress={() => void send()}
        />
      </Line>
    </FieldFrame>
  );
}

/** The box for a comment or a private message. It goes in a screen's `footer`. */
export function CommentComposer({ draftName, ...box }: CommentComposerProps): ReactNode {
  const { restored, keep } = useDraftStore<CommentInput>(draftName);
  return restored === undefined ? (
    <InputBox />
  ) : (
    <Box key={draftName} {...box} restored={restored} keep={keep} />
  );
}

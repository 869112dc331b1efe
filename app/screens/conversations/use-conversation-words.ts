import { INSTRUMENTS } from '@ripieno/contract/instruments/terms';
import type { Conversation } from '@ripieno/contract/messages/conversations';
import { useTranslation } from 'react-i18next';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';

/** With whom a conversation is, and what it is in reply to, if anything. */
export function useConversationWords(conversation: Omit<Conversation, 'canWrite'>): {
  name: string;
  about?: string;
} {
  const { origin, subject, ensembleName, isWithEnsemble, otherName } = conversation;
  const { t } = useTranslation('messages');
  const instrumentNames = useInstrumentNames();
  const name = usePersonName()(isWithEnsemble ? ensembleName : otherName);
  if (origin === 'announcement') {
    const instrument = INSTRUMENTS.find(known => known === subject);
    return {
      name,
      about:
        instrument &&
        t('private.about.announcement', { instrument: instrumentNames.name(instrument) }),
    };
  }
  if (!origin || !ensembleName) return { name };
  return {
    name,
    about: t(`private.about.${origin}`, { ensemble: ensembleName, role: subject ?? '' }),
  };
}

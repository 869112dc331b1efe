import { screenPath } from '@ripieno/contract/screen-paths';
import { EventWording } from '../events/event-wording.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { findSubstituteAbsence, type SubstituteAbsenceKey } from './substitute-absence.queries.ts';

export const substituteAbsenceNotice = defineNotice<SubstituteAbsenceKey>({
  name: 'substitute_absence',
  category: 'requests',
  async compose(key, { sql, recipient, t, links }) {
    const absence = await findSubstituteAbsence(sql, key);
    if (!absence?.organizerIds.some(userId => userId === recipient.userId)) return null;

    const wording = new EventWording(recipient.language, absence.timeZone);
    const { ensembleName } = absence;
    const heading = t('substitutions:organizer.absent.heading', {
      name: absence.substituteName,
      role: absence.roleName,
      day: wording.day(absence),
    });
    const path = screenPath.attendance(key.eventId);
    return {
      subject: `${heading} · ${ensembleName}`,
      ensembleName,
      heading,
      paragraphs: [t('substitutions:organizer.absent.text')],
      facts: [{ label: wording.name(absence), value: wording.when(absence) }],
      buttons: [{ label: t('schedule:openInApp'), url: links.screen(path) }],
      path,
    };
  },
});

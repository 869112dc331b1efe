import problems from '@ripieno/contract/locales/nl.json';
import accounts from './accounts.json';
import attendance from './attendance.json';
import common from './common.json';
import ensembles from './ensembles.json';
import files from './files.json';
import messages from './messages.json';
import filing from './filing.json';
import music from './music.json';
import places from './places.json';
import schedule from './schedule.json';
import seating from './seating.json';
import substitutions from './substitutions.json';
import social from './social.json';

export const nl = {
  accounts,
  attendance,
  common,
  ensembles,
  files,
  filing,
  messages,
  music,
  places,
  problems,
  schedule,
  seating,
  substitutions,
  social,
};

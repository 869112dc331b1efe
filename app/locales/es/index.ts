import problems from '@ripieno/contract/locales/es.json';
import common from './common.json';
import accounts from './accounts.json';
import attendance from './attendance.json';
import notifications from './notifications.json';
import comments from './comments.json';
import ensembles from './ensembles.json';
import files from './files.json';
import messages from './messages.json';
import filing from './filing.json';
import places from './places.json';
import music from './music.json';
import offline from './offline.json';
import schedule from './schedule.json';
import seating from './seating.json';
import social from './social.json';
import substitutions from './substitutions.json';

export const texts = {
  common,
  problems,
  accounts,
  attendance,
  notifications,
  comments,
  ensembles,
  files,
  messages,
  filing,
  places,
  music,
  offline,
  schedule,
  seating,
  social,
  substitutions,
};

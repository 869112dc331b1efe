export type ExportEntry = { name: string; sql: string } | { leftOut: string };

/** `sql` takes the user's id as $1. Select no secret, and nothing that is someone else's. */
const exported = (name: string, sql: string): ExportEntry => ({ name, sql });
const leftOut = (why: string): ExportEntry => ({ leftOut: why });

/** What "Download my data" does with each foreign key to users. A test fails on a missing one. */
export const EXPORT_LIST: Record<`${string}.${string}`, ExportEntry> = {
  // Accounts and notifications
  'sessions.user_id': exported('signIns', 'SELECT created_at FROM sessions WHERE user_id = $1'),
  'device_tokens.user_id': leftOut('A secret of a sign-in.'),
  'email_codes.user_id': leftOut('A secret that lasts half an hour.'),
  'addressees.user_id': leftOut('The name and address again, while a mail waits.'),
  'mail_failures.user_id': leftOut('Job queue state, until the mail is sent or discarded.'),
  'notification_prefs.user_id': exported(
    'notificationSettings',
    'SELECT category, push, email FROM notification_prefs WHERE user_id = $1',
  ),
  'notifications.user_id': exported(
    'notifications',
    'SELECT notice, created_at, is_read FROM notifications WHERE user_id = $1 ORDER BY serial',
  ),

  // Ensembles
  'ensembles.created_by': exported(
    'ensemblesCreated',
    'SELECT name, type, created_at FROM ensembles WHERE created_by = $1',
  ),
  'memberships.user_id': exported(
    'memberships',
    `SELECT e.name AS ensemble, r.name AS role, m.*
     FROM memberships m JOIN ensembles e ON e.id = m.ensemble_id LEFT JOIN roles r ON r.id = m.role_id
     WHERE m.user_id = $1`,
  ),
  'invitations.invitee_id': exported(
    'invitationsReceived',
    `SELECT e.name AS ensemble, i.name, i.email, i.accepted_at, i.declined
     FROM invitations i JOIN ensembles e ON e.id = i.ensemble_id WHERE i.invitee_id = $1`,
  ),
  'invitations.invited_by': leftOut("Other people's names and addresses."),

  // Schedule
  'rsvps.user_id': exported(
    'answers',
    `SELECT e.type, e.title, e.starts_at, r.answer, r.note, r.via, r.answered_at
     FROM rsvps r JOIN events e ON e.id = r.event_id WHERE r.user_id = $1 ORDER BY e.starts_at`,
  ),
  'button_sets.user_id': leftOut('Which links of an email are spent.'),

  // Attendance and cover
  'absences.user_id': exported(
    'absences',
    'SELECT start_date, end_date, note FROM absences WHERE user_id = $1 ORDER BY start_date',
  ),
  'roll_call_marks.user_id': exported(
    'rollCalls',
    `SELECT e.type, e.title, e.starts_at, m.presence
     FROM roll_call_marks m JOIN events e ON e.id = m.event_id WHERE m.user_id = $1 ORDER BY e.starts_at`,
  ),

  // Substitutions
  'substitution_offers.user_id': exported(
    'substitutionOffers',
    `SELECT e.name AS ensemble, r.name AS role, o.state, s.created_at
     FROM received_offers o JOIN substitutions s ON s.id = o.substitution_id
     JOIN ensembles e ON e.id = s.ensemble_id JOIN roles r ON r.id = s.role_id
     WHERE o.user_id = $1 ORDER BY s.created_at`,
  ),
  'substitution_offers.asked_by': leftOut("Other people's answers."),

  // Files
  'files.uploaded_by': exported(
    'uploads',
    'SELECT name, mime, size, created_at FROM files WHERE uploaded_by = $1 ORDER BY created_at',
  ),

  // Music
  'library_pieces.submitted_by': exported(
    'piecesSubmitted',
    `SELECT p.title, p.composer, p.arranger, p.state, p.rejection_reason
     FROM library_pieces l JOIN pieces p USING (id) WHERE l.submitted_by = $1`,
  ),

  // Profiles and the map
  'profiles.user_id': exported('profile', 'SELECT * FROM profiles WHERE user_id = $1'),
  'profile_instruments.user_id': exported(
    'instruments',
    'SELECT instrument, years, level FROM profile_instruments WHERE user_id = $1 ORDER BY position',
  ),
  'profile_entries.user_id': exported(
    'experienceAndEducation',
    'SELECT type, title, from_date, to_date FROM profile_entries WHERE user_id = $1',
  ),
  'announcements.user_id': exported(
    'announcements',
    'SELECT * FROM announcements WHERE user_id = $1',
  ),
  'open_positions.created_by': exported(
    'positionsOpened',
    'SELECT * FROM open_positions WHERE created_by = $1',
  ),
  'follows.follower_id': exported(
    'following',
    `SELECT CASE WHEN f.approved OR f.is_name_known THEN coalesce(u.name, e.name) END AS name,
            f.approved, f.created_at
     FROM follows f LEFT JOIN users u ON u.id = f.user_id LEFT JOIN ensembles e ON e.id = f.ensemble_id
     WHERE f.follower_id = $1`,
  ),
  'follows.user_id': exported(
    'followers',
    `SELECT u.name, f.approved, f.created_at
     FROM follows f JOIN users u ON u.id = f.follower_id WHERE f.user_id = $1`,
  ),
  'blocks.blocker_id': exported(
    'blocked',
    `SELECT CASE WHEN b.is_name_known THEN u.name END AS name, b.created_at
     FROM blocks b JOIN users u ON u.id = b.blocked_id WHERE b.blocker_id = $1`,
  ),
  'blocks.blocked_id': leftOut('Nobody learns who has blocked them.'),

  // Feed
  'posts.user_id': exported(
    'posts',
    'SELECT body, created_at, edited_at FROM posts WHERE user_id = $1 ORDER BY serial',
  ),
  'posts.created_by': exported(
    'ensemblePosts',
    `SELECT e.name AS ensemble, p.body, p.created_at, p.edited_at
     FROM posts p JOIN ensembles e ON e.id = p.ensemble_id WHERE p.created_by = $1 ORDER BY p.serial`,
  ),
  'post_comments.author_id': exported(
    'postComments',
    'SELECT post_id, body, created_at FROM post_comments WHERE author_id = $1 ORDER BY serial',
  ),
  'reactions.user_id': exported(
    'reactions',
    'SELECT post_id, kind FROM reactions WHERE user_id = $1',
  ),
  'reports.reporter_id': exported(
    'openReports',
    'SELECT subject_type, reason, note, created_at FROM reports WHERE reporter_id = $1',
  ),
  'reports.author_id': leftOut('It could identify the reporter.'),
  'reports.profile_id': leftOut('It could identify the reporter.'),
  'content_removals.author_id': leftOut('An excerpt that its author gets by email.'),

  // Messages
  'messages.author_id': exported(
    'messages',
    'SELECT body, created_at, edited_at FROM messages WHERE author_id = $1 ORDER BY serial',
  ),
  'message_comments.author_id': exported(
    'messageComments',
    'SELECT message_id, body, created_at FROM message_comments WHERE author_id = $1 ORDER BY serial',
  ),
  'message_reads.user_id': exported(
    'messagesRead',
    'SELECT message_id, first_read_at FROM message_reads WHERE user_id = $1',
  ),
  'votes.user_id': exported(
    'votes',
    'SELECT p.message_id, p.options[v.option + 1] AS option FROM votes v JOIN polls p ON p.id = v.poll_id WHERE v.user_id = $1',
  ),
  'direct_messages.from_id': exported(
    'privateMessages',
    'SELECT conversation_id, body, created_at FROM direct_messages WHERE from_id = $1 ORDER BY serial',
  ),
  'conversation_sides.user_id': leftOut('How far a conversation has been read.'),
  'conversation_sides.other_id': leftOut('How far the other person has read.'),
};

import type { Sql } from '../database.ts';

/** A `graphile_worker.jobs j` that awaits a retry or has no attempt left. */
const IS_FAILED_MAIL = `j.task_identifier = 'send_mail' AND j.attempts > 0 AND j.locked_at IS NULL`;

interface MailFailure {
  jobId: string;
  letterId: string;
  userId: string | null;
  notice: string;
}

export interface FailedMail {
  createdAt: string;
  email: string | null;
  notice: string | null;
  attemptCount: number;
  /** Null after the last attempt. */
  retryAt: string | null;
  lastError: string | null;
}

export async function recordMailFailure(sql: Sql, failure: MailFailure): Promise<void> {
  await sql.run(
    `INSERT INTO mail_failures (job_id, letter_id, user_id, notice) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [failure.jobId, failure.letterId, failure.userId, failure.notice],
  );
}

/**
 * Adds a mail job with no attempt left, and returns its id. The queue cannot end a running job's
 * retries, so this copy is what the host lists and retries.
 */
export async function addFailedMailJob(tx: Sql, payload: object, message: string): Promise<string> {
  const { jobId } = await tx.one<{ jobId: string }>(
    `SELECT id::text AS job_id FROM graphile_worker.add_job('send_mail', $1, max_attempts => 1)`,
    [JSON.stringify(payload)],
  );
  await tx.run('SELECT FROM graphile_worker.permanently_fail_jobs($1, $2)', [[jobId], message]);
  return jobId;
}

export function selectFailedMail(sql: Sql): Promise<FailedMail[]> {
  return sql.rows(
    `SELECT j.created_at, coalesce(a.email, u.email) AS email, f.notice, j.attempts AS attempt_count,
            CASE WHEN j.attempts < j.max_attempts THEN j.run_at END AS retry_at, j.last_error
     FROM graphile_worker.jobs j
     LEFT JOIN mail_failures f ON f.job_id = j.id
     LEFT JOIN addressees a ON a.letter_id = f.letter_id
     LEFT JOIN users u ON u.id = f.user_id
     WHERE ${IS_FAILED_MAIL} ORDER BY j.id`,
  );
}

/** Makes each failed mail due now, with its attempt count reset. Returns their number. */
export function rescheduleFailedMail(sql: Sql): Promise<number> {
  return sql.run(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT j.id FROM graphile_worker.jobs j WHERE ${IS_FAILED_MAIL}),
       run_at => now(), attempts => 0)`,
  );
}

/**
 * Covers jobs of every task, since a payload may hold a deleted user's id or device token.
 * Also deletes the failure records of mail that has since been sent.
 */
export async function deleteFailedJobsBefore(sql: Sql, time: Date): Promise<void> {
  await sql.run(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT j.id FROM graphile_worker.jobs j
       WHERE j.locked_at IS NULL AND j.attempts >= j.max_attempts AND j.created_at < $1))`,
    [time],
  );
  await sql.run(
    `DELETE FROM mail_failures f
     WHERE NOT EXISTS (SELECT FROM graphile_worker.jobs j WHERE j.id = f.job_id)`,
  );
}

import type { Sql } from './database.ts';

// Leases use PostgreSQL's now(), as the queue's locks do: the servers' clocks may differ.

/** Returns false if the pool has no lease, or an expired one. */
export async function renewLease(sql: Sql, poolId: string, leaseSeconds: number): Promise<boolean> {
  const rowCount = await sql.run(
    `UPDATE job_leases SET expires_at = now() + make_interval(secs => $2)
     WHERE pool_id = $1 AND expires_at > now()`,
    [poolId, leaseSeconds],
  );
  return rowCount > 0;
}

export async function acquireLease(sql: Sql, poolId: string, leaseSeconds: number): Promise<void> {
  await sql.run(
    `INSERT INTO job_leases (pool_id, expires_at) VALUES ($1, now() + make_interval(secs => $2))
     ON CONFLICT (pool_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [poolId, leaseSeconds],
  );
}

/** Skips locks younger than `leaseSeconds`, since a new pool takes jobs before its first heartbeat. */
export async function unlockOrphanedJobs(sql: Sql, leaseSeconds: number): Promise<void> {
  await sql.run('DELETE FROM job_leases WHERE expires_at <= now()');
  const poolIds = await sql.column(
    `SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(secs => $1)
     EXCEPT SELECT pool_id FROM job_leases`,
    [leaseSeconds],
  );
  if (poolIds.length > 0)
    await sql.run('SELECT graphile_worker.force_unlock_workers($1)', [poolIds]);
}

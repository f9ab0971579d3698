//! The tables of apalis. It creates them at run time, so queries on them are not checked at
//! compile time.

use std::collections::HashSet;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use sqlx::{PgConnection, PgPool};

use super::job::Job;

/// If `connection` is in a transaction, the job exists only if that commits.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> anyhow::Result<()> {
    // apalis would make further attempts without a delay.
    let task = TaskBuilder::new(serde_json::to_vec(&job)?).max_attempts(1);
    push_tasks(connection, job.queue_name(), vec![task.build()])
        .await
        .with_context(|| format!("failed to enqueue {job:?}"))
}

/// Skips each of `jobs` that is already waiting or running. apalis makes the jobs of a stopped
/// worker pending again.
pub async fn enqueue_missing_jobs(pool: &PgPool, jobs: Vec<Job>) -> anyhow::Result<()> {
    let mut connection = pool.acquire().await?;
    let payloads: Vec<Vec<u8>> = sqlx::query_scalar(
        "select job from apalis.jobs where status in ('Pending', 'Queued', 'Running')",
    )
    .fetch_all(&mut *connection)
    .await?;
    let payloads: HashSet<_> = payloads.into_iter().collect();
    for job in jobs {
        if !payloads.contains(&serde_json::to_vec(&job)?) {
            enqueue_job(&mut connection, job).await?;
        }
    }
    Ok(())
}

pub async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query("delete from apalis.jobs where status in ('Done', 'Failed', 'Killed')")
        .execute(pool)
        .await?;
    Ok(())
}

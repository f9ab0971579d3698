//! The periodic tasks that enqueue jobs. Each replica runs them, at start and then at an interval.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use tokio::time::{Interval, MissedTickBehavior, interval};

use super::job::Job;
use super::queue::{delete_finished_jobs, enqueue_missing_jobs};

const RETRY_INTERVAL: Duration = Duration::from_secs(30);
const CLEANUP_INTERVAL: Duration = Duration::from_hours(6);
const STAGED_UPLOAD_RETENTION: TimeDelta = TimeDelta::days(1);
const UNUSED_MEDIA_RETENTION: TimeDelta = TimeDelta::days(30);

pub(super) async fn run_schedule(pool: &PgPool) -> ! {
    let mut retry_timer = create_timer(RETRY_INTERVAL);
    let mut cleanup_timer = create_timer(CLEANUP_INTERVAL);
    loop {
        let result = tokio::select! {
            _ = retry_timer.tick() => enqueue_due_jobs(pool).await,
            _ = cleanup_timer.tick() => enqueue_cleanup_jobs(pool, Utc::now()).await,
        };
        if let Err(error) = result {
            tracing::error!("failed to schedule jobs: {error:#}");
        }
    }
}

/// Enqueues a job for each row that still awaits one.
pub async fn enqueue_due_jobs(pool: &PgPool) -> anyhow::Result<()> {
    delete_finished_jobs(pool).await?;
    enqueue_missing_jobs(pool, list_due_jobs(pool).await?).await
}

pub async fn enqueue_cleanup_jobs(pool: &PgPool, now: DateTime<Utc>) -> anyhow::Result<()> {
    let jobs = vec![
        Job::DeleteAbandonedUploads {
            uploaded_before: now - STAGED_UPLOAD_RETENTION,
        },
        Job::DeleteUnusedMedia {
            unreferenced_before: now - UNUSED_MEDIA_RETENTION,
        },
    ];
    enqueue_missing_jobs(pool, jobs).await
}

async fn list_due_jobs(pool: &PgPool) -> sqlx::Result<Vec<Job>> {
    let media_jobs = sqlx::query!("select id from media where status = 'processing'")
        .map(|row| Job::ProcessMedia { media_id: row.id })
        .fetch_all(pool)
        .await?;
    Ok(media_jobs)
}

fn create_timer(period: Duration) -> Interval {
    let mut timer = interval(period);
    timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    timer
}

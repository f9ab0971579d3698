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
    let report_jobs = sqlx::query!("select id from reports where mailed_at is null")
        .map(|row| Job::MailReport { report_id: row.id })
        .fetch_all(pool)
        .await?;
    let purge_jobs = sqlx::query!("select id from users where deleted_at is not null")
        .map(|row| Job::PurgeAccount { user_id: row.id })
        .fetch_all(pool)
        .await?;
    let confirmation_jobs = sqlx::query!("select id from deletion_confirmations")
        .map(|row| Job::MailDeletionConfirmation {
            confirmation_id: row.id,
        })
        .fetch_all(pool)
        .await?;
    Ok([media_jobs, purge_jobs, report_jobs, confirmation_jobs].concat())
}

fn create_timer(period: Duration) -> Interval {
    let mut timer = interval(period);
    timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    timer
}

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use sqlx::PgPool;
use uuid::Uuid;

use super::context::JobContext;
use super::job::{Job, QUEUE_NAMES};
use super::schedule::run_schedule;

const CONCURRENT_JOBS_PER_QUEUE: usize = 2;
/// A notification announces each new job. Polling finds those whose notification was missed.
const POLL_INTERVAL: Duration = Duration::from_secs(2);
// The jobs of a crashed worker run again after HEARTBEAT_INTERVAL * MAX_MISSED_HEARTBEATS.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MAX_MISSED_HEARTBEATS: usize = 4;
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Returns a pool with the settings of `request_pool`, so that a slow job delays no request.
pub fn create_worker_pool(request_pool: &PgPool) -> PgPool {
    // Besides its jobs, a worker listens on one connection and fetches on another.
    let connection_count = QUEUE_NAMES.len() * (CONCURRENT_JOBS_PER_QUEUE + 2);
    let pool_options = request_pool.options().clone();
    pool_options
        .max_connections(connection_count as u32)
        .connect_lazy_with(request_pool.connect_options().as_ref().clone())
}

/// Runs a worker for each queue, and the schedule, until `shutdown_signal` completes.
pub async fn run_workers(
    context: JobContext,
    shutdown_signal: impl Future<Output = ()> + Send,
) -> anyhow::Result<()> {
    // A worker exits when its database connection fails.
    let mut monitor = Monitor::new()
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .should_restart(|worker, error| {
            tracing::error!("restarting worker {}: {error}", worker.name());
            true
        });
    for queue_name in QUEUE_NAMES {
        monitor = register_worker(monitor, queue_name, context.clone());
    }
    let workers = monitor.run_with_signal(async {
        shutdown_signal.await;
        Ok(())
    });
    tokio::select! {
        result = workers => Ok(result?),
        never = run_schedule(&context.pool) => never,
    }
}

fn register_worker(monitor: Monitor, queue_name: &'static str, context: JobContext) -> Monitor {
    monitor.register(move |_restart_count| {
        let config = Config::default()
            .queue(queue_name)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MAX_MISSED_HEARTBEATS)
            .batch_size(CONCURRENT_JOBS_PER_QUEUE);
        let backend = PostgresStorage::new(&context.pool)
            .with_config(config)
            .with_pubsub()
            .poll_with_interval(POLL_INTERVAL);
        // apalis refuses a name that a recently active worker has.
        WorkerBuilder::new(format!("{queue_name}-{}", Uuid::new_v4()))
            .backend(backend)
            .data(context.clone())
            .concurrency(CONCURRENT_JOBS_PER_QUEUE)
            .catch_panic()
            .build(run_job)
    })
}

async fn run_job(job: Job, context: Data<JobContext>) -> Result<(), BoxDynError> {
    let result = job.run(&context).await;
    Ok(result.inspect_err(|error| tracing::error!("{job:?} failed: {error:#}"))?)
}

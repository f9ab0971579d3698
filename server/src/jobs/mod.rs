//! Background jobs on apalis.
//!
//! Each job is idempotent and is attempted once. The application's own rows record what is still
//! due, and [`schedule`] enqueues that again, so an outage of any length loses no work.

mod context;
mod job;
mod queue;
pub mod schedule;
mod workers;

pub use context::JobContext;
pub(crate) use context::begin_exclusive_transaction;
pub use job::Job;
pub(crate) use queue::enqueue_job;
pub use workers::{create_worker_pool, run_workers};

//! Runs jobs on demand, so that a test can inspect the state before and after them.

use knurl_server::jobs::schedule::enqueue_due_jobs;
use knurl_server::jobs::{Job, JobContext};
use knurl_server::mail::Mailer;
use knurl_server::storage::ObjectStorage;

use super::*;

impl TestApp {
    pub fn build_job_context(&self) -> JobContext {
        JobContext {
            pool: self.pool.clone(),
            storage: ObjectStorage::new(&self.bucket.config),
            mailer: Mailer::new(self.smtp_server.build_config()).unwrap(),
        }
    }

    /// Runs the enqueued jobs, and asserts that each succeeds.
    pub async fn run_jobs(&self) {
        self.try_run_jobs(&self.build_job_context()).await.unwrap();
    }

    /// Does what the schedule and the workers do after a failure.
    pub async fn retry_jobs(&self) {
        enqueue_due_jobs(&self.pool).await.unwrap();
        self.run_jobs().await;
    }

    pub async fn fail_jobs_with_s3_outage(&self) {
        let context = JobContext {
            storage: ObjectStorage::new(&self.bucket.start_unavailable_store().await),
            ..self.build_job_context()
        };
        self.try_run_jobs(&context).await.unwrap_err();
    }

    pub async fn fail_jobs_with_smtp_outage(&self) {
        self.smtp_server.set_recipient_reply("421 Unavailable");
        let context = self.build_job_context();
        self.try_run_jobs(&context).await.unwrap_err();
        self.smtp_server.set_recipient_reply("250 OK");
    }

    async fn try_run_jobs(&self, context: &JobContext) -> anyhow::Result<()> {
        while let Some(payload) = self.dequeue_payload().await {
            let job: Job = serde_json::from_slice(&payload).unwrap();
            job.run(context).await?;
        }
        Ok(())
    }

    async fn dequeue_payload(&self) -> Option<Vec<u8>> {
        let statement = "
            delete from apalis.jobs where id = (select min(id) from apalis.jobs) returning job";
        let query = sqlx::query_scalar(statement);
        query.fetch_optional(&self.pool).await.unwrap()
    }
}

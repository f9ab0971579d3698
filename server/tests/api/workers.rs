//! The apalis workers. Other tests run their jobs directly.

use std::future::pending;
use std::time::Duration;

use knurl_server::jobs::schedule::enqueue_due_jobs;
use knurl_server::jobs::{JobContext, run_workers};
use sqlx::postgres::PgPoolOptions;
use tokio::time::{sleep, timeout};

use crate::support::*;

const PROCESSING_TIMEOUT: Duration = Duration::from_secs(20);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

async fn run_with_workers(app: &TestApp, scenario: impl Future<Output = ()>) {
    let options = app.pool.connect_options().as_ref().clone();
    let context = JobContext {
        pool: PgPoolOptions::new()
            .test_before_acquire(false)
            .connect_lazy_with(options.application_name("worker")),
        ..app.build_job_context()
    };
    tokio::select! {
        result = run_workers(context, pending()) => panic!("the workers exited with {result:?}"),
        () = scenario => {}
    }
    terminate_worker_connections(app).await;
}

async fn terminate_worker_connections(app: &TestApp) {
    let statement = "
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'worker'";
    app.execute_sql(statement, &[]).await;
}

/// Uploads a photo, and returns its status once it has left `processing`.
async fn upload_and_wait_for_status(user: &TestUser) -> Value {
    let photo = build_photo();
    user.stage_file(&photo).await;
    user.complete_upload(&photo).await;
    let poll_status = async {
        while user.get_media(&photo).await["status"] == "processing" {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(PROCESSING_TIMEOUT, poll_status).await.unwrap();
    user.get_media(&photo).await["status"].take()
}

#[sqlx::test]
async fn workers_continue_after_losing_their_connections(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    run_with_workers(&app, async {
        assert_eq!(upload_and_wait_for_status(&user).await, "ready");

        terminate_worker_connections(&app).await;

        assert_eq!(upload_and_wait_for_status(&user).await, "ready");
    })
    .await;
}

#[sqlx::test]
async fn job_that_is_waiting_is_not_enqueued_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();
    user.request_upload(&photo).await;
    user.complete_upload(&photo).await;

    user.complete_upload(&photo).await;
    enqueue_due_jobs(&app.pool).await.unwrap();

    let query = sqlx::query_scalar("select count(*) from apalis.jobs");
    let job_count: i64 = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(job_count, 1);
}

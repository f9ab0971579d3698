use chrono::{TimeDelta, Utc};
use knurl_server::jobs::Job;
use knurl_server::jobs::schedule::enqueue_cleanup_jobs;

use crate::support::*;

/// Runs the cleanup jobs as if `delay` had passed since they first saw the current state.
async fn run_cleanup_after(app: &TestApp, delay: TimeDelta) {
    enqueue_cleanup_jobs(&app.pool, Utc::now() + delay)
        .await
        .unwrap();
    app.run_jobs().await;
}

#[sqlx::test]
async fn abandoned_upload_is_deleted_after_one_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_user("user")
        .await
        .stage_file(&build_photo())
        .await;

    run_cleanup_after(&app, TimeDelta::hours(23)).await;
    assert_eq!(app.bucket.list_keys().await.len(), 1);

    run_cleanup_after(&app, TimeDelta::hours(25)).await;
    assert_eq!(app.bucket.list_keys().await.len(), 0);
}

#[sqlx::test]
async fn upload_that_awaits_processing_is_not_abandoned(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();
    user.stage_file(&photo).await;
    user.complete_upload(&photo).await;
    let job = Job::DeleteAbandonedUploads {
        uploaded_before: Utc::now() + TimeDelta::hours(1),
    };

    job.run(&app.build_job_context()).await.unwrap();

    assert_eq!(app.bucket.list_keys().await.len(), 1);
}

#[sqlx::test]
async fn media_is_deleted_30_days_after_its_last_reference(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = app.upload_photo(&user).await;
    let entry = build_body_entry().with("/photoMediaId", photo.id);
    user.store([&entry]).await;
    user.store([&entry.with("/deleted", true)]).await;

    run_cleanup_after(&app, TimeDelta::days(29)).await;
    assert_eq!(app.bucket.list_keys().await.len(), 1);

    run_cleanup_after(&app, TimeDelta::days(31)).await;
    assert_eq!(app.bucket.list_keys().await.len(), 0);
    user.get(&photo.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn media_of_avatar_exercise_body_entry_and_post_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let upload_photo = async || app.upload_photo(&user).await.id;
    let session = build_session();
    user.patch("/me", json!({ "avatarMediaId": upload_photo().await }))
        .await;
    user.store([
        &session,
        &build_post(&session, "public").with("/mediaId", upload_photo().await),
        &build_exercise("Saxon Press").with("/mediaIds", [upload_photo().await]),
        &build_body_entry().with("/photoMediaId", upload_photo().await),
    ])
    .await;

    run_cleanup_after(&app, TimeDelta::days(31)).await;

    assert_eq!(app.bucket.list_keys().await.len(), 4);
}

#[sqlx::test]
async fn media_of_unresolved_conflict_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = app.upload_photo(&user).await;
    let entry = build_body_entry();
    user.store([&entry.with("/photoMediaId", photo.id)]).await;
    let winning_edit = entry.with("/updatedAt", "2025-03-04T10:00:00.000Z");
    user.create_device().push(&winning_edit, None).await;

    run_cleanup_after(&app, TimeDelta::days(31)).await;

    assert_eq!(user.fetch_stored(&entry).await["photoMediaId"], json!(null));
    assert_eq!(app.bucket.list_keys().await.len(), 1);
}

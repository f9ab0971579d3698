use knurl_server::jobs::Job;

use super::{create_user_with_email, delete_account, list_tables_containing};
use crate::reports::send_report;
use crate::support::*;
use crate::trainers::fixture::LinkedUsers;

/// Gives `user` media and each kind of record, and makes `other` refer to their content.
async fn create_data_of_every_kind(app: &TestApp, user: &TestUser, other: &TestUser) {
    let avatar = app.upload_photo(user).await;
    let unfinished_upload = build_photo();
    user.stage_file(&unfinished_upload).await;
    user.patch("/me", json!({ "avatarMediaId": avatar.id }))
        .await;
    let exercise = build_exercise("Saxon Press");
    let entry = build_body_entry().with("/photoMediaId", unfinished_upload.id);
    user.store([&exercise, &entry, &build_session()]).await;
    let workout = build_workout_of(&exercise, "public");
    let post = user.share(&workout, "public").await;

    other.follow(user).await.assert_status_ok();
    other.like_post(&post).await.assert_status_success();
    other.add_comment(&post, "Strong").await;
    send_report(other, "post", post.id)
        .await
        .assert_status_success();
    let copy = other.save(&workout).await;
    let result = other
        .create_device()
        .push(&copy.with("/title", "Mine"), None)
        .await;
    assert_eq!(result["status"], "conflict");
}

async fn get_version(user: &TestUser, record: &TestRecord) -> Option<i64> {
    user.get_json(&format!("/sync/records/{}", record.id)).await["version"].as_i64()
}

#[sqlx::test]
async fn removal_leaves_no_row_or_object_of_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = create_user_with_email(&app, true).await;
    let trainer = app.create_trainer(&user).await;
    create_data_of_every_kind(&app, &trainer, &user).await;
    let keys_of_trainer = app.bucket.list_keys().await;
    create_data_of_every_kind(&app, &user, &trainer).await;
    let identifiers = [user.id.to_string(), "departed".to_owned()];
    for identifier in &identifiers {
        assert_ne!(list_tables_containing(&app, identifier).await, [""; 0]);
    }

    delete_account(&user).await;
    app.run_jobs().await;

    for identifier in &identifiers {
        assert_eq!(list_tables_containing(&app, identifier).await, [""; 0]);
    }
    assert_eq!(app.bucket.list_keys().await, keys_of_trainer);
}

#[sqlx::test]
async fn removal_resumes_after_s3_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("departed").await;
    app.upload_photo(&user).await;
    delete_account(&user).await;
    app.fail_jobs_with_s3_outage().await;

    app.retry_jobs().await;

    assert_eq!(app.bucket.list_keys().await, [""; 0]);
    assert_eq!(list_tables_containing(&app, "departed").await, [""; 0]);
}

#[sqlx::test]
async fn removal_job_ignores_account_that_is_not_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let job = Job::PurgeAccount { user_id: user.id };

    job.run(&app.build_job_context()).await.unwrap();

    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn saved_copy_can_be_edited_and_logged_after_removal_of_author(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let photo = app.upload_photo(&author).await;
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [photo.id]);
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;
    let [exercise, workout] = viewer
        .save_with_exercises(&workout)
        .await
        .try_into()
        .unwrap();
    let session = build_session().with("/exercises/0/exerciseId", exercise.id);
    let mutations = [
        build_mutation(
            &exercise.with("/name", "Mine"),
            get_version(&viewer, &exercise).await,
        ),
        build_mutation(
            &workout.with("/title", "Mine"),
            get_version(&viewer, &workout).await,
        ),
        build_mutation(&session, None),
    ];
    delete_account(&author).await;
    app.run_jobs().await;

    let results = viewer.create_device().send_mutations(&mutations).await;

    assert_eq!(
        select_each(&results, "/status"),
        json!(["applied", "applied", "applied"])
    );
}

#[sqlx::test]
async fn assigned_workout_can_be_edited_after_removal_of_trainer(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let photo = users.app.upload_photo(&users.trainer).await;
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [photo.id]);
    users.trainer.store([&exercise]).await;
    let (workout, version) = users
        .assign_workout(&build_workout_of(&exercise, "private"))
        .await;
    delete_account(&users.trainer).await;
    users.app.run_jobs().await;

    let device = users.client.create_device();
    let result = device
        .push(&workout.with("/title", "Mine"), Some(version))
        .await;

    assert_eq!(result["status"], "applied");
    assert_eq!(
        result["current"]["record"]["data"]["assignedByName"],
        json!(null)
    );
}

#[sqlx::test]
async fn deleted_copy_does_not_keep_handle_of_removed_author(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("departed").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let copy = viewer.save(&workout).await;
    viewer.push(&copy.with("/deleted", true)).await;

    delete_account(&author).await;
    app.run_jobs().await;

    assert_eq!(list_tables_containing(&app, "departed").await, [""; 0]);
}

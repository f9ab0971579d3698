use super::delete_account;
use crate::events::replica::Replica;
use crate::support::*;

async fn list_link_states(app: &TestApp) -> Vec<String> {
    let query = sqlx::query_scalar("select state::text from trainer_links");
    query.fetch_all(&app.pool).await.unwrap()
}

#[sqlx::test]
async fn deletion_revokes_every_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let devices = [app.create_user("user").await, app.sign_in("user").await];

    delete_account(&devices[0]).await;

    for device in devices {
        assert_error(
            &device.get("/me").await,
            StatusCode::UNAUTHORIZED,
            "account_deleted",
        );
    }
}

#[sqlx::test]
async fn deletion_hides_profile_and_content_before_removal(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let follower = app.create_follower(&user).await;
    let avatar = app.upload_photo(&user).await;
    user.patch("/me", json!({ "avatarMediaId": avatar.id }))
        .await;
    let workout = build_workout("public");
    let post = user.share(&workout, "public").await;

    delete_account(&user).await;

    for path in [
        format!("/users/{}", user.id),
        avatar.path(),
        workout.path(),
        post.path(),
    ] {
        follower.get(&path).await.assert_status_not_found();
    }
}

#[sqlx::test]
async fn deletion_of_client_ends_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    app.create_trainer(&client).await;

    delete_account(&client).await;

    assert_eq!(list_link_states(&app).await, ["ended"]);
}

#[sqlx::test]
async fn deletion_of_trainer_ends_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let trainer = app.create_trainer(&app.create_user("client").await).await;

    delete_account(&trainer).await;

    assert_eq!(list_link_states(&app).await, ["ended"]);
}

#[sqlx::test]
async fn deletion_has_no_effect_if_job_cannot_be_enqueued(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    app.execute_sql("alter table apalis.jobs add check (false)", &[])
        .await;

    user.delete("/me")
        .await
        .assert_status_internal_server_error();

    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn sign_in_is_refused_until_removal(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    delete_account(&user).await;

    let response = app.post_id_token(&app.issuer.issue_token("user")).await;
    assert_error(&response, StatusCode::UNAUTHORIZED, "account_deleted");

    app.run_jobs().await;
    assert_ne!(app.sign_in("user").await.id, user.id);
}

#[sqlx::test]
async fn deletion_notifies_other_side_of_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&trainer).await;

    delete_account(&client).await;

    assert_eq!(socket.receive_json().await["type"], "trainer_link_changed");
}

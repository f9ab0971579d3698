use crate::support::*;

async fn unblock_user(blocker: &TestUser, blocked: &TestUser) {
    blocker
        .delete(&format!("/blocks/{}", blocked.id))
        .await
        .assert_status_no_content();
}

#[sqlx::test]
async fn repeated_block_is_listed_once_for_blocker_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let blocker = app.create_user("blocker").await;
    let blocked = app.create_user("blocked").await;
    blocker.block_user(&blocked).await;

    blocker
        .block_user(&blocked)
        .await
        .assert_status_no_content();

    let page = blocker.get_json("/blocks").await;
    assert_eq!(select_each(&page["users"], "/handle"), json!(["blocked"]));
    assert_eq!(blocked.get_json("/blocks").await["users"], json!([]));
}

#[sqlx::test]
async fn block_hides_profiles_in_both_directions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let blocker = app.create_user("blocker").await;
    let blocked = app.create_user("blocked").await;

    blocker.block_user(&blocked).await;

    blocker
        .get_profile(&blocked)
        .await
        .assert_status_not_found();
    blocked
        .get_profile(&blocker)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn block_ends_follows_and_requests_in_both_directions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let blocker = app.create_user("blocker").await;
    let blocked = app.create_user("blocked").await;

    for approves_followers in [false, true] {
        blocker.set_approves_followers(approves_followers).await;
        blocked.set_approves_followers(approves_followers).await;
        blocker.follow(&blocked).await.assert_status_ok();
        blocked.follow(&blocker).await.assert_status_ok();

        blocker.block_user(&blocked).await;
        unblock_user(&blocker, &blocked).await;

        let expected = json!({ "followState": "none", "followerCount": 0, "followingCount": 0 });
        blocker
            .get_profile(&blocked)
            .await
            .assert_json_contains(&expected);
        blocked
            .get_profile(&blocker)
            .await
            .assert_json_contains(&expected);
    }
}

#[sqlx::test]
async fn follow_concurrent_with_block_does_not_remain(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let blocker = app.create_user("blocker").await;
    let blocked = app.create_user("blocked").await;

    tokio::join!(blocked.follow(&blocker), blocker.block_user(&blocked));

    blocker
        .get_profile(&blocker)
        .await
        .assert_json_contains(&json!({ "followerCount": 0 }));
}

#[sqlx::test]
async fn block_by_client_ends_trainer_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let post = client.share(&build_session(), "followers").await;

    client.block_user(&trainer).await;
    unblock_user(&client, &trainer).await;

    trainer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn block_by_trainer_ends_trainer_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let post = client.share(&build_session(), "followers").await;

    trainer.block_user(&client).await;
    unblock_user(&trainer, &client).await;

    trainer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn unblock_keeps_block_in_other_direction(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first = app.create_user("first").await;
    let second = app.create_user("second").await;
    first.block_user(&second).await;
    second.block_user(&first).await;

    unblock_user(&first, &second).await;

    first.get_profile(&second).await.assert_status_not_found();
}

#[sqlx::test]
async fn block_of_self_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    user.block_user(&user)
        .await
        .assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn block_of_unknown_user_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user
        .post("/blocks", json!({ "blockedId": Uuid::new_v4() }))
        .await;

    response.assert_status_not_found();
}

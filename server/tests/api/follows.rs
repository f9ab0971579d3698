use crate::support::*;

#[sqlx::test]
async fn repeated_follow_counts_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;

    follower
        .follow(&author)
        .await
        .assert_json(&json!({ "followState": "following" }));

    let expected = json!({ "followerCount": 1, "followState": "following" });
    follower
        .get_profile(&author)
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn unfollow_removes_follow(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;

    follower.delete(&format!("/follows/{}", author.id)).await;

    let expected = json!({ "followerCount": 0, "followState": "none" });
    follower
        .get_profile(&author)
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn concurrent_mutual_follows_both_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first = app.create_user("first").await;
    let second = app.create_user("second").await;

    tokio::join!(first.follow(&second), second.follow(&first));

    let expected = json!({ "followerCount": 1, "followingCount": 1, "followsViewer": true });
    first
        .get_profile(&second)
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn follow_request_grants_no_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    author
        .patch("/me", json!({ "approvesFollowers": true }))
        .await;
    let post = author.share(&build_session(), "followers").await;

    viewer
        .follow(&author)
        .await
        .assert_json(&json!({ "followState": "requested" }));

    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn unfollow_withdraws_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    author
        .patch("/me", json!({ "approvesFollowers": true }))
        .await;
    viewer.follow(&author).await;

    viewer.delete(&format!("/follows/{}", author.id)).await;

    viewer
        .get_profile(&author)
        .await
        .assert_json_contains(&json!({ "followState": "none" }));
}

#[sqlx::test]
async fn existing_follower_needs_no_approval(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    author
        .patch("/me", json!({ "approvesFollowers": true }))
        .await;

    follower
        .follow(&author)
        .await
        .assert_json(&json!({ "followState": "following" }));
}

#[sqlx::test]
async fn follow_of_self_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    user.follow(&user)
        .await
        .assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn follow_by_blocked_user_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    app.create_block(&author, &viewer).await;

    viewer.follow(&author).await.assert_status_not_found();
}

#[sqlx::test]
async fn follow_requires_handle(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.sign_in("viewer").await;

    assert_error(
        &viewer.follow(&author).await,
        StatusCode::FORBIDDEN,
        "profile_incomplete",
    );
}

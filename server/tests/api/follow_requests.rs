use crate::support::*;

/// Returns a user who approves followers, and a user with a pending request to them.
async fn create_request(app: &TestApp) -> (TestUser, TestUser) {
    let author = app.create_user("author").await;
    let requester = app.create_user("requester").await;
    author.set_approves_followers(true).await;
    requester.follow(&author).await.assert_status_ok();
    (author, requester)
}

async fn get_follow_state(viewer: &TestUser, user: &TestUser) -> Value {
    viewer.get_profile(user).await.json::<Value>()["followState"].take()
}

#[sqlx::test]
async fn repeated_request_is_listed_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;

    requester.follow(&author).await.assert_status_ok();

    assert_eq!(
        author.list_handles("/follow-requests").await,
        json!(["requester"])
    );
    assert_eq!(
        author.get_json("/activity/counts").await,
        json!({ "unreadCount": 1, "followRequestCount": 1 })
    );
}

#[sqlx::test]
async fn accepted_request_becomes_follow(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;

    author
        .accept_request(&requester)
        .await
        .assert_status_no_content();

    assert_eq!(get_follow_state(&requester, &author).await, "following");
    assert_eq!(author.list_handles("/follow-requests").await, json!([]));
}

#[sqlx::test]
async fn repeated_acceptance_leaves_one_activity_for_each_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;
    author.accept_request(&requester).await;

    author
        .accept_request(&requester)
        .await
        .assert_status_no_content();

    assert_eq!(author.list_activity_kinds().await, json!(["follow"]));
    assert_eq!(
        requester.list_activity_kinds().await,
        json!(["follow_accepted"])
    );
}

#[sqlx::test]
async fn former_follower_can_be_accepted_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;
    author.accept_request(&requester).await;
    requester.delete(&format!("/follows/{}", author.id)).await;
    requester.follow(&author).await;

    author
        .accept_request(&requester)
        .await
        .assert_status_no_content();

    assert_eq!(get_follow_state(&requester, &author).await, "following");
}

#[sqlx::test]
async fn acceptance_of_withdrawn_request_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;
    requester.delete(&format!("/follows/{}", author.id)).await;

    author
        .accept_request(&requester)
        .await
        .assert_status_not_found();

    assert_eq!(get_follow_state(&requester, &author).await, "none");
}

#[sqlx::test]
async fn requester_cannot_accept_own_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;

    requester
        .accept_request(&author)
        .await
        .assert_status_not_found();

    assert_eq!(get_follow_state(&requester, &author).await, "requested");
}

#[sqlx::test]
async fn decline_deletes_request_and_its_activity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;

    author
        .delete(&format!("/follow-requests/{}", requester.id))
        .await;

    assert_eq!(get_follow_state(&requester, &author).await, "none");
    assert_eq!(author.list_activity_kinds().await, json!([]));
}

#[sqlx::test]
async fn turning_approval_off_accepts_pending_requests(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (author, requester) = create_request(&app).await;

    author.set_approves_followers(false).await;

    assert_eq!(get_follow_state(&requester, &author).await, "following");
}

use crate::support::*;

#[sqlx::test]
async fn repeated_like_counts_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    viewer.like_post(&post).await;

    viewer.like_post(&post).await.assert_status_no_content();

    let expected = json!({ "post": { "likeCount": 1, "likedByViewer": true } });
    viewer
        .get(&post.path())
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn repeated_unlike_removes_only_own_like(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    tokio::join!(author.like_post(&post), viewer.like_post(&post));
    viewer.unlike_post(&post).await;

    viewer.unlike_post(&post).await.assert_status_no_content();

    let expected = json!({ "post": { "likeCount": 1, "likedByViewer": false } });
    viewer
        .get(&post.path())
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn like_list_omits_blocked_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let blocked = app.create_user("blocked").await;
    let post = author.share(&build_session(), "public").await;
    author.like_post(&post).await;
    blocked.like_post(&post).await;

    viewer.block_user(&blocked).await;

    let path = format!("{}/likes", post.path());
    assert_eq!(
        author.list_handles(&path).await,
        json!(["blocked", "author"])
    );
    assert_eq!(viewer.list_handles(&path).await, json!(["author"]));
}

#[sqlx::test]
async fn like_requires_handle(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let viewer = app.sign_in("viewer").await;

    let response = viewer.like_post(&post).await;

    assert_error(&response, StatusCode::FORBIDDEN, "profile_incomplete");
}

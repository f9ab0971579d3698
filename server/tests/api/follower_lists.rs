use crate::support::*;

#[sqlx::test]
async fn entry_has_follower_count_and_relation_to_viewer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let follower = app.create_follower(&author).await;
    viewer.follow(&follower).await;

    let response = viewer.get(&format!("/users/{}/followers", author.id)).await;

    let expected = json!({
        "user": { "handle": "follower" },
        "followerCount": 1,
        "followState": "following",
        "followsViewer": false,
    });
    response.assert_json_contains(&json!({ "users": [expected], "nextCursor": null }));
}

#[sqlx::test]
async fn followees_are_listed_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let first = app.create_user("first").await;
    let second = app.create_user("second").await;

    user.follow(&first).await;
    user.follow(&second).await;

    let path = format!("/users/{}/following", user.id);
    assert_eq!(user.list_handles(&path).await, json!(["second", "first"]));
}

#[sqlx::test]
async fn lists_omit_user_who_blocked_viewer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let follower = app.create_follower(&author).await;
    author.follow(&follower).await;

    follower.block_user(&viewer).await;

    for list in ["followers", "following"] {
        let path = format!("/users/{}/{list}", author.id);
        assert_eq!(viewer.list_handles(&path).await, json!([]), "{list}");
    }
}

#[sqlx::test]
async fn removed_follower_loses_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let post = author.share(&build_session(), "followers").await;

    author.delete(&format!("/followers/{}", follower.id)).await;

    follower.get(&post.path()).await.assert_status_not_found();
}

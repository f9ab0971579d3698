use crate::support::*;

async fn list_bodies(viewer: &TestUser, post: &TestRecord) -> Value {
    let page = viewer.get_json(&format!("{}/comments", post.path())).await;
    select_each(&page["comments"], "/body")
}

#[sqlx::test]
async fn comment_has_author_and_trimmed_body(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    let response = viewer
        .send_comment(&post, Uuid::new_v4(), " Strong set\n")
        .await;

    response
        .assert_json_contains(&json!({ "body": "Strong set", "author": { "handle": "viewer" } }));
}

#[sqlx::test]
async fn comments_are_listed_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    viewer.add_comment(&post, "First").await;
    author.add_comment(&post, "Second").await;

    assert_eq!(
        list_bodies(&viewer, &post).await,
        json!(["Second", "First"])
    );
}

#[sqlx::test]
async fn concurrent_requests_with_one_id_add_one_comment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let id = Uuid::new_v4();

    let (first, second) = tokio::join!(
        author.send_comment(&post, id, "Once"),
        author.send_comment(&post, id, "Once")
    );

    second
        .assert_status_ok()
        .assert_json(&first.json::<Value>());
    assert_eq!(
        author.get_json(&post.path()).await["post"]["commentCount"],
        1
    );
}

#[sqlx::test]
async fn id_of_another_users_comment_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    let id = Uuid::new_v4();
    author.send_comment(&post, id, "Original").await;

    let response = viewer.send_comment(&post, id, "Replacement").await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    assert_eq!(list_bodies(&viewer, &post).await, json!(["Original"]));
}

#[sqlx::test]
async fn invalid_body_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;

    for body in [" ", "a\0b", &"a".repeat(501)] {
        let response = author.send_comment(&post, Uuid::new_v4(), body).await;

        response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
        assert_eq!(response.json::<Value>()["fieldErrors"][0]["field"], "body");
    }
}

#[sqlx::test]
async fn comment_requires_handle(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let viewer = app.sign_in("viewer").await;

    let response = viewer.send_comment(&post, Uuid::new_v4(), "Hello").await;

    assert_error(&response, StatusCode::FORBIDDEN, "profile_incomplete");
}

#[sqlx::test]
async fn comment_author_and_post_author_may_delete(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    for user in [&viewer, &author] {
        let comment_path = viewer.add_comment(&post, "Hello").await;

        user.delete(&comment_path).await.assert_status_no_content();

        assert_eq!(list_bodies(&viewer, &post).await, json!([]));
    }
}

#[sqlx::test]
async fn other_user_may_not_delete(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    let comment_path = author.add_comment(&post, "Hello").await;

    viewer.delete(&comment_path).await.assert_status_not_found();

    assert_eq!(list_bodies(&viewer, &post).await, json!(["Hello"]));
}

#[sqlx::test]
async fn repeated_deletion_returns_204(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let comment_path = author.add_comment(&post, "Hello").await;
    author.delete(&comment_path).await;

    author
        .delete(&comment_path)
        .await
        .assert_status_no_content();
}

#[sqlx::test]
async fn block_hides_comments_in_both_directions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let blocked = app.create_user("blocked").await;
    let post = author.share(&build_session(), "public").await;
    viewer.add_comment(&post, "From viewer").await;
    blocked.add_comment(&post, "From blocked").await;

    viewer.block_user(&blocked).await;

    assert_eq!(list_bodies(&viewer, &post).await, json!(["From viewer"]));
    assert_eq!(list_bodies(&blocked, &post).await, json!(["From blocked"]));
}

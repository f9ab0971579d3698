//! Each list has 25 rows with equal sort keys, so only the id orders them.

use axum::http::Method;
use itertools::Itertools;

use crate::support::*;

async fn create_25_users(app: &TestApp) {
    let statement = "
        insert into users (oidc_issuer, oidc_subject, handle, display_name)
        select 'issuer', index, 'lifter' || index, 'Lifter' from generate_series(1, 25) index";
    app.execute_sql(statement, &[]).await;
}

/// Asserts that the array `field` at `path` has 25 distinct rows, on pages of 20 and 5.
async fn assert_two_pages(viewer: &TestUser, path: &str, field: &str) {
    let first_page = viewer.get_json(path).await;
    let second_page: Value = viewer
        .build_request(Method::GET, path)
        .add_query_param("cursor", &first_page["nextCursor"])
        .await
        .json();

    let pages = [&first_page, &second_page].map(|page| page[field].as_array().unwrap());
    assert_eq!(pages.map(Vec::len), [20, 5], "{path}");
    assert_eq!(pages.into_iter().flatten().unique().count(), 25, "{path}");
    assert_eq!(second_page["nextCursor"], Value::Null, "{path}");
}

#[sqlx::test]
async fn follower_lists_return_each_user_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    create_25_users(&app).await;
    let statement = "
        insert into follows (follower_id, followee_id)
        select id, $1 from users where id <> $1 union all select $1, id from users where id <> $1";
    app.execute_sql(statement, &[user.id]).await;

    assert_two_pages(&user, &format!("/users/{}/followers", user.id), "users").await;
    assert_two_pages(&user, &format!("/users/{}/following", user.id), "users").await;
}

#[sqlx::test]
async fn request_list_returns_each_user_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    create_25_users(&app).await;
    let statement = "insert into follow_requests select id, $1 from users where id <> $1";
    app.execute_sql(statement, &[user.id]).await;

    assert_two_pages(&user, "/follow-requests", "users").await;
}

#[sqlx::test]
async fn block_list_returns_each_user_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    create_25_users(&app).await;
    let statement = "insert into blocks select $1, id from users where id <> $1";
    app.execute_sql(statement, &[user.id]).await;

    assert_two_pages(&user, "/blocks", "users").await;
}

#[sqlx::test]
async fn user_search_returns_each_user_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    create_25_users(&app).await;
    app.execute_sql(
        "update users set handle = 'lifter' where handle = 'lifter1'",
        &[],
    )
    .await;

    assert_two_pages(&user, "/explore/users?q=lifter", "users").await;
}

#[sqlx::test]
async fn activity_list_returns_each_activity_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    create_25_users(&app).await;
    let statement = "
        insert into activities (kind, actor_id, recipient_id)
        select 'follow', id, $1 from users where id <> $1";
    app.execute_sql(statement, &[user.id]).await;

    assert_two_pages(&user, "/activity", "activities").await;
}

#[sqlx::test]
async fn like_list_returns_each_user_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    create_25_users(&app).await;
    let statement = "insert into likes select $1, id from users where id <> $2";
    app.execute_sql(statement, &[post.id, author.id]).await;

    assert_two_pages(&author, &format!("{}/likes", post.path()), "users").await;
}

#[sqlx::test]
async fn comment_list_returns_each_comment_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let statement = "
        insert into comments (id, post_id, author_id, body)
        select gen_random_uuid(), $1, $2, 'Hello' from generate_series(1, 25)";
    app.execute_sql(statement, &[post.id, author.id]).await;

    assert_two_pages(&author, &format!("{}/comments", post.path()), "comments").await;
}

#[sqlx::test]
async fn profile_returns_each_post_and_workout_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let workouts: Vec<_> = (0..25).map(|_| build_workout("public")).collect();
    let posts: Vec<_> = workouts
        .iter()
        .map(|workout| build_post(workout, "public"))
        .collect();
    author.store(workouts.iter().chain(&posts)).await;

    assert_two_pages(&author, &format!("/users/{}/posts", author.id), "posts").await;
    assert_two_pages(
        &author,
        &format!("/users/{}/workouts", author.id),
        "workouts",
    )
    .await;
}

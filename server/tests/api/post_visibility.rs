use crate::support::*;

/// Shares a session of a new workout publicly, and returns the workout and the post.
async fn share_session_of_workout(
    author: &TestUser,
    workout_visibility: &str,
) -> (TestRecord, TestRecord) {
    let workout = build_workout(workout_visibility);
    author.store([&workout]).await;
    let session = build_session().with("/workoutId", workout.id);
    (workout, author.share(&session, "public").await)
}

#[sqlx::test]
async fn workout_post_takes_visibility_of_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;

    let post = author.share(&build_workout("followers"), "public").await;

    assert_eq!(author.fetch_stored(&post).await["visibility"], "followers");
    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn workout_made_private_leaves_every_feed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let workout = build_workout("public");
    author.share(&workout, "public").await;

    author
        .store([&workout.with("/visibility", "private")])
        .await;

    assert_eq!(follower.list_feed_post_ids("following").await, json!([]));
    assert_eq!(follower.list_feed_post_ids("latest").await, json!([]));
    assert_eq!(author.list_feed_post_ids("following").await, json!([]));
}

#[sqlx::test]
async fn workout_made_public_brings_its_post_to_latest(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("followers");
    let post = author.share(&workout, "followers").await;

    author.store([&workout.with("/visibility", "public")]).await;

    assert_eq!(viewer.list_feed_post_ids("latest").await, json!([post.id]));
}

#[sqlx::test]
async fn deleting_source_hides_its_post(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;

    for source in [
        build_workout("public"),
        build_session(),
        build_body_entry().with("/shared", true),
    ] {
        let post = author.share(&source, "public").await;
        viewer.get(&post.path()).await.assert_status_ok();

        author.store([&source.with("/deleted", true)]).await;

        viewer.get(&post.path()).await.assert_status_not_found();
    }
}

#[sqlx::test]
async fn deleted_post_is_hidden(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    author.store([&post.with("/deleted", true)]).await;

    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn session_post_links_to_public_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;

    let (workout, post) = share_session_of_workout(&author, "public").await;

    assert_eq!(
        viewer.get_json(&post.path()).await["post"]["workoutId"],
        json!(workout.id)
    );
}

#[sqlx::test]
async fn session_post_does_not_link_to_private_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;

    let (_, post) = share_session_of_workout(&author, "private").await;

    viewer
        .get(&post.path())
        .await
        .assert_json_contains(&json!({ "post": { "workoutId": null } }));
}

#[sqlx::test]
async fn session_post_does_not_link_to_workout_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let other = app.create_user("other").await;
    let workout = build_workout("followers");
    other.store([&workout]).await;

    let post = author
        .share(&build_session().with("/workoutId", workout.id), "public")
        .await;

    author
        .get(&post.path())
        .await
        .assert_json_contains(&json!({ "post": { "workoutId": null } }));
}

#[sqlx::test]
async fn session_post_is_no_more_visible_than_its_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let follower = app.create_follower(&author).await;

    let (_, post) = share_session_of_workout(&author, "followers").await;

    follower.get(&post.path()).await.assert_status_ok();
    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn session_post_is_hidden_when_linked_workout_becomes_private(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let (workout, post) = share_session_of_workout(&author, "public").await;

    author
        .store([&workout.with("/visibility", "private")])
        .await;

    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn post_of_unshared_body_entry_is_hidden(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;

    let post = author.share(&build_body_entry(), "public").await;

    viewer.get(&post.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn sharing_body_entry_again_does_not_restore_earlier_post(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let entry = build_body_entry().with("/shared", true);
    author.share(&entry, "public").await;
    author.store([&entry.with("/shared", false)]).await;

    let second_post = author.share(&entry, "public").await;

    assert_eq!(
        viewer.list_feed_post_ids("latest").await,
        json!([second_post.id])
    );
}

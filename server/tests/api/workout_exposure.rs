//! Checks every route that can show a workout to another user.

use crate::support::*;

/// Shares "Heavy Push" publicly. Returns the workout and the paths that show it to `follower`.
async fn share_workout(author: &TestUser, follower: &TestUser) -> (TestRecord, Vec<String>) {
    let workout = build_workout("public");
    let post = author.share(&workout, "public").await;
    let paths = vec![
        "/feed?scope=following".to_owned(),
        "/feed?scope=latest".to_owned(),
        "/explore".to_owned(),
        "/explore?q=bench".to_owned(),
        "/explore/suggestions?q=hevy".to_owned(),
        format!("/users/{}/posts", author.id),
        format!("/users/{}/workouts", author.id),
        workout.path(),
        post.path(),
    ];
    assert_title_presence(follower, &paths, true).await;
    (workout, paths)
}

async fn assert_title_presence(viewer: &TestUser, paths: &[String], expected: bool) {
    for path in paths {
        let body = viewer.get(path).await.text().to_lowercase();
        assert_eq!(body.contains("heavy"), expected, "{path}");
    }
}

#[sqlx::test]
async fn workout_made_private_leaves_every_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let (workout, paths) = share_workout(&author, &follower).await;

    author
        .store([&workout.with("/visibility", "private")])
        .await;

    assert_title_presence(&follower, &paths, false).await;
}

#[sqlx::test]
async fn deleted_workout_leaves_every_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let (workout, paths) = share_workout(&author, &follower).await;

    author.store([&workout.with("/deleted", true)]).await;

    assert_title_presence(&follower, &paths, false).await;
}

#[sqlx::test]
async fn workout_of_blocked_author_leaves_every_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let (_, paths) = share_workout(&author, &follower).await;

    follower.block_user(&author).await;

    assert_title_presence(&follower, &paths, false).await;
}

#[sqlx::test]
async fn saved_copy_remains_after_source_is_hidden(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let copy = viewer.save(&workout).await;

    for edit in [
        workout.with("/visibility", "private"),
        workout.with("/deleted", true),
    ] {
        author.store([&edit]).await;

        viewer
            .get(&copy.path())
            .await
            .assert_text_contains("Heavy Push");
    }
}

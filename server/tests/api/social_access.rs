//! The access matrix of docs/access.md, for the routes of profiles, likes and comments.

use crate::support::*;

const OK: StatusCode = StatusCode::OK;
const NOT_FOUND: StatusCode = StatusCode::NOT_FOUND;

/// Returns a user without a relation to `owner`, a follower, the trainer and a blocked user.
async fn create_viewers(app: &TestApp, owner: &TestUser) -> [TestUser; 4] {
    let blocked = app.create_user("blocked").await;
    blocked.follow(owner).await;
    owner.block_user(&blocked).await;
    [
        app.create_user("unrelated").await,
        app.create_follower(owner).await,
        app.create_trainer(owner).await,
        blocked,
    ]
}

async fn assert_reaction_status(viewer: &TestUser, post: &TestRecord, expected: StatusCode) {
    for list in ["likes", "comments"] {
        viewer
            .get(&format!("{}/{list}", post.path()))
            .await
            .assert_status(expected);
    }
    viewer
        .send_comment(post, Uuid::new_v4(), "Hello")
        .await
        .assert_status(expected);
    let like_status = viewer.like_post(post).await.status_code();
    assert_eq!(like_status.is_success(), expected.is_success());
}

async fn assert_profile_list_status(viewer: &TestUser, owner: &TestUser, expected: StatusCode) {
    for list in ["followers", "following", "posts", "workouts"] {
        viewer
            .get(&format!("/users/{}/{list}", owner.id))
            .await
            .assert_status(expected);
    }
}

#[sqlx::test]
async fn profile_lists_are_visible_unless_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let viewers = create_viewers(&app, &owner).await;

    for (viewer, expected) in viewers.iter().zip([OK, OK, OK, NOT_FOUND]) {
        assert_profile_list_status(viewer, &owner, expected).await;
    }
}

#[sqlx::test]
async fn search_finds_user_unless_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let [unrelated, follower, trainer, blocked] = create_viewers(&app, &owner).await;

    for path in ["/explore/users?q=own", "/explore/users?q=owner"] {
        for viewer in [&unrelated, &follower, &trainer] {
            assert_eq!(viewer.list_handles(path).await, json!(["owner"]));
        }
        assert_eq!(blocked.list_handles(path).await, json!([]));
    }
}

#[sqlx::test]
async fn profile_lists_content_by_visibility(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let [unrelated, follower, trainer, _] = create_viewers(&app, &owner).await;
    for (visibility, day) in [("public", 3), ("followers", 2), ("private", 1)] {
        let created_at = format!("2025-03-0{day}T10:00:00.000Z");
        let workout = build_workout(visibility)
            .with("/title", visibility)
            .with("/createdAt", &created_at);
        let post = build_post(&workout, "public").with("/createdAt", &created_at);
        owner.store([&workout, &post]).await;
    }

    for (viewer, expected) in [
        (&unrelated, json!(["public"])),
        (&follower, json!(["public", "followers"])),
        (&trainer, json!(["public", "followers"])),
        (&owner, json!(["public", "followers"])),
    ] {
        let posts = viewer.get_json(&format!("/users/{}/posts", owner.id)).await;
        let workouts = viewer
            .get_json(&format!("/users/{}/workouts", owner.id))
            .await;
        assert_eq!(select_each(&posts["posts"], "/content/title"), expected);
        assert_eq!(select_each(&workouts["workouts"], "/title"), expected);
    }
}

#[sqlx::test]
async fn reactions_to_public_post_are_permitted_unless_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let viewers = create_viewers(&app, &owner).await;

    let post = owner.share(&build_session(), "public").await;

    for (viewer, expected) in viewers.iter().zip([OK, OK, OK, NOT_FOUND]) {
        assert_reaction_status(viewer, &post, expected).await;
    }
}

#[sqlx::test]
async fn reactions_to_followers_post_are_permitted_to_follower_and_trainer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let viewers = create_viewers(&app, &owner).await;

    let post = owner.share(&build_session(), "followers").await;

    for (viewer, expected) in viewers.iter().zip([NOT_FOUND, OK, OK, NOT_FOUND]) {
        assert_reaction_status(viewer, &post, expected).await;
    }
}

#[sqlx::test]
async fn reactions_to_private_workout_are_permitted_to_nobody(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let viewers = create_viewers(&app, &owner).await;
    let workout = build_workout("public");
    let post = owner.share(&workout, "public").await;

    owner.store([&workout.with("/visibility", "private")]).await;

    for viewer in &viewers {
        assert_reaction_status(viewer, &post, NOT_FOUND).await;
    }
}

#[sqlx::test]
async fn deleted_owner_is_visible_to_nobody(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let viewers = create_viewers(&app, &owner).await;
    let post = owner.share(&build_session(), "public").await;

    app.mark_user_deleted(&owner).await;

    for viewer in &viewers {
        assert_profile_list_status(viewer, &owner, NOT_FOUND).await;
        assert_reaction_status(viewer, &post, NOT_FOUND).await;
        assert_eq!(
            viewer.list_handles("/explore/users?q=owner").await,
            json!([])
        );
    }
}

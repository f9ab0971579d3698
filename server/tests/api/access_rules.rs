//! The access matrix, tested on the SQL functions that every query selects from.

use sqlx::AssertSqlSafe;

use crate::support::*;

const ALL_UNBLOCKED: [&str; 4] = ["owner", "stranger", "follower", "trainer"];

/// An owner, and one viewer for each relation to that owner.
struct Roles {
    app: TestApp,
    owner: TestUser,
    trainer_id: Uuid,
    viewer_ids: [(&'static str, Uuid); 6],
}

impl Roles {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let owner = app.create_user("owner").await;
        let trainer_id = app.create_trainer(&owner).await.id;
        let blocked = app.create_user("blocked").await;
        let blocker = app.create_user("blocker").await;
        blocked.follow(&owner).await;
        app.create_block(&owner, &blocked).await;
        app.create_block(&blocker, &owner).await;
        let viewer_ids = [
            ("owner", owner.id),
            ("stranger", app.create_user("stranger").await.id),
            ("follower", app.create_follower(&owner).await.id),
            ("trainer", trainer_id),
            ("blocked", blocked.id),
            ("blocker", blocker.id),
        ];
        Self {
            app,
            owner,
            trainer_id,
            viewer_ids,
        }
    }

    /// Returns the roles for which `function` returns the row `id`.
    async fn list_readers(&self, function: &str, id: Uuid) -> Vec<&'static str> {
        let statement = format!("select exists (select from {function}($1) where id = $2)");
        let mut readers = Vec::new();
        for (role, viewer_id) in self.viewer_ids {
            let query = sqlx::query_scalar(AssertSqlSafe(statement.as_str()))
                .bind(viewer_id)
                .bind(id);
            if query.fetch_one(&self.app.pool).await.unwrap() {
                readers.push(role);
            }
        }
        readers
    }

    async fn store_record(&self, record: TestRecord) -> Uuid {
        self.owner.store([&record]).await;
        record.id
    }

    async fn create_assigned_workout(&self) -> Uuid {
        let workout_id = self.store_record(build_workout("private")).await;
        let statement = "update workouts set assigned_by_id = $1";
        self.app.execute_sql(statement, &[self.trainer_id]).await;
        workout_id
    }
}

#[sqlx::test]
async fn profile_is_visible_unless_blocked(pool: PgPool) {
    let roles = Roles::new(pool).await;

    assert_eq!(
        roles.list_readers("visible_users", roles.owner.id).await,
        ALL_UNBLOCKED
    );
}

#[sqlx::test]
async fn public_workout_is_visible_unless_blocked(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_workout("public")).await;

    assert_eq!(
        roles.list_readers("visible_workouts", id).await,
        ALL_UNBLOCKED
    );
}

#[sqlx::test]
async fn followers_workout_is_visible_to_follower_and_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_workout("followers")).await;

    assert_eq!(
        roles.list_readers("visible_workouts", id).await,
        ["owner", "follower", "trainer"]
    );
}

#[sqlx::test]
async fn private_workout_is_visible_to_owner(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_workout("private")).await;

    assert_eq!(roles.list_readers("visible_workouts", id).await, ["owner"]);
}

#[sqlx::test]
async fn removed_workout_is_visible_to_owner(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_workout("public")).await;

    roles
        .app
        .execute_sql("update workouts set removed_at = now()", &[])
        .await;

    assert_eq!(roles.list_readers("visible_workouts", id).await, ["owner"]);
}

#[sqlx::test]
async fn assigned_workout_is_visible_to_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.create_assigned_workout().await;

    assert_eq!(
        roles.list_readers("visible_workouts", id).await,
        ["owner", "trainer"]
    );
}

#[sqlx::test]
async fn ended_link_grants_nothing(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let workout_id = roles.create_assigned_workout().await;
    let session_id = roles.store_record(build_session()).await;

    roles.app.end_trainer_link(&roles.owner).await;

    assert_eq!(
        roles.list_readers("visible_workouts", workout_id).await,
        ["owner"]
    );
    assert_eq!(
        roles.list_readers("visible_sessions", session_id).await,
        ["owner"]
    );
}

#[sqlx::test]
async fn public_post_is_visible_unless_blocked(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let post = roles.owner.share(&build_session(), "public").await;

    assert_eq!(
        roles.list_readers("visible_posts", post.id).await,
        ALL_UNBLOCKED
    );
}

#[sqlx::test]
async fn followers_post_is_visible_to_follower_and_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let post = roles.owner.share(&build_session(), "followers").await;

    assert_eq!(
        roles.list_readers("visible_posts", post.id).await,
        ["owner", "follower", "trainer"]
    );
}

#[sqlx::test]
async fn content_of_deleted_owner_is_visible_to_nobody(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let workout = build_workout("public");
    let post = roles.owner.share(&workout, "public").await;

    roles.app.mark_user_deleted(&roles.owner).await;

    assert!(
        roles
            .list_readers("visible_workouts", workout.id)
            .await
            .is_empty()
    );
    assert!(
        roles
            .list_readers("visible_posts", post.id)
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn comment_is_visible_with_its_post(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let post = roles.owner.share(&build_session(), "followers").await;
    let id = Uuid::new_v4();
    let statement = "insert into comments (id, post_id, author_id, body) values ($1, $2, $3, 'Hi')";

    roles
        .app
        .execute_sql(statement, &[id, post.id, roles.trainer_id])
        .await;

    assert_eq!(
        roles.list_readers("visible_comments", id).await,
        ["owner", "follower", "trainer"]
    );
}

#[sqlx::test]
async fn session_is_visible_to_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_session()).await;

    assert_eq!(
        roles.list_readers("visible_sessions", id).await,
        ["owner", "trainer"]
    );
}

#[sqlx::test]
async fn feedback_is_visible_to_client_and_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let session_id = roles.store_record(build_session()).await;
    let id = Uuid::new_v4();
    let statement =
        "insert into session_feedback (id, session_id, trainer_id, body) values ($1, $2, $3, 'Hi')";

    roles
        .app
        .execute_sql(statement, &[id, session_id, roles.trainer_id])
        .await;

    assert_eq!(
        roles.list_readers("visible_session_feedback", id).await,
        ["owner", "trainer"]
    );
}

#[sqlx::test]
async fn body_weight_is_visible_to_trainer(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_body_entry()).await;

    assert_eq!(
        roles.list_readers("visible_body_weights", id).await,
        ["owner", "trainer"]
    );
}

#[sqlx::test]
async fn unshared_body_photo_is_visible_to_owner(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let media_id = Uuid::new_v4();
    roles
        .store_record(build_body_entry().with("/photoMediaId", media_id))
        .await;

    assert_eq!(
        roles.list_readers("visible_media", media_id).await,
        ["owner"]
    );
}

#[sqlx::test]
async fn body_photo_is_visible_through_its_post(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let media_id = Uuid::new_v4();
    let entry = build_body_entry()
        .with("/photoMediaId", media_id)
        .with("/shared", true);
    roles.owner.share(&entry, "public").await;

    assert_eq!(
        roles.list_readers("visible_media", media_id).await,
        ALL_UNBLOCKED
    );
}

#[sqlx::test]
async fn custom_exercise_is_visible_to_trainer_through_session(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let id = roles.store_record(build_exercise("Saxon Press")).await;
    roles
        .store_record(build_session().with("/exercises/0/exerciseId", id))
        .await;

    assert_eq!(
        roles.list_readers("visible_exercises", id).await,
        ["owner", "trainer"]
    );
}

#[sqlx::test]
async fn exercise_media_is_visible_through_workout(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let media_id = Uuid::new_v4();
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [media_id]);
    roles
        .owner
        .store([&exercise, &build_workout_of(&exercise, "followers")])
        .await;

    assert_eq!(
        roles.list_readers("visible_media", media_id).await,
        ["owner", "follower", "trainer"]
    );
}

#[sqlx::test]
async fn public_copy_does_not_expose_media_of_private_source(pool: PgPool) {
    let roles = Roles::new(pool).await;
    let media_id = Uuid::new_v4();
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [media_id]);
    let workout = build_workout_of(&exercise, "public");
    roles.owner.store([&exercise, &workout]).await;
    let copier = roles.app.create_user("copier").await;
    let copy = copier.save(&workout).await;
    copier
        .create_device()
        .push(&copy.with("/visibility", "public"), Some(2))
        .await;

    roles
        .owner
        .store([&workout.with("/visibility", "private")])
        .await;

    assert_eq!(
        roles.list_readers("visible_media", media_id).await,
        ["owner"]
    );
}

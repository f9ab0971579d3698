use chrono::{DateTime, Utc};

use crate::support::*;

fn edit_earlier(record: &TestRecord) -> TestRecord {
    record.with("/updatedAt", "2025-03-04T00:00:00.000Z")
}

fn edit_later(record: &TestRecord) -> TestRecord {
    record.with("/updatedAt", "2025-03-05T00:00:00.000Z")
}

/// Stores `original`, then pushes each edit of it from its own device. Returns the last result.
async fn push_concurrent_edits(
    user: &TestUser,
    original: &TestRecord,
    [first_edit, second_edit]: [TestRecord; 2],
) -> Value {
    let base_version = user.push(original).await["current"]["version"].as_i64();
    user.create_device().push(&first_edit, base_version).await;
    user.create_device().push(&second_edit, base_version).await
}

async fn list_losing_titles(user: &TestUser) -> Value {
    select_each(&user.pull(0).await["conflicts"], "/record/data/title")
}

/// Returns the URL path of a new conflict, whose version is 2.
async fn create_conflict(user: &TestUser) -> String {
    let workout = build_workout("private");
    user.store([&workout]).await;
    user.create_device()
        .push(&workout.with("/title", "Tablet"), None)
        .await;
    let changes = user.pull(0).await;
    format!(
        "/sync/conflicts/{}",
        changes["conflicts"][0]["id"].as_str().unwrap()
    )
}

#[sqlx::test]
async fn edit_of_current_version_is_applied_despite_earlier_clock(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&edit_later(&workout)]).await;
    let edit = edit_earlier(&workout).with("/title", "Slow clock");

    let result = user.create_device().push(&edit, Some(1)).await;

    assert_eq!(result["status"], "applied");
    assert_eq!(user.fetch_stored(&workout).await["title"], "Slow clock");
}

#[sqlx::test]
async fn later_incoming_edit_wins_and_stored_edit_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let edits = [
        edit_earlier(&workout).with("/title", "Earlier"),
        edit_later(&workout).with("/title", "Later"),
    ];

    let result = push_concurrent_edits(&user, &workout, edits).await;

    assert_eq!(result["status"], "conflict");
    assert_eq!(user.fetch_stored(&workout).await["title"], "Later");
    assert_eq!(list_losing_titles(&user).await, json!(["Earlier"]));
}

#[sqlx::test]
async fn earlier_incoming_edit_loses_and_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let edits = [
        edit_later(&workout).with("/title", "Later"),
        edit_earlier(&workout).with("/title", "Earlier"),
    ];

    let result = push_concurrent_edits(&user, &workout, edits).await;

    assert_eq!(result["status"], "conflict");
    assert_eq!(result["current"]["record"]["data"]["title"], "Later");
    assert_eq!(list_losing_titles(&user).await, json!(["Earlier"]));
}

#[sqlx::test]
async fn identical_edits_do_not_conflict(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let edit = workout.with("/title", "Same");

    let result =
        push_concurrent_edits(&user, &workout, [edit_earlier(&edit), edit_later(&edit)]).await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn future_updated_at_is_clamped_to_server_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private").with("/updatedAt", "2999-01-01T00:00:00.000Z");

    user.store([&workout]).await;

    let stored = user.fetch_stored(&workout).await;
    let updated_at: DateTime<Utc> = stored["updatedAt"].as_str().unwrap().parse().unwrap();
    assert!(updated_at <= Utc::now());
}

#[sqlx::test]
async fn incoming_winner_keeps_stricter_stored_visibility(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("public");
    let edits = [
        edit_earlier(&workout).with("/visibility", "private"),
        edit_later(&workout).with("/title", "Later"),
    ];

    push_concurrent_edits(&user, &workout, edits).await;

    let stored = user.fetch_stored(&workout).await;
    assert_eq!(
        [&stored["title"], &stored["visibility"]],
        ["Later", "private"]
    );
}

#[sqlx::test]
async fn stored_winner_takes_stricter_incoming_visibility(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("public");
    let edits = [
        edit_later(&workout).with("/title", "Later"),
        edit_earlier(&workout).with("/visibility", "followers"),
    ];

    push_concurrent_edits(&user, &workout, edits).await;

    let stored = user.fetch_stored(&workout).await;
    assert_eq!(
        [&stored["title"], &stored["visibility"]],
        ["Later", "followers"]
    );
}

#[sqlx::test]
async fn second_edit_from_stale_version_does_not_widen_visibility(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("public");
    user.store([&workout]).await;
    user.store([&workout.with("/visibility", "private")]).await;
    let tablet = user.create_device();
    tablet
        .push(&edit_earlier(&workout).with("/title", "First"), Some(1))
        .await;

    tablet
        .push(&edit_later(&workout).with("/title", "Second"), Some(1))
        .await;

    assert_eq!(user.fetch_stored(&workout).await["visibility"], "private");
}

#[sqlx::test]
async fn stale_edit_conflicts_with_other_writers_edit_inside_own_write(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let phone_edit = edit_earlier(&workout).with("/title", "Phone");
    user.store([&workout]).await;
    user.store([&phone_edit]).await;
    let tablet = user.create_device();
    tablet
        .push(&phone_edit.with("/description", "Deload"), Some(2))
        .await;

    tablet
        .push(&edit_later(&workout).with("/title", "Tablet"), Some(1))
        .await;

    assert_eq!(list_losing_titles(&user).await, json!(["Phone"]));
}

#[sqlx::test]
async fn edit_after_won_conflict_does_not_conflict_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&workout]).await;
    user.store([&edit_earlier(&workout).with("/title", "Phone")])
        .await;
    let tablet = user.create_device();
    let first_edit = edit_later(&workout).with("/title", "First");
    tablet.push(&first_edit, Some(1)).await;

    let result = tablet
        .push(&first_edit.with("/title", "Second"), Some(1))
        .await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn unshared_body_entry_stays_unshared(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let entry = build_body_entry().with("/shared", true);
    let edits = [
        edit_earlier(&entry).with("/shared", false),
        edit_later(&entry).with("/note", "Later"),
    ];

    push_concurrent_edits(&user, &entry, edits).await;

    assert_eq!(user.fetch_stored(&entry).await["shared"], false);
}

#[sqlx::test]
async fn stored_deletion_wins_against_later_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let edits = [
        edit_earlier(&workout).with("/deleted", true),
        edit_later(&workout).with("/title", "Later"),
    ];

    push_concurrent_edits(&user, &workout, edits).await;

    assert_eq!(user.fetch_stored(&workout).await["deleted"], true);
    assert_eq!(list_losing_titles(&user).await, json!(["Later"]));
}

#[sqlx::test]
async fn incoming_deletion_wins_against_later_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let edits = [
        edit_later(&workout).with("/title", "Later"),
        edit_earlier(&workout).with("/deleted", true),
    ];

    push_concurrent_edits(&user, &workout, edits).await;

    assert_eq!(user.fetch_stored(&workout).await["deleted"], true);
    assert_eq!(list_losing_titles(&user).await, json!(["Later"]));
}

#[sqlx::test]
async fn refresh_of_server_field_is_no_conflict(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("public");
    let post = user.share(&workout, "public").await;
    user.store([&workout.with("/visibility", "followers")])
        .await;

    let result = user
        .create_device()
        .push(&post.with("/caption", "Edited"), Some(2))
        .await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn resolved_conflict_is_pulled_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let conflict_path = create_conflict(&user).await;

    user.delete(&conflict_path).await;

    let conflicts = &user.pull(2).await["conflicts"];
    assert_eq!(select_each(conflicts, "/resolved"), json!([true]));
}

#[sqlx::test]
async fn resolve_conflict_returns_404_for_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let conflict_path = create_conflict(&owner).await;
    other.store([&build_session()]).await;

    other.delete(&conflict_path).await.assert_status_not_found();
}

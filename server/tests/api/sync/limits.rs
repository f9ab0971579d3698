use crate::support::*;

/// The path of a field, its last valid value, and the adjacent invalid value.
type Boundary = (&'static str, Value, Value);

fn build_text_boundary(field: &'static str, max_length: usize) -> Boundary {
    (
        field,
        json!("💪".repeat(max_length)),
        json!("a".repeat(max_length + 1)),
    )
}

fn build_list_boundary(field: &'static str, element: &Value, max_count: usize) -> Boundary {
    (
        field,
        json!(vec![element; max_count]),
        json!(vec![element; max_count + 1]),
    )
}

async fn assert_boundaries(
    user: &TestUser,
    record: &TestRecord,
    path_prefix: &str,
    boundaries: &[Boundary],
) {
    for (field, valid_value, invalid_value) in boundaries {
        let path = format!("{path_prefix}{field}");
        let pointer = format!("/{}", path.replace(['[', '.'], "/").replace(']', ""));
        let edits = [
            record.with(&pointer, valid_value),
            record.with(&pointer, invalid_value),
        ];

        let results = user.push_batch(&edits).await;

        assert_eq!(
            select_each(&results, "/status"),
            json!(["applied", "invalid"]),
            "{path}"
        );
        assert_eq!(results[1]["error"]["fieldErrors"][0]["field"], path);
    }
}

#[sqlx::test]
async fn field_error_names_field_limit_and_value(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private").with("/items/0/targetReps", 303);

    let result = user.push(&workout).await;

    let expected = json!([{
        "field": "items[0].targetReps",
        "code": "out_of_range",
        "message": "items[0].targetReps must be in 1..=100, got 303",
        "min": 1.0,
        "max": 100.0,
    }]);
    assert_eq!(result["error"]["fieldErrors"], expected);
}

#[sqlx::test]
async fn workout_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let item = build_item(BENCH_PRESS_ID, 0);
    let boundaries = [
        ("title", json!("a"), json!(" ")),
        ("title", json!("ab"), json!("a\0b")),
        build_text_boundary("title", 60),
        build_text_boundary("description", 2000),
        ("scheduledWeekdays", json!([1]), json!([0])),
        ("scheduledWeekdays", json!([7]), json!([8])),
        ("items", json!([item]), json!([])),
        build_list_boundary("items", &item, 40),
    ];

    assert_boundaries(&user, &build_workout("private"), "", &boundaries).await;
}

#[sqlx::test]
async fn workout_item_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let boundaries = [
        ("targetSets", json!(1), json!(0)),
        ("targetSets", json!(20), json!(21)),
        ("targetReps", json!(1), json!(0)),
        ("targetReps", json!(100), json!(101)),
        ("targetDurationSec", json!(86_400), json!(86_401)),
        ("targetWeightKg", json!(1000), json!(1000.01)),
        ("restSec", json!(0), json!(-1)),
        ("restSec", json!(3600), json!(3601)),
        build_text_boundary("note", 2000),
    ];

    assert_boundaries(&user, &build_workout("private"), "items[0].", &boundaries).await;
}

#[sqlx::test]
async fn session_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let set = build_set(100.0, 5);
    let session = build_session();
    let exercise = &session.data["exercises"][0];
    let boundaries = [
        build_text_boundary("title", 60),
        build_text_boundary("note", 2000),
        (
            "endedAt",
            json!("2025-03-03T09:00:00Z"),
            json!("2025-03-03T08:59:59Z"),
        ),
        ("utcOffsetMinutes", json!(1080), json!(1081)),
        ("exercises", json!([exercise]), json!([])),
        build_list_boundary("exercises", exercise, 100),
        build_text_boundary("exercises[0].note", 2000),
        ("exercises[0].sets", json!([set]), json!([])),
        build_list_boundary("exercises[0].sets", &set, 20),
    ];

    assert_boundaries(&user, &session, "", &boundaries).await;
}

#[sqlx::test]
async fn set_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let boundaries = [
        ("weightKg", json!(0), json!(-0.01)),
        ("weightKg", json!(1000), json!(1000.01)),
        ("reps", json!(1), json!(0)),
        ("reps", json!(1), json!(null)),
        ("reps", json!(100), json!(101)),
        ("durationSec", json!(1), json!(0)),
        ("durationSec", json!(86_400), json!(86_401)),
        ("distanceMeters", json!(0.5), json!(0)),
        ("distanceMeters", json!(1_000_000), json!(1_000_001)),
        ("rpe", json!(1), json!(0.5)),
        ("rpe", json!(10), json!(10.5)),
        ("rpe", json!(8.5), json!(8.25)),
    ];

    assert_boundaries(
        &user,
        &build_session(),
        "exercises[0].sets[0].",
        &boundaries,
    )
    .await;
}

#[sqlx::test]
async fn exercise_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let boundaries = [
        ("name", json!("a"), json!("")),
        build_text_boundary("name", 80),
        build_list_boundary("mediaIds", &json!(Uuid::new_v4()), 4),
    ];

    assert_boundaries(&user, &build_exercise("Viking Press"), "", &boundaries).await;
}

#[sqlx::test]
async fn body_entry_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let boundaries = [
        ("weightKg", json!(0.1), json!(0)),
        ("weightKg", json!(1000), json!(1000.01)),
        ("date", json!("1900-01-01"), json!("1899-12-31")),
        ("date", json!("2024-02-29"), json!("2025-02-29")),
        build_text_boundary("note", 2000),
    ];

    assert_boundaries(&user, &build_body_entry(), "", &boundaries).await;
}

#[sqlx::test]
async fn post_limits_are_enforced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let post = user.share(&build_session(), "public").await;
    let boundaries = [
        build_text_boundary("caption", 500),
        build_text_boundary("title", 60),
        ("title", json!("a"), json!(null)),
        ("visibility", json!("followers"), json!("private")),
    ];

    assert_boundaries(&user, &post, "", &boundaries).await;
}

#[sqlx::test]
async fn batch_above_100_mutations_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let mutations = vec![build_mutation(&build_body_entry(), None); 101];
    let body = json!({ "deviceId": Uuid::new_v4(), "mutations": mutations });

    let response = user.post("/sync", body).await;

    response
        .assert_status(StatusCode::UNPROCESSABLE_ENTITY)
        .assert_json_contains(&json!({ "fieldErrors": [{ "field": "mutations", "max": 100.0 }] }));
}

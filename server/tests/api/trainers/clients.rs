use super::fixture::*;
use crate::support::*;

/// Stores a session of bench press and back squat, titled with its day, for each of the first
/// `day_count` days of March.
async fn store_daily_sessions(client: &TestUser, day_count: u32) {
    let exercises = [BENCH_PRESS_ID, BACK_SQUAT_ID]
        .map(|id| build_session_exercise(id, &[build_set(100.0, 5)]));
    let sessions: Vec<_> = (1..=day_count)
        .map(|day| {
            build_session()
                .with("/title", day.to_string())
                .with("/startedAt", format!("2025-03-{day:02}T09:00:00.000Z"))
                .with("/endedAt", format!("2025-03-{day:02}T10:00:00.000Z"))
                .with("/exercises", &exercises)
        })
        .collect();
    client.store(&sessions).await;
}

#[sqlx::test]
async fn second_page_continues_after_20_sessions(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    store_daily_sessions(&users.client, 22).await;
    let first_page = users.fetch_client_data("/sessions").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let second_page = users
        .fetch_client_data(&format!("/sessions?cursor={cursor}"))
        .await;

    assert_eq!(
        select_each(&second_page["sessions"], "/title"),
        json!(["2", "1"])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn session_includes_note_and_custom_exercise(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let exercise = build_exercise("Viking Press");
    let session = build_session()
        .with("/note", "Sore elbow")
        .with("/exercises/0/exerciseId", exercise.id);
    users.client.store([&exercise, &session]).await;

    let detail = users.fetch_client_data(&session.path()).await;

    assert_eq!(detail["session"]["note"], "Sore elbow");
    assert_eq!(
        select_each(&detail["exercises"], "/name"),
        json!(["Viking Press"])
    );
}

#[sqlx::test]
async fn progress_overview_has_last_12_sessions_of_each_exercise(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    store_daily_sessions(&users.client, 20).await;
    users
        .client
        .store([&build_session().with("/exercises/0/exerciseId", ASSISTED_DIP_ID)])
        .await;

    let progress = users.fetch_client_data("/progress").await;

    let titles = select_each(&progress["sessions"], "/title");
    assert_eq!(titles.as_array().unwrap()[10..], ["10", "9", "Monday"]);
}

#[sqlx::test]
async fn exercise_progress_has_whole_history_of_that_exercise_only(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    store_daily_sessions(&users.client, 25).await;

    let progress = users
        .fetch_client_data(&format!("/progress?exerciseId={BACK_SQUAT_ID}"))
        .await;

    assert_eq!(progress["sessions"].as_array().unwrap().len(), 25);
    assert_eq!(
        select_each(&progress["exercises"], "/id"),
        json!([BACK_SQUAT_ID])
    );
}

#[sqlx::test]
async fn exercise_progress_omits_session_after_its_exercise_is_replaced(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let session = build_session().with("/exercises/0/exerciseId", BACK_SQUAT_ID);
    users.client.store([&session]).await;
    let edited = session.with("/exercises/0/exerciseId", BENCH_PRESS_ID);
    users.client.store([&edited]).await;

    let progress = users
        .fetch_client_data(&format!("/progress?exerciseId={BACK_SQUAT_ID}"))
        .await;

    assert_eq!(progress["sessions"], json!([]));
}

#[sqlx::test]
async fn exercise_progress_lists_session_once_if_it_repeats_the_exercise(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let exercises = [100.0, 80.0]
        .map(|weight_kg| build_session_exercise(BACK_SQUAT_ID, &[build_set(weight_kg, 5)]));
    let session = build_session().with("/exercises", exercises);
    users.client.store([&session]).await;

    let progress = users
        .fetch_client_data(&format!("/progress?exerciseId={BACK_SQUAT_ID}"))
        .await;

    assert_eq!(
        select_each(&progress["sessions"], "/id"),
        json!([session.id])
    );
}

#[sqlx::test]
async fn body_weights_omit_photo_and_note(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let entry = build_body_entry().with("/photoMediaId", Uuid::new_v4());
    users.client.store([&entry]).await;

    let expected =
        json!([{ "id": entry.id, "date": "2025-03-03", "weightKg": 81.6466, "enteredUnit": "lb" }]);
    assert_eq!(
        users.fetch_client_data("/body-weights").await["entries"],
        expected
    );
}

#[sqlx::test]
async fn trainer_cannot_read_private_workout(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let workout = build_workout("private");
    users.client.store([&workout]).await;

    users
        .trainer
        .get(&workout.path())
        .await
        .assert_status_not_found();
    assert_eq!(users.fetch_client_data("").await["assignments"], json!([]));
}

use chrono::{TimeDelta, Utc};

use super::fixture::*;
use crate::support::*;

/// The title of the session is `age_in_days`.
fn build_session_with_age(age_in_days: i64) -> TestRecord {
    let started_at = Utc::now() - TimeDelta::days(age_in_days);
    build_session_with_personal_best(116.7)
        .with("/title", age_in_days.to_string())
        .with("/startedAt", started_at)
        .with("/endedAt", started_at)
}

async fn fetch_first_client(users: &LinkedUsers) -> Value {
    users.trainer.get_json("/trainer/hub").await["clients"][0].take()
}

async fn list_recent_titles(pool: PgPool, ages_in_days: &[i64]) -> Value {
    let users = LinkedUsers::new(pool).await;
    let sessions: Vec<_> = ages_in_days
        .iter()
        .copied()
        .map(build_session_with_age)
        .collect();
    users.client.store(&sessions).await;
    select_each(
        &fetch_first_client(&users).await["recentSessions"],
        "/title",
    )
}

#[sqlx::test]
async fn hub_lists_sessions_of_last_9_days(pool: PgPool) {
    assert_eq!(
        list_recent_titles(pool, &[8, 10, 1]).await,
        json!(["1", "8"])
    );
}

#[sqlx::test]
async fn hub_lists_last_session_of_inactive_client(pool: PgPool) {
    assert_eq!(list_recent_titles(pool, &[40, 30]).await, json!(["30"]));
}

#[sqlx::test]
async fn future_session_does_not_replace_last_session(pool: PgPool) {
    assert_eq!(list_recent_titles(pool, &[-30, 30]).await, json!(["30"]));
}

#[sqlx::test]
async fn recent_session_has_utc_offset_and_personal_best_names(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let session = build_session_with_personal_best(116.7);
    users.client.store([&session]).await;

    let expected = json!([{
        "id": session.id,
        "title": "Monday",
        "startedAt": "2025-03-03T09:00:00.000Z",
        "utcOffsetMinutes": 330,
        "personalBestExerciseNames": ["Bench Press"],
    }]);
    assert_eq!(fetch_first_client(&users).await["recentSessions"], expected);
}

#[sqlx::test]
async fn schedules_exclude_own_workouts_of_client(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    users
        .client
        .store([&build_workout("private").with("/scheduledWeekdays", [7])])
        .await;
    users
        .assign_workout(&build_workout("private").with("/scheduledWeekdays", [1, 4]))
        .await;

    let schedules = &fetch_first_client(&users).await["schedules"];

    assert_eq!(
        select_each(schedules, "/scheduledWeekdays"),
        json!([[1, 4]])
    );
}

#[sqlx::test]
async fn schedule_timestamp_follows_weekday_changes_only(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let (copy, version) = users.assign_workout(&build_workout("private")).await;
    let scheduled = copy
        .with("/scheduledWeekdays", [1])
        .with("/updatedAt", "2025-03-03T10:00:00.000Z");
    let renamed = scheduled
        .with("/title", "Lower B")
        .with("/updatedAt", "2025-03-06T10:00:00.000Z");

    request_edit(&users.trainer, &scheduled, version).await;
    request_edit(&users.trainer, &renamed, version + 1)
        .await
        .assert_status_ok();

    let expected = json!([{ "scheduledWeekdays": [1], "updatedAt": "2025-03-03T10:00:00.000Z" }]);
    assert_eq!(fetch_first_client(&users).await["schedules"], expected);
}

#[sqlx::test]
async fn hub_omits_former_client(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    users.add_client("other").await;
    users.end_link(&users.client).await;

    let hub = users.trainer.get_json("/trainer/hub").await;

    assert_eq!(
        select_each(&hub["clients"], "/user/handle"),
        json!(["other"])
    );
}

#[sqlx::test]
async fn hub_of_20_clients_takes_3_statements(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    for index in 1..20 {
        let client = users.add_client(&format!("client_{index}")).await;
        client.store([&build_session_with_age(1)]).await;
    }

    let statement_count = count_statements(users.trainer.get_json("/trainer/hub")).await;

    assert_eq!(statement_count, 3);
}

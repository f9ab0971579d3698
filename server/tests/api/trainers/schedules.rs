//! The client's record and the hub must give the same time for the last change of a schedule.

use super::fixture::*;
use crate::support::*;

const MONDAY: &str = "2025-03-03T10:00:00.000Z";
const TUESDAY: &str = "2025-03-04T10:00:00.000Z";
const THURSDAY: &str = "2025-03-06T10:00:00.000Z";

/// Returns an assignment to which the client gave the weekdays 1 and 4 on `MONDAY`.
async fn create_scheduled_copy(users: &LinkedUsers) -> TestRecord {
    let (copy, _) = users.assign_workout(&build_workout("private")).await;
    let scheduled = copy
        .with("/scheduledWeekdays", [1, 4])
        .with("/updatedAt", MONDAY);
    push_edit(users, &scheduled).await;
    scheduled
}

async fn fetch_version(users: &LinkedUsers) -> i64 {
    let assignment = &users.fetch_client_data("").await["assignments"][0];
    assignment["version"].as_i64().unwrap()
}

async fn push_edit(users: &LinkedUsers, workout: &TestRecord) {
    let version = fetch_version(users).await;
    let result = users
        .client
        .create_device()
        .push(workout, Some(version))
        .await;
    assert_eq!(result["status"], "applied", "{result}");
}

/// Returns an edit made on `THURSDAY` by a device that sends `schedule_updated_at`.
fn build_device_edit(copy: &TestRecord, weekdays: &[i32], schedule_updated_at: &str) -> TestRecord {
    let mut edit = copy
        .with("/scheduledWeekdays", weekdays)
        .with("/updatedAt", THURSDAY);
    edit.data["scheduleUpdatedAt"] = json!(schedule_updated_at);
    edit
}

async fn remove_field_from_document(users: &LinkedUsers, copy: &TestRecord) {
    let statement =
        "update sync_records set document = document #- '{data,scheduleUpdatedAt}' where id = $1";
    users.app.execute_sql(statement, &[copy.id]).await;
}

/// Returns the time in the client's record, and the time in the hub.
async fn fetch_schedule_times(users: &LinkedUsers, copy: &TestRecord) -> [Value; 2] {
    let mut hub = users.trainer.get_json("/trainer/hub").await;
    [
        users.client.fetch_stored(copy).await["scheduleUpdatedAt"].take(),
        hub["clients"][0]["schedules"][0]["updatedAt"].take(),
    ]
}

#[sqlx::test]
async fn assignment_is_scheduled_at_its_creation(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let workout = build_workout("private").with("/scheduledWeekdays", [1]);

    let (copy, _) = users.assign_workout(&workout).await;

    let created_at = copy.data["createdAt"].as_str().unwrap();
    assert_eq!(fetch_schedule_times(&users, &copy).await, [created_at; 2]);
}

#[sqlx::test]
async fn title_edit_by_trainer_keeps_schedule_time(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    let renamed = copy.with("/title", "Lower B").with("/updatedAt", THURSDAY);

    request_edit(&users.trainer, &renamed, fetch_version(&users).await)
        .await
        .assert_status_ok();

    assert_eq!(fetch_schedule_times(&users, &copy).await, [MONDAY; 2]);
}

#[sqlx::test]
async fn same_weekdays_in_any_order_keep_schedule_time(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;

    push_edit(&users, &build_device_edit(&copy, &[4, 1, 4], THURSDAY)).await;

    assert_eq!(fetch_schedule_times(&users, &copy).await, [MONDAY; 2]);
}

#[sqlx::test]
async fn weekday_change_made_offline_keeps_time_of_device(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;

    push_edit(&users, &build_device_edit(&copy, &[3], TUESDAY)).await;

    assert_eq!(fetch_schedule_times(&users, &copy).await, [TUESDAY; 2]);
}

#[sqlx::test]
async fn device_time_before_stored_time_is_replaced_by_updated_at(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    let edit = build_device_edit(&copy, &[3], "2025-01-01T00:00:00.000Z");

    push_edit(&users, &edit).await;

    assert_eq!(fetch_schedule_times(&users, &copy).await, [THURSDAY; 2]);
}

#[sqlx::test]
async fn device_time_is_clamped_to_updated_at(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    let edit = build_device_edit(&copy, &[3], "2999-01-01T00:00:00.000Z");

    push_edit(&users, &edit).await;

    assert_eq!(fetch_schedule_times(&users, &copy).await, [THURSDAY; 2]);
}

#[sqlx::test]
async fn document_without_field_gets_its_updated_at_on_next_edit(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    remove_field_from_document(&users, &copy).await;

    push_edit(&users, &copy.with("/updatedAt", THURSDAY)).await;

    assert_eq!(fetch_schedule_times(&users, &copy).await, [MONDAY; 2]);
}

#[sqlx::test]
async fn hub_keeps_time_earlier_than_document_without_field(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    push_edit(&users, &copy.with("/updatedAt", TUESDAY)).await;
    remove_field_from_document(&users, &copy).await;

    push_edit(&users, &copy.with("/updatedAt", THURSDAY)).await;

    let [_, hub_time] = fetch_schedule_times(&users, &copy).await;
    assert_eq!(hub_time, MONDAY);
}

#[sqlx::test]
async fn identical_edit_does_not_conflict_with_document_without_field(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let copy = create_scheduled_copy(&users).await;
    let base_version = fetch_version(&users).await;
    let renamed = copy.with("/title", "Lower B").with("/updatedAt", TUESDAY);
    push_edit(&users, &renamed).await;
    remove_field_from_document(&users, &copy).await;

    let device = users.client.create_device();
    let result = device.push(&renamed, Some(base_version)).await;

    assert_eq!(result["status"], "applied");
}

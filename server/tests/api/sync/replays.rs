use crate::support::*;

#[sqlx::test]
async fn push_delivered_three_times_stores_one_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let device = user.create_device();
    let mutation = build_mutation(&build_session(), None);

    let (first, second, third) = tokio::join!(
        device.send_mutation(&mutation),
        device.send_mutation(&mutation),
        device.send_mutation(&mutation)
    );

    let mut statuses = [&first, &second, &third].map(|result| result["status"].as_str().unwrap());
    statuses.sort_unstable();
    assert_eq!(statuses, ["applied", "replayed", "replayed"]);
    assert_eq!(user.pull(0).await["cursor"], 1);
}

#[sqlx::test]
async fn delayed_push_has_no_effect(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let device = user.create_device();
    let workout = build_workout("private");
    let delayed_mutation = build_mutation(&workout.with("/title", "Earlier"), None);
    device.push(&workout.with("/title", "Later"), None).await;

    let result = device.send_mutation(&delayed_mutation).await;

    assert_eq!(result["status"], "replayed");
    assert_eq!(user.fetch_stored(&workout).await["title"], "Later");
}

#[sqlx::test]
async fn replay_returns_later_edit_of_another_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let (phone, tablet) = (user.create_device(), user.create_device());
    let workout = build_workout("private");
    let mutation = build_mutation(&workout, None);
    phone.send_mutation(&mutation).await;
    tablet
        .push(&workout.with("/title", "Tablet"), Some(1))
        .await;

    let result = phone.send_mutation(&mutation).await;

    assert_eq!(result["status"], "replayed");
    assert_eq!(result["current"]["record"]["data"]["title"], "Tablet");
}

#[sqlx::test]
async fn replay_of_conflict_stores_no_second_copy(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&workout]).await;
    let tablet = user.create_device();
    let mutation = build_mutation(&workout.with("/title", "Tablet"), None);

    tablet.send_mutation(&mutation).await;
    tablet.send_mutation(&mutation).await;

    let conflicts = &user.pull(0).await["conflicts"];
    assert_eq!(
        select_each(conflicts, "/record/data/title"),
        json!(["Tablet"])
    );
}

#[sqlx::test]
async fn device_does_not_conflict_with_its_own_earlier_write(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let device = user.create_device();
    let workout = build_workout("private");
    device.push(&workout, None).await;

    let result = device.push(&workout.with("/title", "Edited"), None).await;

    assert_eq!(result["status"], "applied");
}

use std::time::Duration;

use crate::support::*;

async fn wait_until_blocked(pool: &PgPool, connection_count: i64) {
    let statement = "
        select count(*) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'";
    let poll = async {
        while sqlx::query_scalar::<_, i64>(statement)
            .fetch_one(pool)
            .await
            .unwrap()
            < connection_count
        {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(20), poll)
        .await
        .unwrap();
}

#[sqlx::test]
async fn pull_returns_only_changes_after_cursor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let session = build_session();
    user.store([&build_workout("private"), &session]).await;

    let changes = user.pull(1).await;

    assert_eq!(
        select_each(&changes["records"], "/record/data/id"),
        json!([session.id])
    );
    assert_eq!(changes["cursor"], 2);
}

#[sqlx::test]
async fn pull_without_changes_keeps_cursor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    user.store([&build_session()]).await;

    let changes = user.pull(1).await;

    assert_eq!(
        changes,
        json!({ "records": [], "conflicts": [], "cursor": 1, "hasMore": false })
    );
}

#[sqlx::test]
async fn cursor_does_not_pass_uncommitted_write(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let (session, entry) = (build_session(), build_body_entry());
    let lock = app
        .pool
        .begin_with("begin; lock table sessions")
        .await
        .unwrap();

    let slow_push = user.store([&session]);
    let later_push = async {
        wait_until_blocked(&app.pool, 1).await;
        user.store([&entry]).await;
    };
    let concurrent_pull = async {
        wait_until_blocked(&app.pool, 2).await;
        let changes = user.pull(0).await;
        lock.commit().await.unwrap();
        changes["cursor"].as_i64().unwrap()
    };
    let ((), (), cursor) = tokio::join!(slow_push, later_push, concurrent_pull);

    let records = &user.pull(cursor).await["records"];
    assert_eq!(
        select_each(records, "/record/kind"),
        json!(["session", "body_entry"])
    );
}

#[sqlx::test]
async fn page_is_bounded_by_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    for batch_size in [100, 100, 1] {
        let entries: Vec<_> = (0..batch_size).map(|_| build_body_entry()).collect();
        user.store(&entries).await;
    }

    let pages = json!([user.pull(0).await, user.pull(200).await]);

    assert_eq!(select_each(&pages, "/cursor"), json!([200, 201]));
    assert_eq!(select_each(&pages, "/hasMore"), json!([true, false]));
}

#[sqlx::test]
async fn page_is_bounded_by_bytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let exercise = build_session_exercise(BENCH_PRESS_ID, &vec![build_set(100.0, 5); 20]);
    for _ in 0..3 {
        user.store([&build_session().with("/exercises", vec![&exercise; 100])])
            .await;
    }

    let pages = json!([user.pull(0).await, user.pull(2).await]);

    assert_eq!(select_each(&pages, "/cursor"), json!([2, 3]));
    assert_eq!(select_each(&pages, "/hasMore"), json!([true, false]));
}

#[sqlx::test]
async fn get_record_returns_404_for_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let workout = build_workout("public");
    owner.store([&workout]).await;

    let response = other.get(&format!("/sync/records/{}", workout.id)).await;

    response.assert_status_not_found();
}

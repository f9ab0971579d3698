use crate::support::*;

const MAX_PUSH_STATEMENTS: usize = 12;

/// Pushes sessions of 5 exercises × 4 sets, and returns the number of statements of the request.
async fn count_push_statements(user: &TestUser, session_count: usize) -> usize {
    let exercise = build_session_exercise(BENCH_PRESS_ID, &vec![build_set(100.0, 5); 4]);
    let sessions: Vec<_> = (0..session_count)
        .map(|_| build_session().with("/exercises", [&exercise; 5]))
        .collect();

    let begin_count = 1;
    begin_count + count_statements(user.store(&sessions)).await
}

#[sqlx::test]
async fn session_push_stays_within_statement_budget(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let statement_count = count_push_statements(&user, 1).await;

    assert!(
        (2..=MAX_PUSH_STATEMENTS).contains(&statement_count),
        "got {statement_count}"
    );
}

#[sqlx::test]
async fn statement_count_does_not_grow_with_batch_size(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let single_count = count_push_statements(&user, 1).await;
    let batch_count = count_push_statements(&user, 100).await;

    assert_eq!(batch_count, single_count);
}

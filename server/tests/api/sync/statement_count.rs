use std::cell::Cell;
use std::sync::Once;

use tracing::{Event, Subscriber};
use tracing_subscriber::layer::{Context, Layer, SubscriberExt};

use crate::support::*;

const MAX_PUSH_STATEMENTS: usize = 12;

thread_local! {
// Each test runs on its own single-threaded runtime, so tests do not share a count.
static STATEMENT_COUNT: Cell<usize> = const { Cell::new(0) };
}

/// Counts the event that SQLx logs for each statement, except its once-per-connection type lookups.
struct StatementCounter;

impl<S: Subscriber> Layer<S> for StatementCounter {
    fn on_event(&self, event: &Event<'_>, _context: Context<'_, S>) {
        if event.metadata().target() == "sqlx::query"
            && !format!("{event:?}").contains("pg_catalog")
        {
            STATEMENT_COUNT.set(STATEMENT_COUNT.get() + 1);
        }
    }
}

/// Pushes sessions of 5 exercises × 4 sets, and returns the number of statements of the request.
async fn count_push_statements(user: &TestUser, session_count: usize) -> usize {
    static INSTALL_COUNTER: Once = Once::new();
    INSTALL_COUNTER.call_once(|| {
        let subscriber = tracing_subscriber::registry().with(StatementCounter);
        tracing::subscriber::set_global_default(subscriber).unwrap();
    });
    let exercise = build_session_exercise(BENCH_PRESS_ID, &vec![build_set(100.0, 5); 4]);
    let sessions: Vec<_> = (0..session_count)
        .map(|_| build_session().with("/exercises", [&exercise; 5]))
        .collect();

    // SQLx does not log BEGIN.
    STATEMENT_COUNT.set(1);
    user.store(&sessions).await;
    STATEMENT_COUNT.get()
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

use std::cell::Cell;
use std::sync::Once;

use tracing::{Event, Subscriber};
use tracing_subscriber::layer::{Context, Layer, SubscriberExt};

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

/// Returns the number of statements that `request` runs. SQLx does not log BEGIN.
pub async fn count_statements(request: impl Future) -> usize {
    static INSTALL_COUNTER: Once = Once::new();
    INSTALL_COUNTER.call_once(|| {
        let subscriber = tracing_subscriber::registry().with(StatementCounter);
        tracing::subscriber::set_global_default(subscriber).unwrap();
    });
    STATEMENT_COUNT.set(0);
    request.await;
    STATEMENT_COUNT.get()
}

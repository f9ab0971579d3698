//! The connection pool and the start-up migration.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::DatabaseConfig;
use crate::exercises::projection::store_catalogue;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

const POOL_SESSION_SETTINGS: [(&str, &str); 3] = [
    // A request that timed out, or a replica that stopped responding, must release its locks.
    ("statement_timeout", "30s"),
    ("idle_in_transaction_session_timeout", "30s"),
    // JIT compilation takes longer than any of the API's queries.
    ("jit", "off"),
];

/// Applies pending migrations, stores the exercise catalogue, and returns the pool for requests.
pub async fn open_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;

    // A separate connection, because a migration may take longer than `statement_timeout`.
    let mut connection = PgConnection::connect_with(&options)
        .await
        .context("failed to connect to PostgreSQL at DATABASE_URL")?;
    migrate_database(&mut connection).await?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // Saves a round trip per acquire. A broken connection fails one request and is replaced.
        .test_before_acquire(false)
        .connect_lazy_with(options.options(POOL_SESSION_SETTINGS)))
}

pub async fn migrate_database(connection: &mut PgConnection) -> anyhow::Result<()> {
    sqlx::migrate!()
        .run(&mut *connection)
        .await
        .context("failed to apply migrations")?;
    PostgresStorage::migrations()
        .run(&mut *connection)
        .await
        .context("failed to apply the migrations of the job queue")?;
    store_catalogue(connection)
        .await
        .context("failed to store the exercise catalogue")
}

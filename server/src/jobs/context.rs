use sqlx::{PgPool, PgTransaction};

use crate::mail::Mailer;
use crate::storage::ObjectStorage;

/// The dependencies of the jobs.
#[derive(Clone)]
pub struct JobContext {
    pub pool: PgPool,
    pub storage: ObjectStorage,
    pub mailer: Mailer,
}

/// Begins a transaction once no other one holds `lock_key`, on any replica. The timeouts of
/// requests do not apply to it, so it may span a call to S3 or the SMTP server.
pub async fn begin_exclusive_transaction(
    pool: &PgPool,
    lock_key: impl ToString,
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::raw_sql(
        "
        set local statement_timeout = '10min';
        set local idle_in_transaction_session_timeout = '10min';
        ",
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "select pg_advisory_xact_lock(hashtextextended($1, 0))",
        lock_key.to_string(),
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction)
}

//! The mail that confirms a removal. It is a separate job, so that an SMTP outage delays no removal.

use lettre::Address;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::jobs::{Job, JobContext, begin_exclusive_transaction, enqueue_job};
use crate::mail::{Mailer, is_permanent_rejection};

const SUBJECT: &str = "Your Knurl account has been deleted";
const BODY: &str = "\
As you asked, we've deleted your Knurl account. Your profile, workouts,
sessions, body entries, posts, comments, photos and videos are gone.

People who saved one of your workouts keep their own copy, without
your name.

You're welcome back any time. Signing in again starts a new, empty
account.
";

pub async fn enqueue_confirmation(
    connection: &mut PgConnection,
    email: &str,
) -> anyhow::Result<()> {
    let confirmation_id = sqlx::query_scalar!(
        "insert into deletion_confirmations (email) values ($1) returning id",
        email,
    )
    .fetch_one(&mut *connection)
    .await?;
    enqueue_job(
        connection,
        Job::MailDeletionConfirmation { confirmation_id },
    )
    .await
}

/// Deletes the address once the mail is sent, cannot be delivered, or has expired.
pub async fn mail_confirmation(context: &JobContext, confirmation_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = begin_exclusive_transaction(&context.pool, confirmation_id).await?;
    let confirmation = sqlx::query!(
        r#"
        delete from deletion_confirmations where id = $1
        returning email, expires_at < now() as "is_expired!"
        "#,
        confirmation_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(confirmation) = confirmation
        && !confirmation.is_expired
    {
        send_unless_undeliverable(&context.mailer, &confirmation.email).await?;
    }
    Ok(transaction.commit().await?)
}

async fn send_unless_undeliverable(mailer: &Mailer, email: &str) -> anyhow::Result<()> {
    let Ok(address) = email.parse::<Address>() else {
        tracing::warn!("dropped a deletion confirmation: email is not a valid address");
        return Ok(());
    };
    match mailer
        .send_mail(&address.into(), SUBJECT, BODY.to_owned())
        .await
    {
        Err(error) if is_permanent_rejection(&error) => {
            tracing::warn!("dropped a deletion confirmation: {error:#}");
            Ok(())
        }
        result => result,
    }
}

use uuid::Uuid;

use super::queries::list_reports;
use super::text::format_report;
use crate::jobs::{JobContext, begin_exclusive_transaction};

/// No header contains text that a user wrote.
pub async fn mail_report(context: &JobContext, report_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = begin_exclusive_transaction(&context.pool, report_id).await?;
    let unmailed_ids = sqlx::query_scalar!(
        "select id from reports where id = $1 and mailed_at is null",
        report_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let Some(report) = list_reports(&mut *transaction, &unmailed_ids).await?.pop() else {
        return Ok(());
    };

    let mailer = &context.mailer;
    let subject = format!("Knurl report: {} ({})", report.target, report.reason);
    mailer
        .send_mail(mailer.moderator(), &subject, format_report(&report))
        .await?;
    sqlx::query!(
        "update reports set mailed_at = now() where id = $1",
        report_id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

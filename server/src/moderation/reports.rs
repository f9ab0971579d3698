use anyhow::{Context, ensure};
use chrono::Utc;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::reports::queries::list_reports;
use crate::reports::text::format_report;
use crate::storage::DownloadUrlSigner;

pub async fn format_unresolved_reports(connection: &mut PgConnection) -> anyhow::Result<String> {
    let report_ids = sqlx::query_scalar!("select id from reports where resolved_at is null")
        .fetch_all(&mut *connection)
        .await?;
    let reports = list_reports(connection, &report_ids).await?;
    let summary = format!("Unresolved reports: {}", reports.len());
    Ok(reports
        .iter()
        .map(format_report)
        .chain([summary])
        .join("\n\n"))
}

pub async fn format_media_urls(
    connection: &mut PgConnection,
    signer: &DownloadUrlSigner,
    report_id: Uuid,
) -> anyhow::Result<String> {
    let report = list_reports(connection, &[report_id])
        .await?
        .pop()
        .with_context(|| format!("no report has id {report_id}"))?;
    ensure!(
        !report.media_ids.is_empty(),
        "report {report_id} has no media"
    );
    let signer = signer.prepare_signer(Utc::now());
    let media_ids = report.media_ids.into_iter();
    Ok(media_ids
        .map(|media_id| signer.sign_url(media_id))
        .join("\n"))
}

pub async fn dismiss_report(
    connection: &mut PgConnection,
    report_id: Uuid,
) -> anyhow::Result<String> {
    let result = sqlx::query!(
        "update reports set resolved_at = coalesce(resolved_at, now()) where id = $1",
        report_id,
    )
    .execute(connection)
    .await?;
    ensure!(result.rows_affected() > 0, "no report has id {report_id}");
    Ok(format!("Dismissed report {report_id}."))
}

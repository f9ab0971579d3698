use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{NewReport, Report, ReportReason, ReportTarget, TargetSnapshot};

/// Returns the report's id, or `None` if the reporter already has an unresolved report of the
/// target. A resolved one is replaced.
pub async fn insert_report(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    report: &NewReport,
    snapshot: &TargetSnapshot,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "
        insert into reports (
            reporter_id, target, target_id, reason, details, reported_user_id, excerpt, media_ids
        )
        values ($1, $2, $3, $4, $5, $6, $7, $8)
        on conflict on constraint reports_one_per_target do update
        set reason = excluded.reason,
            details = excluded.details,
            excerpt = excluded.excerpt,
            media_ids = excluded.media_ids,
            created_at = excluded.created_at,
            mailed_at = null,
            resolved_at = null
        where reports.resolved_at is not null
        returning id
        ",
        reporter_id,
        report.target as ReportTarget,
        report.target_id,
        report.reason as ReportReason,
        report.details,
        snapshot.owner_id,
        snapshot.excerpt,
        &snapshot.media_ids,
    )
    .fetch_optional(executor)
    .await
}

/// Returns those of `report_ids` that exist, oldest first.
pub async fn list_reports(
    executor: impl PgExecutor<'_>,
    report_ids: &[Uuid],
) -> sqlx::Result<Vec<Report>> {
    sqlx::query_as!(
        Report,
        r#"
        select report.id, report.created_at,
            reporter_id, reporter.handle as "reporter_handle!",
            reported_user_id, reported_user.handle as "reported_user_handle!",
            target::text as "target!", target_id, reason::text as "reason!",
            excerpt, media_ids, details
        from reports report
        join users reporter on reporter.id = reporter_id
        join users reported_user on reported_user.id = reported_user_id
        where report.id = any($1)
        order by report.created_at
        "#,
        report_ids,
    )
    .fetch_all(executor)
    .await
}

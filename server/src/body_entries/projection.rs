use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::BodyEntry;

#[derive(Serialize)]
struct BodyEntryRow {
    id: Uuid,
    user_id: Uuid,
    date: NaiveDate,
    weight_kg: Option<f64>,
    photo_media_id: Option<Uuid>,
    shared: bool,
}

pub async fn project_body_entries(
    connection: &mut PgConnection,
    entries: &[&BodyEntry],
) -> sqlx::Result<()> {
    let rows: Vec<_> = entries.iter().copied().map(build_row).collect();
    sqlx::query!(
        "
        insert into body_entries
        select * from jsonb_populate_recordset(null::body_entries, $1)
        on conflict (id) do update
        set date = excluded.date,
            weight_kg = excluded.weight_kg,
            photo_media_id = excluded.photo_media_id,
            shared = excluded.shared
        ",
        Json(rows) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_row(entry: &BodyEntry) -> BodyEntryRow {
    BodyEntryRow {
        id: entry.id,
        user_id: entry.user_id,
        date: entry.date,
        weight_kg: entry.weight_kg,
        photo_media_id: entry.photo_media_id,
        shared: entry.shared,
    }
}

//! Each test stores rows in the schema that precedes a migration, and then applies it.

use sqlx::migrate::Migrator;

use crate::support::*;

static MIGRATOR: Migrator = sqlx::migrate!();

#[sqlx::test(migrations = false)]
async fn stored_session_gets_one_row_per_distinct_exercise(pool: PgPool) {
    MIGRATOR.run_to(9, &pool).await.unwrap();
    let statement = "
        with owner as (
            insert into users (oidc_issuer, oidc_subject, display_name)
            values ('issuer', 'subject', 'Sam') returning id
        ),
        record as (
            insert into sync_records (id, owner_id, version, content_version, document)
            select gen_random_uuid(), id, 1, 1, '{}' from owner returning id, owner_id
        )
        insert into sessions (
            id, user_id, exercise_ids, personal_best_count, started_at, utc_offset_minutes
        )
        select id, owner_id, $1, 0, now(), 0 from record";
    let exercise_ids = [Uuid::nil(), Uuid::max(), Uuid::nil()];
    let insertion = sqlx::query(statement).bind(exercise_ids);
    insertion.execute(&pool).await.unwrap();

    MIGRATOR.run(&pool).await.unwrap();

    let query =
        sqlx::query_scalar("select exercise_id from session_exercises order by exercise_id");
    let indexed_ids: Vec<Uuid> = query.fetch_all(&pool).await.unwrap();
    assert_eq!(indexed_ids, [Uuid::nil(), Uuid::max()]);
}

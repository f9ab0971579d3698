use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ReportTarget, TargetSnapshot};

/// Returns `None` unless the viewer may see the target.
pub async fn find_visible_target(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    target: ReportTarget,
    target_id: Uuid,
) -> sqlx::Result<Option<TargetSnapshot>> {
    sqlx::query_as!(
        TargetSnapshot,
        r#"
        select id as "owner_id!",
            concat_ws(e'\n', display_name, gym, trainer_bio) as "excerpt!",
            array_remove(array[avatar_media_id], null) as "media_ids!"
        from visible_users($1)
        where $2::report_target = 'user' and id = $3

        union all
        select author_id,
            concat_ws(
                e'\n', content ->> 'title', content ->> 'exerciseName', content ->> 'note', caption
            ),
            array_remove(array[media_id], null)
        from visible_posts($1)
        where $2 = 'post' and id = $3

        union all
        select author_id, body, '{}'
        from visible_comments($1)
        where $2 = 'comment' and id = $3

        union all
        select workout.owner_id,
            concat_ws(e'\n', workout.title, record.document #>> '{data,description}', (
                select string_agg(concat_ws(': ', exercise.name, item ->> 'note'), e'\n')
                from jsonb_array_elements(record.document #> '{data,items}') item
                join exercises exercise on exercise.id = (item ->> 'exerciseId')::uuid
            )),
            array(
                select id from visible_media($1)
                where id in (
                    select unnest(media_ids) from exercises where id = any(workout.exercise_ids)
                )
            )
        from visible_workouts($1) workout
        join sync_records record using (id)
        where $2 = 'workout' and id = $3
        "#,
        viewer_id,
        target as ReportTarget,
        target_id,
    )
    .fetch_optional(connection)
    .await
}

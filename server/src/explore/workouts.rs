use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::planning::begin_with_custom_plans;
use super::types::{ExplorePage, WorkoutSearchParams};
use crate::exercises::types::MuscleGroup;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT, truncate_to_page};
use crate::users::types::UserSummary;
use crate::workouts::types::WorkoutSummary;

pub struct WorkoutSummaryRow {
    pub id: Uuid,
    pub author: Json<UserSummary>,
    pub title: String,
    pub exercise_count: i32,
    pub set_count: i32,
    pub muscle_groups: Vec<MuscleGroup>,
    pub save_count: i32,
    pub saved_copy_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// Builds a checked query for [`WorkoutSummaryRow`]s. `$clauses` starts with a FROM clause that
/// defines the alias `workout`. The viewer's id is `$1`, and `$arguments` start at `$2`.
macro_rules! query_workout_summaries {
    ($viewer_id:expr, $clauses:literal, $($arguments:tt)+) => {
        sqlx::query_as!(
            $crate::explore::workouts::WorkoutSummaryRow,
            r#"
            select workout.id as "id!",
                (
                    select build_user_summary(users) from users where id = workout.owner_id
                ) as "author!: _",
                workout.title as "title!",
                workout.exercise_count as "exercise_count!",
                workout.set_count as "set_count!",
                workout.muscle_groups as "muscle_groups!: _",
                workout.save_count as "save_count!",
                (select id from saved_copy($1, workout.id)) as saved_copy_id,
                workout.created_at as "created_at!"
            "# + $clauses,
            $viewer_id,
            $($arguments)+
        )
    };
}
pub(crate) use query_workout_summaries;

impl From<WorkoutSummaryRow> for WorkoutSummary {
    fn from(row: WorkoutSummaryRow) -> Self {
        Self {
            id: row.id,
            author: row.author.0,
            title: row.title,
            exercise_count: row.exercise_count,
            set_count: row.set_count,
            muscle_groups: row.muscle_groups,
            save_count: row.save_count,
            saved_copy_id: row.saved_copy_id,
        }
    }
}

pub async fn search_public_workouts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &WorkoutSearchParams,
    cursor: Cursor,
) -> sqlx::Result<ExplorePage> {
    let (min_exercise_count, max_exercise_count) = search.get_exercise_count_bounds();
    let mut transaction = begin_with_custom_plans(connection).await?;
    let mut rows = query_workout_summaries!(
        viewer_id,
        "
        from searchable_workouts($1, $2, $3, $4) workout
        where ($5::text is null or workout.search_vector @@ build_search_query($5))
            and (workout.save_count, workout.id) < ($6::bigint, $7)
        order by workout.save_count desc, workout.id desc
        limit $8
        ",
        search.muscle as Option<MuscleGroup>,
        min_exercise_count,
        max_exercise_count,
        search.q,
        cursor.sort_key,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let next_cursor = truncate_to_page(&mut rows, |row| Cursor {
        sort_key: row.save_count.into(),
        id: row.id,
    });
    let workouts = rows.into_iter().map(WorkoutSummary::from).collect();
    Ok(ExplorePage {
        workouts,
        next_cursor,
    })
}

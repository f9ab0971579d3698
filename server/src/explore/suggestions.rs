//! Alternative search terms. They are read at request time from the workouts that the viewer's
//! search covers, so each has results and none reveals text that is no longer public.

use sqlx::PgConnection;
use uuid::Uuid;

use super::planning::begin_with_custom_plans;
use super::types::{SearchSuggestions, WorkoutSearchParams};
use crate::exercises::types::MuscleGroup;

/// Terms come from this many of the most saved workouts, which bounds the cost of a request.
const SAMPLE_WORKOUT_COUNT: i64 = 1000;
const MAX_TERM_COUNT: i64 = 6;

pub async fn suggest_terms(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &WorkoutSearchParams,
) -> sqlx::Result<SearchSuggestions> {
    let mut transaction = begin_with_custom_plans(connection).await?;
    let mut terms = list_corrections(&mut transaction, viewer_id, search).await?;
    let is_correction = !terms.is_empty();
    if !is_correction {
        terms = list_popular_exercise_names(&mut transaction, viewer_id, search).await?;
    }
    transaction.commit().await?;
    Ok(SearchSuggestions {
        terms,
        is_correction,
    })
}

/// Returns the search text with each word replaced by its closest match, then single words.
async fn list_corrections(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &WorkoutSearchParams,
) -> sqlx::Result<Vec<String>> {
    let Some(search_text) = &search.q else {
        return Ok(Vec::new());
    };
    let (min_exercise_count, max_exercise_count) = search.get_exercise_count_bounds();
    // `levenshtein` fails on an argument of more than 255 characters.
    sqlx::query_scalar!(
        r#"
        with sample as (
            select search_vector from searchable_workouts($1, $2, $3, $4)
            order by save_count desc, id desc
            limit $5
        ),
        vocabulary as (
            select word, count(*) as workout_count
            from (select unnest(tsvector_to_array(search_vector)) as word from sample) words
            group by word
        ),
        matches as (
            select typed.positions[1] as word_index, word, workout_count, distance
            from unnest(build_search_vector($6)) typed
            join vocabulary on similarity(typed.lexeme, word) >= 0.2,
                lateral (
                    select levenshtein(left(typed.lexeme, 255), left(word, 255)) as distance
                ) edit
            where distance <= 3
        ),
        closest_matches as (
            select distinct on (word_index) word_index, word from matches
            order by word_index, distance, workout_count desc, word
        ),
        candidates (term, distance, workout_count) as (
            select string_agg(word, ' ' order by word_index), -1, 0 from closest_matches
            union all
            select word, distance, workout_count from matches
        )
        select term as "term!"
        from candidates, build_search_query(term) term_query
        where term_query <> build_search_query($6)
            and exists (select from sample where search_vector @@ term_query)
        group by term
        order by min(distance), max(workout_count) desc, term
        limit $7
        "#,
        viewer_id,
        search.muscle as Option<MuscleGroup>,
        min_exercise_count,
        max_exercise_count,
        SAMPLE_WORKOUT_COUNT,
        search_text,
        MAX_TERM_COUNT,
    )
    .fetch_all(connection)
    .await
}

async fn list_popular_exercise_names(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search: &WorkoutSearchParams,
) -> sqlx::Result<Vec<String>> {
    let (min_exercise_count, max_exercise_count) = search.get_exercise_count_bounds();
    sqlx::query_scalar!(
        "
        with sample as (
            select exercise_ids from searchable_workouts($1, $2, $3, $4)
            order by save_count desc, id desc
            limit $5
        ),
        uses as (select id, count(*) as use_count from sample, unnest(exercise_ids) id group by id)
        select name from uses
        join exercises using (id)
        where length(build_search_vector(name)) > 0
        group by name
        order by sum(use_count) desc, name
        limit $6
        ",
        viewer_id,
        search.muscle as Option<MuscleGroup>,
        min_exercise_count,
        max_exercise_count,
        SAMPLE_WORKOUT_COUNT,
        MAX_TERM_COUNT,
    )
    .fetch_all(connection)
    .await
}

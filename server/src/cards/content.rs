use super::types::{
    GraphContent, PersonalBestPreview, PostContent, SessionContent, SessionExercisePreview,
    SetPreview, TimelineContent, WorkoutContent, WorkoutItemPreview,
};
use crate::body_entries::types::BodyEntry;
use crate::exercises::muscles::list_trained_muscles;
use crate::exercises::types::ExercisesById;
use crate::posts::types::{Post, PostType, TimelineParts};
use crate::sessions::types::{Session, SessionExercise};
use crate::sync::types::SyncRecord;
use crate::weight::round_weight;
use crate::workouts::types::Workout;

const PREVIEW_EXERCISE_COUNT: usize = 2;

/// `source` is the record that `post.ref_id` names. Returns `None` if it does not match the post's
/// type, which validation excludes.
pub fn build_post_content(
    post: &Post,
    source: Option<&SyncRecord>,
    exercises: &ExercisesById,
) -> Option<PostContent> {
    let content = match (post.post_type, source) {
        (PostType::Workout, Some(SyncRecord::Workout(workout))) => {
            PostContent::Workout(summarize_workout(workout, exercises))
        }
        (PostType::Session, Some(SyncRecord::Session(session))) => {
            PostContent::Session(summarize_session(session, post.title.clone()?, exercises))
        }
        (PostType::Timeline, Some(SyncRecord::BodyEntry(entry))) => {
            PostContent::Timeline(summarize_body_entry(entry, post.timeline_parts?))
        }
        (PostType::Graph, _) => PostContent::Graph(GraphContent {
            exercise_name: exercises.get(&post.ref_id)?.name.clone(),
            graph: post.graph?,
        }),
        _ => return None,
    };
    Some(content)
}

fn summarize_workout(workout: &Workout, exercises: &ExercisesById) -> WorkoutContent {
    let muscles = workout.list_trained_muscles(exercises);
    let previews = workout.items.iter().filter_map(|item| {
        Some(WorkoutItemPreview {
            name: exercises.get(&item.exercise_id)?.name.clone(),
            target_sets: item.target_sets,
            target_reps: item.target_reps,
            target_duration_sec: item.target_duration_sec,
        })
    });
    WorkoutContent {
        title: workout.title.clone(),
        exercise_count: workout.items.len(),
        set_count: workout.count_sets(),
        muscle_groups: muscles.primary,
        secondary_muscles: muscles.secondary,
        exercises: previews.take(PREVIEW_EXERCISE_COUNT).collect(),
    }
}

fn summarize_session(
    session: &Session,
    title: String,
    exercises: &ExercisesById,
) -> SessionContent {
    let entries = || session.exercises.iter();
    let previews: Vec<_> = entries()
        .filter_map(|entry| preview_exercise(entry, exercises))
        .collect();
    let volumes_kg = entries().filter_map(|entry| {
        let exercise = exercises.get(&entry.exercise_id)?;
        Some(entry.calculate_volume_kg(exercise.measurement_type))
    });
    let set_counts = entries().map(|entry| (entry.exercise_id, entry.count_working_sets()));
    let muscles = list_trained_muscles(set_counts, exercises);
    let duration = session.ended_at.to_date_time() - session.started_at.to_date_time();

    SessionContent {
        title,
        duration_sec: duration.num_seconds(),
        volume_kg: round_weight(volumes_kg.sum()),
        set_count: previews.iter().map(|preview| preview.set_count).sum(),
        exercise_count: previews.len(),
        muscle_groups: muscles.primary,
        secondary_muscles: muscles.secondary,
        exercises: previews.into_iter().take(PREVIEW_EXERCISE_COUNT).collect(),
        personal_best: preview_personal_best(session, exercises),
    }
}

/// Returns `None` if `entry` has no working set.
fn preview_exercise(
    entry: &SessionExercise,
    exercises: &ExercisesById,
) -> Option<SessionExercisePreview> {
    let exercise = exercises.get(&entry.exercise_id)?;
    let best_set = entry.find_best_set(exercise.measurement_type)?;
    Some(SessionExercisePreview {
        name: exercise.name.clone(),
        measurement_type: exercise.measurement_type,
        set_count: entry.count_working_sets(),
        best_set: SetPreview {
            weight_kg: best_set.weight_kg,
            entered_unit: best_set.entered_unit,
            reps: best_set.reps,
            duration_sec: best_set.duration_sec,
            distance_meters: best_set.distance_meters,
        },
    })
}

fn preview_personal_best(
    session: &Session,
    exercises: &ExercisesById,
) -> Option<PersonalBestPreview> {
    let best = session.personal_bests.iter().min_by_key(|best| best.kind)?;
    Some(PersonalBestPreview {
        exercise_name: exercises.get(&best.exercise_id)?.name.clone(),
        kind: best.kind,
        value: best.value,
        weight_kg: best.weight_kg,
        entered_unit: best.entered_unit,
        reps: best.reps,
    })
}

fn summarize_body_entry(entry: &BodyEntry, parts: TimelineParts) -> TimelineContent {
    TimelineContent {
        date: entry.date,
        weight_kg: entry.weight_kg.filter(|_| parts.weight),
        entered_unit: entry.entered_unit,
        note: entry.note.clone().filter(|_| parts.note),
    }
}

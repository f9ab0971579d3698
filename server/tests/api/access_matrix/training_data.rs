//! The rows for an owner's training log and for what a trainer adds to it.

use axum::http::Method;

use super::probe::Access::*;
use super::probe::Probe;
use crate::support::*;
use crate::trainers::fixture::*;

pub async fn create_assigned_workout_probes(users: &LinkedUsers) -> Vec<Probe> {
    let (public_copy, version) = users.assign_workout(&build_workout("private")).await;
    let public_copy = public_copy.with("/visibility", "public");
    let device = users.client.create_device();
    device.push(&public_copy, Some(version)).await;
    let (copy, version) = users.assign_workout(&build_workout("private")).await;
    let assignment_path = get_assignment_path(&copy);
    vec![
        Probe::for_read(ByVisibility, public_copy.path(), public_copy.id),
        Probe::for_read(Read, copy.path(), copy.id),
        Probe::for_read(Read, users.get_client_path(""), copy.id),
        Probe::for_request(
            Write,
            Method::PUT,
            &assignment_path,
            build_edit(&copy, version),
        ),
        Probe::for_request(Write, Method::DELETE, &assignment_path, Value::Null),
    ]
}

pub async fn create_custom_exercise_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let media_ids = [(); 4].map(|()| Uuid::new_v4());
    let exercises = media_ids.map(|id| build_exercise("Saxon Press").with("/mediaIds", [id]));
    let [unused, in_workout, in_post, in_session] = &exercises;
    let workout = build_workout_of(in_workout, "public");
    let posted_session = build_session().with("/exercises/0/exerciseId", in_post.id);
    let session = build_session().with("/exercises/0/exerciseId", in_session.id);
    owner
        .store(exercises.iter().chain([&workout, &session]))
        .await;
    let post = owner.share(&posted_session, "public").await;

    let paths = [
        (Read, format!("/sync/records/{}", unused.id)),
        (ThroughWorkout, workout.path()),
        (ThroughPost, post.path()),
        (ThroughSession, users.get_client_path(&session.path())),
    ];
    let probes = paths
        .into_iter()
        .zip(media_ids)
        .flat_map(|((access, path), media_id)| {
            [
                Probe::for_read(access, path, "Saxon Press"),
                Probe::for_media(access, media_id),
            ]
        });
    probes.collect()
}

pub async fn create_training_log_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let (session, entry) = (build_session(), build_body_entry());
    owner.store([&session, &entry]).await;
    let shared_entry = build_body_entry().with("/shared", true);
    let session_post = owner.share(&build_session(), "public").await;
    let graph_post = owner.share(&build_exercise("Saxon Press"), "public").await;
    let timeline_post = owner.share(&shared_entry, "public").await;
    vec![
        Probe::for_read(ThroughPost, session_post.path(), BENCH_PRESS_ID),
        Probe::for_read(ThroughPost, graph_post.path(), "Saxon Press"),
        Probe::for_read(ThroughPost, timeline_post.path(), "81.6466"),
        Probe::for_read(Read, users.get_client_path("/sessions"), session.id),
        Probe::for_read(Read, users.get_client_path(&session.path()), session.id),
        Probe::for_read(Read, users.get_client_path("/progress"), session.id),
        Probe::for_read(Read, users.get_client_path("/body-weights"), entry.id),
        Probe::for_read(Read, "/trainer/hub", session.id),
    ]
}

pub async fn create_body_photo_and_note_probes(users: &LinkedUsers) -> Vec<Probe> {
    let (photo_id, shared_photo_id) = (Uuid::new_v4(), Uuid::new_v4());
    let entry = build_body_entry().with("/photoMediaId", photo_id);
    let shared_entry = build_body_entry()
        .with("/photoMediaId", shared_photo_id)
        .with("/shared", true);
    users.client.store([&entry]).await;
    let post = users.client.share(&shared_entry, "public").await;
    vec![
        Probe::for_read(ThroughPost, post.path(), "fasted"),
        Probe::for_media(ThroughPost, shared_photo_id),
        Probe::for_read(Read, users.get_client_path("/body-weights"), "fasted"),
        Probe::for_read(Read, format!("/sync/records/{}", entry.id), "fasted"),
        Probe::for_media(Read, photo_id),
    ]
}

pub async fn create_note_and_feedback_probes(users: &LinkedUsers) -> Vec<Probe> {
    let session = build_session()
        .with("/note", "Sore elbow")
        .with("/exercises/0/note", "Sore elbow");
    let post = users.client.share(&session, "public").await;
    let feedback_path = get_feedback_path(&session);
    let feedback = json!({ "id": Uuid::new_v4(), "body": "Good depth" });
    users.trainer.post(&feedback_path, feedback).await;
    vec![
        Probe::for_read(Read, users.get_client_path(&session.path()), "Sore elbow"),
        Probe::for_read(Read, feedback_path, "Good depth"),
        Probe::for_read(ThroughPost, post.path(), "Sore elbow"),
        Probe::for_read(ThroughPost, post.path(), "Good depth"),
    ]
}

//! The rows for what an owner can show to other users.

use axum::http::Method;

use super::probe::Access::*;
use super::probe::{Probe, assert_granted_to_owner};
use crate::support::*;
use crate::trainers::fixture::LinkedUsers;

pub async fn create_profile_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let other = users.app.create_user("other").await;
    owner.follow(&other).await;
    other.follow(owner).await;
    vec![
        Probe::for_read(Read, format!("/users/{}", owner.id), owner.id),
        Probe::for_read(Read, format!("/users/{}/followers", owner.id), other.id),
        Probe::for_read(Read, format!("/users/{}/following", owner.id), other.id),
        Probe::for_read(Read, format!("/users/{}/followers", other.id), owner.id),
        Probe::for_read(Read, format!("/users/{}/following", other.id), owner.id),
        Probe::for_read(Read, "/explore/users?q=cli", owner.id),
        Probe::for_read(Read, "/explore/users?q=client", owner.id),
    ]
}

pub async fn create_public_content_probes(users: &LinkedUsers) -> Vec<Probe> {
    create_workout_probes(&users.client, &build_workout("public")).await
}

pub async fn create_followers_content_probes(users: &LinkedUsers) -> Vec<Probe> {
    create_workout_probes(&users.client, &build_workout("followers")).await
}

pub async fn create_private_workout_probes(users: &LinkedUsers) -> Vec<Probe> {
    let workout = build_workout("public");
    let probes = create_workout_probes(&users.client, &workout).await;
    let private_workout = workout.with("/visibility", "private");
    users.client.store([&private_workout]).await;
    probes
}

async fn create_workout_probes(owner: &TestUser, workout: &TestRecord) -> Vec<Probe> {
    let workout = workout.with("/items/0/note", "Paused reps");
    let post = owner.share(&workout, "public").await;
    vec![
        Probe::for_read(Read, workout.path(), "Paused reps"),
        Probe::for_read(Read, post.path(), post.id),
        Probe::for_read(Read, format!("/users/{}/workouts", owner.id), workout.id),
        Probe::for_read(Read, format!("/users/{}/posts", owner.id), post.id),
        Probe::for_request(Read, Method::PUT, post.path() + "/like", Value::Null),
        Probe::for_request(Read, Method::POST, workout.path() + "/save", Value::Null),
        Probe::for_request(Read, Method::POST, post.path() + "/save", Value::Null),
        Probe::for_read(ExploreAndLatest, "/explore", workout.id),
        Probe::for_read(ExploreAndLatest, "/feed?scope=latest", post.id),
    ]
}

pub async fn create_reaction_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let other = users.app.create_user("other").await;
    let public_post = owner.share(&build_session(), "public").await;
    let followers_post = owner.share(&build_session(), "followers").await;
    let post_of_other = other.share(&build_session(), "public").await;

    let mut probes = Vec::new();
    for (access, post) in [
        (ThroughPost, &public_post),
        (ThroughPost, &post_of_other),
        (ThroughFollowersPost, &followers_post),
    ] {
        owner.like_post(post).await;
        owner.add_comment(post, "Strong").await;
        probes.push(Probe::for_read(access, post.path() + "/likes", owner.id));
        probes.push(Probe::for_read(access, post.path() + "/comments", "Strong"));
    }
    for (access, post) in [
        (ThroughPost, &public_post),
        (ThroughFollowersPost, &followers_post),
    ] {
        let comment = json!({ "id": Uuid::new_v4(), "body": "Hello" });
        probes.extend([
            Probe::for_request(access, Method::PUT, post.path() + "/like", Value::Null),
            Probe::for_request(access, Method::POST, post.path() + "/comments", comment),
        ]);
    }
    probes
}

/// The rows for custom exercises and body photos cover the media of those.
pub async fn create_media_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let avatar_id = Uuid::new_v4();
    owner
        .patch("/me", json!({ "avatarMediaId": avatar_id }))
        .await;
    let mut probes = vec![Probe::for_media(ThroughProfile, avatar_id)];
    for (access, visibility) in [(ThroughPost, "public"), (ThroughFollowersPost, "followers")] {
        let (session, media_id) = (build_session(), Uuid::new_v4());
        let post = build_post(&session, visibility).with("/mediaId", media_id);
        owner.store([&session, &post]).await;
        probes.push(Probe::for_media(access, media_id));
    }
    probes
}

pub async fn create_activity_and_conflict_probes(users: &LinkedUsers) -> Vec<Probe> {
    let owner = &users.client;
    let actor = users.app.create_user("actor").await;
    actor.follow(owner).await;
    let workout = build_workout("public");
    owner.store([&workout]).await;
    let losing_copy = workout.with("/title", "Losing Copy");
    owner.create_device().push(&losing_copy, None).await;
    let conflict_id = owner.pull(0).await["conflicts"][0]["id"].take();
    let conflict_path = format!("/sync/conflicts/{}", conflict_id.as_str().unwrap());

    let probes = vec![
        Probe::for_read(Read, "/activity", actor.id),
        Probe::for_read(Read, "/sync", "Losing Copy"),
        Probe::for_request(Write, Method::DELETE, conflict_path, Value::Null),
    ];
    assert_granted_to_owner(owner, &probes).await;
    probes
}

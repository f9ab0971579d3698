//! The access matrix of docs/access.md, with one test for each cell.

mod probe;
mod roles;
mod shared_content;
mod training_data;

use self::probe::Access::{self, *};
use self::probe::Probe;
use self::roles::{Role, create_viewer};
use self::shared_content::*;
use self::training_data::*;
use crate::support::*;
use crate::trainers::fixture::LinkedUsers;

/// Defines the test `$row::$role` for each role. `$create_probes` stores the row's resources, and
/// each list holds the kinds of access that the role has. Every other kind must be refused.
macro_rules! test_rows {
    ($(
        $row:ident($create_probes:ident) {
            any_user: $any_user:expr, follower: $follower:expr, trainer: $trainer:expr $(,)?
        }
    )+) => {$(
        mod $row {
            use super::*;

            test_cell!(any_user, $create_probes, Role::AnyUser, $any_user);
            test_cell!(follower, $create_probes, Role::Follower, $follower);
            test_cell!(trainer, $create_probes, Role::Trainer, $trainer);
            test_cell!(former_trainer, $create_probes, Role::FormerTrainer, $any_user);
            test_cell!(blocked, $create_probes, Role::Blocked, []);
            test_cell!(owner_deleted, $create_probes, Role::OwnerDeleted, []);
        }
    )+};
}

macro_rules! test_cell {
    ($name:ident, $create_probes:ident, $role:expr, $expected:expr) => {
        #[sqlx::test]
        async fn $name(pool: PgPool) {
            let users = LinkedUsers::new(pool).await;
            let probes = $create_probes(&users).await;
            assert_access(&create_viewer(&users, $role).await, &probes, &$expected).await;
        }
    };
}

test_rows! {
    profile(create_profile_probes) { any_user: [Read], follower: [Read], trainer: [Read] }
    public_content(create_public_content_probes) {
        any_user: [Read, ExploreAndLatest],
        follower: [Read, ExploreAndLatest],
        trainer: [Read, ExploreAndLatest],
    }
    followers_content(create_followers_content_probes) {
        any_user: [], follower: [Read], trainer: [Read],
    }
    private_workout(create_private_workout_probes) { any_user: [], follower: [], trainer: [] }
    assigned_workout(create_assigned_workout_probes) {
        any_user: [ByVisibility], follower: [ByVisibility], trainer: [ByVisibility, Read, Write],
    }
    custom_exercise(create_custom_exercise_probes) {
        any_user: [ThroughWorkout, ThroughPost],
        follower: [ThroughWorkout, ThroughPost],
        trainer: [ThroughWorkout, ThroughPost, ThroughSession],
    }
    sessions_graphs_and_body_weight(create_training_log_probes) {
        any_user: [ThroughPost], follower: [ThroughPost], trainer: [ThroughPost, Read],
    }
    body_photo_and_note(create_body_photo_and_note_probes) {
        any_user: [ThroughPost], follower: [ThroughPost], trainer: [ThroughPost],
    }
    session_notes_and_feedback(create_note_and_feedback_probes) {
        any_user: [], follower: [], trainer: [Read],
    }
    likes_and_comments(create_reaction_probes) {
        any_user: [ThroughPost],
        follower: [ThroughPost, ThroughFollowersPost],
        trainer: [ThroughPost, ThroughFollowersPost],
    }
    activity_and_sync_conflicts(create_activity_and_conflict_probes) {
        any_user: [], follower: [], trainer: [],
    }
    media(create_media_probes) {
        any_user: [ThroughProfile, ThroughPost],
        follower: [ThroughProfile, ThroughPost, ThroughFollowersPost],
        trainer: [ThroughProfile, ThroughPost, ThroughFollowersPost],
    }
}

async fn assert_access(viewer: &TestUser, probes: &[Probe], expected: &[Access]) {
    for probe in probes {
        let is_expected = expected.contains(&probe.access);
        assert_eq!(probe.is_granted_to(viewer).await, is_expected, "{probe:?}");
    }
}

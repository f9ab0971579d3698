use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{UserProfile, UserSummary};
use crate::error::{ApiError, ApiResult};
use crate::follows::types::FollowState;

pub async fn require_visible_user(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "select id from visible_users($1) where id = $2",
        viewer_id,
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

pub async fn require_visible_profile(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<UserProfile> {
    let row = sqlx::query!(
        r#"
        select build_user_summary(profile) as "user!: Json<UserSummary>",
            case when profile.is_trainer then profile.trainer_bio end as trainer_bio,
            profile.follower_count as "follower_count!",
            profile.following_count as "following_count!",
            (
                select count(*) from visible_workouts($1)
                where owner_id = $2 and visibility <> 'private'
            ) as "workout_count!",
            profile.approves_followers as "approves_followers!",
            get_follow_state($1, $2) as "follow_state!: FollowState",
            get_follow_state($2, $1) = 'following' as "follows_viewer!"
        from visible_users($1) profile
        where profile.id = $2
        "#,
        viewer_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;

    Ok(UserProfile {
        user: row.user.0,
        trainer_bio: row.trainer_bio,
        follower_count: row.follower_count,
        following_count: row.following_count,
        workout_count: row.workout_count,
        approves_followers: row.approves_followers,
        follow_state: row.follow_state,
        follows_viewer: row.follows_viewer,
    })
}

/// Serializes changes to the relation between two users until the transaction ends.
pub async fn lock_user_pair(
    connection: &mut PgConnection,
    first_id: Uuid,
    second_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("select lock_user_pair($1, $2)", first_id, second_id)
        .execute(connection)
        .await?;
    Ok(())
}

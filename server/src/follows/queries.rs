//! Each function also maintains the activities of the relation that it changes. The caller holds
//! `lock_user_pair` for the two users.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};

/// Replaces a pending request, if there is one.
pub async fn insert_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    delete_follow_request(connection, follower_id, followee_id).await?;
    sqlx::query!(
        "insert into follows (follower_id, followee_id) values ($1, $2)",
        follower_id,
        followee_id,
    )
    .execute(&mut *connection)
    .await?;
    let activity = NewActivity::new(ActivityKind::Follow, follower_id, followee_id);
    record_activity(connection, activity).await
}

pub async fn insert_follow_request(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into follow_requests (follower_id, followee_id) values ($1, $2)",
        follower_id,
        followee_id,
    )
    .execute(&mut *connection)
    .await?;
    let activity = NewActivity::new(ActivityKind::FollowRequest, follower_id, followee_id);
    record_activity(connection, activity).await
}

pub async fn delete_follow_request(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with deleted_activity as (
            delete from activities
            where kind = 'follow_request' and actor_id = $1 and recipient_id = $2
        )
        delete from follow_requests where follower_id = $1 and followee_id = $2
        ",
        follower_id,
        followee_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_follow_and_request(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    delete_follow_request(connection, follower_id, followee_id).await?;
    sqlx::query!(
        "
        with deleted_activities as (
            delete from activities
            where kind = 'follow' and actor_id = $1 and recipient_id = $2
                or kind = 'follow_accepted' and actor_id = $2 and recipient_id = $1
        )
        delete from follows where follower_id = $1 and followee_id = $2
        ",
        follower_id,
        followee_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

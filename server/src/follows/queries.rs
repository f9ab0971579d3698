//! The caller of each query holds `lock_user_pair` for the two users.

use sqlx::PgConnection;
use uuid::Uuid;

/// Replaces a pending request, if there is one.
pub async fn insert_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with deleted_request as (
            delete from follow_requests where follower_id = $1 and followee_id = $2
        )
        insert into follows (follower_id, followee_id) values ($1, $2) on conflict do nothing
        ",
        follower_id,
        followee_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_follow_request(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into follow_requests (follower_id, followee_id) values ($1, $2)
        on conflict do nothing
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
    sqlx::query!(
        "
        with deleted_request as (
            delete from follow_requests where follower_id = $1 and followee_id = $2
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

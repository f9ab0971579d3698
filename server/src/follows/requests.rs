//! Acceptance of follow requests.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// Turns the pending requests of `follower_ids` into follows, and notifies those users. The caller
/// holds the locks of the followee and of each follower.
pub async fn accept_requests(
    connection: &mut PgConnection,
    followee_id: Uuid,
    follower_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with accepted as (
            delete from follow_requests where followee_id = $1 and follower_id = any($2)
            returning follower_id
        ),
        inserted_follows as (
            insert into follows (follower_id, followee_id) select follower_id, $1 from accepted
        ),
        updated_activities as (
            update activities set kind = 'follow', read_at = now()
            where kind = 'follow_request' and recipient_id = $1 and actor_id = any($2)
        )
        insert into activities (kind, actor_id, recipient_id)
        select 'follow_accepted', $1, follower_id from accepted
        ",
        followee_id,
        follower_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Call after `approves_followers` is committed as false, when no further request can arrive.
pub async fn accept_all_requests(pool: &PgPool, followee_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Locks in the same order as `lock_user_pair`, which prevents a deadlock.
    let locked_user_ids = sqlx::query_scalar!(
        "
        select id from users
        where id = any(array(select follower_id from follow_requests where followee_id = $1) || $1)
        order by id
        for no key update
        ",
        followee_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    accept_requests(&mut transaction, followee_id, &locked_user_ids).await?;
    transaction.commit().await
}

use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::TrainerLink;
use crate::error::{ApiError, ApiResult};
use crate::trainers::invites::types::TrainerProfile;
use crate::users::types::UserSummary;

pub async fn find_active_link(
    executor: impl PgExecutor<'_>,
    client_id: Uuid,
) -> sqlx::Result<Option<TrainerLink>> {
    sqlx::query!(
        r#"
        select link.id, link.joined_at as "joined_at!",
            build_user_summary(trainer) as "trainer!: Json<UserSummary>",
            coalesce(trainer.trainer_bio, '') as "bio!"
        from trainer_links link
        join visible_users($1) trainer on trainer.id = link.trainer_id
        where link.client_id = $1 and link.state = 'active'
        "#,
        client_id,
    )
    .map(|row| TrainerLink {
        id: row.id,
        trainer: TrainerProfile {
            user: row.trainer.0,
            bio: row.bio,
        },
        joined_at: row.joined_at.into(),
    })
    .fetch_optional(executor)
    .await
}

pub async fn require_active_client(
    executor: impl PgExecutor<'_>,
    trainer_id: Uuid,
    client_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "select id from training_log_owners($1) where id = $2 and id <> $1",
        trainer_id,
        client_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

/// Requires each of the distinct `client_ids` to be an active client, and keeps their links from
/// ending until the transaction does.
pub async fn lock_active_links(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_ids: &[Uuid],
) -> ApiResult<()> {
    let link_ids = sqlx::query_scalar!(
        "
        select id from trainer_links
        where trainer_id = $1 and state = 'active' and client_id = any($2)
            and client_id in (select id from training_log_owners($1))
        order by id
        for share
        ",
        trainer_id,
        client_ids,
    )
    .fetch_all(connection)
    .await?;
    if link_ids.len() < client_ids.len() {
        return Err(ApiError::NotFound);
    }
    Ok(())
}

/// Returns false if the invite is no longer open. `trainer_links_one_active_trainer` rejects a
/// second trainer.
pub async fn activate_link(
    connection: &mut PgConnection,
    invite_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        update trainer_links set state = 'active', client_id = $2, joined_at = now()
        where id = $1 and is_open_invite(trainer_links)
            and trainer_id in (select id from visible_users($2))
        ",
        invite_id,
        client_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Ends the client's link to a suspended or deleted trainer, which the client cannot see or end.
pub async fn end_hidden_link(connection: &mut PgConnection, client_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update trainer_links set state = 'ended', ended_at = now()
        where client_id = $1 and state = 'active'
            and not exists (select from visible_users($1) where id = trainer_id)
        ",
        client_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the other user of a link that the viewer is or was part of.
pub async fn find_other_user_id(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    link_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"
        select case when trainer_id = $1 then client_id else trainer_id end as "id!"
        from trainer_links
        where id = $2 and client_id is not null and $1 in (trainer_id, client_id)
        "#,
        viewer_id,
        link_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if the link had already ended.
pub async fn mark_link_ended(connection: &mut PgConnection, link_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        update trainer_links set state = 'ended', ended_at = now()
        where id = $1 and state = 'active'
        ",
        link_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the ids of the former clients. Locks rows in the order of [`lock_active_links`].
pub async fn end_links_and_invites(
    connection: &mut PgConnection,
    trainer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let client_ids = sqlx::query_scalar!(
        "
        update trainer_links set state = 'ended', ended_at = now()
        where id in (
            select id from trainer_links where trainer_id = $1 and state <> 'ended'
            order by id
            for update
        )
        returning client_id
        ",
        trainer_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(client_ids.into_iter().flatten().collect())
}

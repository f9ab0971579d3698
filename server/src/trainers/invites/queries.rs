use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::code::generate_invite_code;
use super::types::{TrainerInvite, TrainerProfile};
use crate::users::types::UserSummary;

/// An invite in any state.
pub struct StoredInvite {
    pub id: Uuid,
    pub trainer: TrainerProfile,
    pub is_used: bool,
    pub is_open: bool,
}

pub struct FailedAttempts {
    pub count: i64,
    pub sec_until_first_expiry: i64,
}

/// Returns whether the user is a trainer, and prevents a change of that until the transaction ends.
pub async fn lock_trainer_mode(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        "select is_trainer from users where id = $1 for no key update",
        user_id
    )
    .fetch_one(connection)
    .await
}

/// Generates another code if the first one exists.
pub async fn insert_invite(
    connection: &mut PgConnection,
    trainer_id: Uuid,
) -> sqlx::Result<TrainerInvite> {
    loop {
        let invite = sqlx::query_as!(
            TrainerInvite,
            "
            insert into trainer_links (trainer_id, invite_code) values ($1, $2)
            on conflict (invite_code) do nothing
            returning id, invite_code as code, invite_expires_at as expires_at
            ",
            trainer_id,
            generate_invite_code(),
        )
        .fetch_optional(&mut *connection)
        .await?;
        if let Some(invite) = invite {
            return Ok(invite);
        }
    }
}

/// Newest first.
pub async fn list_open_invites(
    executor: impl PgExecutor<'_>,
    trainer_id: Uuid,
) -> sqlx::Result<Vec<TrainerInvite>> {
    sqlx::query_as!(
        TrainerInvite,
        "
        select id, invite_code as code, invite_expires_at as expires_at
        from trainer_links
        where trainer_id = $1 and is_open_invite(trainer_links)
        order by created_at desc
        ",
        trainer_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns false if the trainer has no such unused invite.
pub async fn mark_invite_revoked(
    executor: impl PgExecutor<'_>,
    trainer_id: Uuid,
    invite_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        update trainer_links set state = 'ended', ended_at = coalesce(ended_at, now())
        where trainer_id = $1 and id = $2 and client_id is null
        ",
        trainer_id,
        invite_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// The code of a trainer whom the viewer may not see is treated as unknown.
pub async fn find_invite(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    code: &str,
) -> sqlx::Result<Option<StoredInvite>> {
    sqlx::query!(
        r#"
        select link.id,
            build_user_summary(trainer) as "trainer!: Json<UserSummary>",
            coalesce(trainer.trainer_bio, '') as "bio!",
            link.client_id is not null as "is_used!",
            is_open_invite(link) as "is_open!"
        from trainer_links link
        join visible_users($1) trainer on trainer.id = link.trainer_id
        where link.invite_code = $2
        "#,
        viewer_id,
        code,
    )
    .map(|row| StoredInvite {
        id: row.id,
        trainer: TrainerProfile {
            user: row.trainer.0,
            bio: row.bio,
        },
        is_used: row.is_used,
        is_open: row.is_open,
    })
    .fetch_optional(connection)
    .await
}

/// Summarizes the user's failed attempts of the last hour, and deletes the older ones.
pub async fn summarize_failed_attempts(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<FailedAttempts> {
    sqlx::query_as!(
        FailedAttempts,
        r#"
        with expired as (
            delete from failed_invite_attempts
            where user_id = $1 and attempted_at <= now() - interval '1 hour'
            returning id
        )
        select count(*) as "count!",
            coalesce(ceil(extract(epoch from min(attempted_at) + interval '1 hour' - now())), 0)::bigint
                as "sec_until_first_expiry!"
        from failed_invite_attempts
        where user_id = $1 and id not in (select id from expired)
        "#,
        user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_failed_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into failed_invite_attempts (user_id) values ($1)",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

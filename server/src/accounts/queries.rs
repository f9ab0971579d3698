use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Account, AccountUpdate};
use crate::exercises::catalogue::CATALOGUE;
use crate::media::url::MediaUrl;
use crate::weight::WeightUnit;

pub async fn fetch_account(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Account> {
    let row = sqlx::query!(
        r#"
        select handle, display_name, avatar_media_id, gym, unit as "unit: WeightUnit",
            default_rest_sec, is_trainer, trainer_bio, approves_followers, created_at,
            find_ready_image_id(avatar_media_id) as "avatar_url: MediaUrl"
        from users
        where id = $1
        "#,
        user_id,
    )
    .fetch_one(executor)
    .await?;

    Ok(Account {
        id: user_id,
        handle: row.handle,
        display_name: row.display_name,
        avatar_media_id: row.avatar_media_id,
        avatar_url: row.avatar_url,
        gym: row.gym,
        unit: row.unit,
        default_rest_sec: row.default_rest_sec,
        is_trainer: row.is_trainer,
        trainer_bio: row.trainer_bio,
        approves_followers: row.approves_followers,
        created_at: row.created_at.into(),
        catalogue_version: CATALOGUE.version.clone(),
    })
}

/// An account that has no display name takes its handle as one.
pub async fn update_account(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    update: &AccountUpdate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update users
        set handle = coalesce($2, handle),
            display_name = coalesce($3, nullif(display_name, ''), $2, ''),
            gym = nullif(coalesce($4, gym), ''),
            unit = coalesce($5, unit),
            default_rest_sec = coalesce($6, default_rest_sec),
            approves_followers = coalesce($7, approves_followers),
            avatar_media_id = case when $8 then $9 else avatar_media_id end
        where id = $1
        ",
        user_id,
        update.handle,
        update.display_name,
        update.gym,
        update.unit as Option<WeightUnit>,
        update.default_rest_sec,
        update.approves_followers,
        update.avatar_media_id.is_some(),
        update.avatar_media_id.flatten(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

use sqlx::PgExecutor;
use uuid::Uuid;

use super::access_token::TokenHash;
use super::id_token::Identity;
use crate::error::{ApiError, ApiResult};

pub struct AccountStatus {
    /// `None` once the removal job has deleted the user's row.
    user_id: Option<Uuid>,
    pub has_handle: bool,
    is_deleted: bool,
    is_suspended: bool,
}

impl AccountStatus {
    /// Returns the user id, unless the account is deleted or suspended.
    pub fn require_usable_account(&self) -> ApiResult<Uuid> {
        let user_id = self
            .user_id
            .filter(|_| !self.is_deleted)
            .ok_or(ApiError::AccountDeleted)?;
        if self.is_suspended {
            return Err(ApiError::AccountSuspended);
        }
        Ok(user_id)
    }
}

pub async fn find_account_status(
    executor: impl PgExecutor<'_>,
    token_hash: &TokenHash,
) -> sqlx::Result<Option<AccountStatus>> {
    sqlx::query_as!(
        AccountStatus,
        r#"
        select token.user_id,
            users.handle is not null as "has_handle!",
            users.deleted_at is not null as "is_deleted!",
            users.suspended_at is not null as "is_suspended!"
        from access_tokens token
        left join users on users.id = token.user_id
        where token.token_hash = $1
        "#,
        token_hash.as_slice(),
    )
    .fetch_optional(executor)
    .await
}

pub async fn upsert_user(
    executor: impl PgExecutor<'_>,
    identity: &Identity,
) -> sqlx::Result<AccountStatus> {
    sqlx::query_as!(
        AccountStatus,
        r#"
        insert into users (oidc_issuer, oidc_subject, display_name, verified_email)
        values ($1, $2, $3, $4)
        on conflict on constraint users_identity_unique do update
            set verified_email = coalesce(excluded.verified_email, users.verified_email)
        returning id as "user_id?",
            handle is not null as "has_handle!",
            deleted_at is not null as "is_deleted!",
            suspended_at is not null as "is_suspended!"
        "#,
        identity.issuer,
        identity.subject,
        identity.display_name,
        identity.verified_email,
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_access_token(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    token_hash: &TokenHash,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into access_tokens (token_hash, user_id) values ($1, $2)",
        token_hash.as_slice(),
        user_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_access_token(
    executor: impl PgExecutor<'_>,
    token_hash: &TokenHash,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from access_tokens where token_hash = $1",
        token_hash.as_slice()
    )
    .execute(executor)
    .await?;
    Ok(())
}

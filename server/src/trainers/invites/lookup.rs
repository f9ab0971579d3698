//! Resolves a code that a user entered.

use sqlx::PgPool;
use uuid::Uuid;

use super::code::parse_invite_code;
use super::queries::{self, StoredInvite};
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_WRONG_INVITE_CODES_PER_HOUR;
use crate::users::queries::lock_user_pair;

/// Uses its own transaction, so that a wrong code is counted although the request fails.
pub async fn look_up_invite(
    pool: &PgPool,
    viewer_id: Uuid,
    code_input: &str,
) -> ApiResult<StoredInvite> {
    let mut transaction = pool.begin().await?;
    // Without the lock, concurrent attempts would all read a count below the limit.
    lock_user_pair(&mut transaction, viewer_id, viewer_id).await?;
    let attempts = queries::summarize_failed_attempts(&mut transaction, viewer_id).await?;
    if attempts.count >= MAX_WRONG_INVITE_CODES_PER_HOUR.into() {
        return Err(ApiError::InviteAttemptsExceeded {
            retry_after_sec: attempts.sec_until_first_expiry.unsigned_abs(),
        });
    }

    let invite = match parse_invite_code(code_input) {
        Some(code) => queries::find_invite(&mut transaction, viewer_id, &code).await?,
        None => None,
    };
    if invite.is_none() {
        queries::insert_failed_attempt(&mut transaction, viewer_id).await?;
    }
    transaction.commit().await?;
    invite.ok_or(ApiError::InviteNotFound)
}

pub fn require_usable_invite(invite: &StoredInvite, viewer_id: Uuid) -> ApiResult<()> {
    if invite.trainer.user.id == viewer_id {
        return Err(ApiError::OwnInvite);
    }
    if invite.is_used {
        return Err(ApiError::InviteUsed);
    }
    if !invite.is_open {
        return Err(ApiError::InviteExpired);
    }
    Ok(())
}

//! The error type of every handler, and its JSON body.

use axum::Json;
use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::MAX_WRONG_INVITE_CODES_PER_HOUR;

/// Connection exception, transaction rollback (deadlock), insufficient resources, and operator
/// intervention (shutdown, start-up, statement timeout).
const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    BadRequest(String),
    #[error("the bearer token is missing, unknown or revoked")]
    Unauthorized,
    #[error("idToken was rejected: {0}")]
    InvalidIdToken(String),
    #[error("the account is deleted")]
    AccountDeleted,
    #[error("the account is suspended")]
    AccountSuspended,
    #[error("the account has no handle")]
    ProfileIncomplete,
    #[error("the resource does not exist or is not visible to the viewer")]
    NotFound,
    #[error("the path does not support this method")]
    MethodNotAllowed,
    #[error("the request exceeded the server's timeout")]
    RequestTimeout,
    #[error("handle belongs to another user")]
    HandleTaken,
    #[error("the viewer has not turned trainer mode on")]
    TrainerModeOff,
    #[error("code matches no invite")]
    InviteNotFound,
    #[error("code has expired or was revoked")]
    InviteExpired,
    #[error("code has already been used")]
    InviteUsed,
    #[error("code was issued by the viewer")]
    OwnInvite,
    #[error("the viewer already has an active trainer")]
    AlreadyHasTrainer,
    #[error("code may be wrong at most {MAX_WRONG_INVITE_CODES_PER_HOUR} times per hour")]
    InviteAttemptsExceeded { retry_after_sec: u64 },
    #[error("the rate limit is exceeded; retry after {retry_after_sec} s")]
    RateLimited { retry_after_sec: u64 },
    #[error("referenced record {0} does not exist")]
    MissingReference(Uuid),
    #[error("the request body must be at most {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("{}", join_messages(.0))]
    Validation(Vec<FieldError>),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("a service that the request depends on is unavailable")]
    ServiceUnavailable(#[source] anyhow::Error),
}

/// The body of every response with a 4xx or 5xx status.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For developers. The app derives its own text from `code` and `fieldErrors`.
    pub message: String,
    pub field_errors: Vec<FieldError>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    BadRequest,
    Unauthorized,
    InvalidIdToken,
    AccountDeleted,
    AccountSuspended,
    ProfileIncomplete,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    HandleTaken,
    TrainerModeOff,
    InviteNotFound,
    InviteExpired,
    InviteUsed,
    OwnInvite,
    AlreadyHasTrainer,
    InviteAttemptsExceeded,
    RateLimited,
    MissingReference,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    Internal,
    ServiceUnavailable,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// A path such as `items[2].targetReps`.
    pub field: String,
    pub code: FieldErrorCode,
    pub message: String,
    #[schema(required)]
    pub min: Option<f64>,
    #[schema(required)]
    pub max: Option<f64>,
}

/// `min` and `max` bound a number for `out_of_range`, the code points of a text for
/// `invalid_length`, and the elements of a list for `invalid_count`.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    OutOfRange,
    InvalidLength,
    InvalidCount,
    InvalidCharacter,
    InvalidValue,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::BadRequest(_) => (Status::BAD_REQUEST, Code::BadRequest),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::InvalidIdToken(_) => (Status::UNAUTHORIZED, Code::InvalidIdToken),
            Self::AccountDeleted => (Status::UNAUTHORIZED, Code::AccountDeleted),
            Self::AccountSuspended => (Status::UNAUTHORIZED, Code::AccountSuspended),
            Self::ProfileIncomplete => (Status::FORBIDDEN, Code::ProfileIncomplete),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::RequestTimeout => (Status::REQUEST_TIMEOUT, Code::RequestTimeout),
            Self::HandleTaken => (Status::CONFLICT, Code::HandleTaken),
            Self::TrainerModeOff => (Status::FORBIDDEN, Code::TrainerModeOff),
            Self::InviteNotFound => (Status::NOT_FOUND, Code::InviteNotFound),
            Self::InviteExpired => (Status::GONE, Code::InviteExpired),
            Self::InviteUsed => (Status::CONFLICT, Code::InviteUsed),
            Self::OwnInvite => (Status::CONFLICT, Code::OwnInvite),
            Self::AlreadyHasTrainer => (Status::CONFLICT, Code::AlreadyHasTrainer),
            Self::InviteAttemptsExceeded { .. } => {
                (Status::TOO_MANY_REQUESTS, Code::InviteAttemptsExceeded)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::MissingReference(_) => (Status::CONFLICT, Code::MissingReference),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::UnsupportedMediaType => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::Validation(_) => (Status::UNPROCESSABLE_ENTITY, Code::ValidationFailed),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
            Self::ServiceUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
        }
    }

    fn get_retry_after_sec(&self) -> Option<u64> {
        match *self {
            Self::InviteAttemptsExceeded { retry_after_sec }
            | Self::RateLimited { retry_after_sec } => Some(retry_after_sec),
            _ => None,
        }
    }
}

impl From<ApiError> for ErrorBody {
    fn from(error: ApiError) -> Self {
        let (_, code) = error.get_status_and_code();
        let message = error.to_string();
        let field_errors = match error {
            ApiError::Validation(field_errors) => field_errors,
            _ => Vec::new(),
        };
        Self {
            code,
            message,
            field_errors,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::Internal(cause) | Self::ServiceUnavailable(cause) = &self {
            tracing::error!("{cause:#}");
        }
        let (status, _) = self.get_status_and_code();
        let mut headers = HeaderMap::new();
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        if let Some(retry_after_sec) = self.get_retry_after_sec() {
            headers.insert(header::RETRY_AFTER, retry_after_sec.into());
        }
        (status, headers, Json(ErrorBody::from(self))).into_response()
    }
}

/// Maps each named constraint that a valid request can violate to its API error.
impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient_failure(&error) {
            return Self::ServiceUnavailable(error.into());
        }
        match error
            .as_database_error()
            .and_then(|error| error.constraint())
        {
            Some("users_handle_unique") => Self::HandleTaken,
            Some("trainer_links_one_active_trainer") => Self::AlreadyHasTrainer,
            // The referenced row was deleted after the request's visibility check.
            Some(
                "likes_post_id_fkey"
                | "comments_post_id_fkey"
                | "activities_post_id_fkey"
                | "activities_workout_id_fkey"
                | "session_feedback_session_id_fkey",
            ) => Self::NotFound,
            _ => Self::Internal(error.into()),
        }
    }
}

fn is_transient_failure(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed | sqlx::Error::Io(_) => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_CLASSES
                .iter()
                .any(|class| sqlstate.starts_with(class))
        }),
        _ => false,
    }
}

fn join_messages(field_errors: &[FieldError]) -> String {
    let messages: Vec<_> = field_errors
        .iter()
        .map(|error| error.message.as_str())
        .collect();
    messages.join("; ")
}

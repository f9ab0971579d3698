//! axum's extractors with [`ApiError`] as their rejection. Handlers use these, not the originals.

use std::error::Error;
use std::iter::successors;

use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::ApiError;
use crate::limits::MAX_BODY_BYTES;
use crate::validation::reject_json;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    /// `axum::Json` serializes into a `BytesMut`, whose small writes are slower than a `Vec`'s.
    fn into_response(self) -> Response {
        let content_type = HeaderValue::from_static("application/json");
        match serde_json::to_vec(&self.0) {
            Ok(body) => ([(header::CONTENT_TYPE, content_type)], body).into_response(),
            Err(error) => ApiError::Internal(error.into()).into_response(),
        }
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let json_error = successors(rejection.source(), |&error| error.source())
            .find_map(|error| error.downcast_ref());
        match (rejection.status(), json_error) {
            (StatusCode::UNPROCESSABLE_ENTITY, Some(error)) => reject_json(error),
            (StatusCode::PAYLOAD_TOO_LARGE, _) => Self::PayloadTooLarge {
                max_bytes: MAX_BODY_BYTES,
            },
            (StatusCode::UNSUPPORTED_MEDIA_TYPE, _) => Self::UnsupportedMediaType,
            _ => Self::BadRequest(rejection.body_text()),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        if rejection.status().is_server_error() {
            return Self::Internal(rejection.into());
        }
        // A malformed id names no resource.
        Self::NotFound
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::BadRequest(rejection.body_text())
    }
}

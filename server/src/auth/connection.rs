//! The database connection of a read request.

use std::sync::Arc;

use anyhow::Context;
use axum::extract::{FromRequestParts, Request};
use axum::http::request::Parts;
use sqlx::Postgres;
use sqlx::pool::PoolConnection;

use crate::error::{ApiError, ApiResult};

/// The connection that authenticated a GET request. SQLx pings each connection that returns to the
/// pool, so acquiring a second one for the handler would cost a round trip.
pub struct ReadConnection(pub PoolConnection<Postgres>);

impl ReadConnection {
    pub(super) fn attach_to_request(self, request: &mut Request) {
        // An extension must implement `Clone`.
        request.extensions_mut().insert(Arc::new(self));
    }
}

impl<S: Sync> FromRequestParts<S> for ReadConnection {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let connection = parts
            .extensions
            .remove::<Arc<Self>>()
            .and_then(Arc::into_inner);
        Ok(connection.context("ReadConnection requires a protected GET route")?)
    }
}

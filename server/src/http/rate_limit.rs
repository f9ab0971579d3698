//! Token buckets in the memory of this process. Reads are never limited.

use std::sync::Arc;
use std::time::Duration;

use axum::http::{Method, Request};
use axum::response::{IntoResponse, Response};
use tokio::time::sleep;
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::key_extractor::KeyExtractor;
use tower_governor::{GovernorError, GovernorLayer};
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

use super::client_address::ClientAddressExtractor;
use super::openapi::declare_rate_limit;
use super::state::AppState;
use crate::auth::viewer::Viewer;
use crate::config::RateLimitConfig;
use crate::error::ApiError;
use crate::limits::RateLimit;

const WRITE_METHODS: [Method; 4] = [Method::POST, Method::PUT, Method::PATCH, Method::DELETE];
const EVICTION_INTERVAL: Duration = Duration::from_mins(1);

/// The writes of `routes` share one bucket for each user. Authentication must run first.
pub fn limit_by_viewer(
    routes: OpenApiRouter<AppState>,
    limit: RateLimit,
    config: &RateLimitConfig,
) -> OpenApiRouter<AppState> {
    limit_routes(routes, limit, config, ViewerIdExtractor)
}

/// The writes of `routes` share one bucket for each client address.
pub fn limit_by_client_address(
    routes: OpenApiRouter<AppState>,
    limit: RateLimit,
    config: &RateLimitConfig,
) -> OpenApiRouter<AppState> {
    let key_extractor = ClientAddressExtractor {
        trusted_header: config.client_address_header.clone(),
    };
    limit_routes(routes, limit, config, key_extractor)
}

fn limit_routes(
    mut routes: OpenApiRouter<AppState>,
    limit: RateLimit,
    config: &RateLimitConfig,
    key_extractor: impl KeyExtractor<Key: Send + Sync> + Send + Sync + 'static,
) -> OpenApiRouter<AppState> {
    let governor_config = GovernorConfigBuilder::default()
        .key_extractor(key_extractor)
        .methods(WRITE_METHODS.to_vec())
        .burst_size(limit.burst_size * config.rate_limit_multiplier)
        .period(limit.refill_interval / config.rate_limit_multiplier)
        .finish()
        .expect("burst_size and refill_interval must be above 0");
    start_eviction(governor_config.limiter(), |limiter| {
        limiter.retain_recent();
        limiter.shrink_to_fit();
    });

    declare_rate_limit(routes.get_openapi_mut());
    routes.route_layer(GovernorLayer::new(governor_config).error_handler(build_error_response))
}

/// Calls `evict_idle_keys` at each `EVICTION_INTERVAL` until `limiter` is dropped.
fn start_eviction<Limiter: Send + Sync + 'static>(
    limiter: &Arc<Limiter>,
    evict_idle_keys: fn(&Limiter),
) {
    let limiter = Arc::downgrade(limiter);
    tokio::spawn(async move {
        loop {
            sleep(EVICTION_INTERVAL).await;
            let Some(limiter) = limiter.upgrade() else {
                return;
            };
            evict_idle_keys(&limiter);
        }
    });
}

fn build_error_response(error: GovernorError) -> Response {
    let error = match error {
        // `wait_time` is rounded down, so a retry after it would be rejected too.
        GovernorError::TooManyRequests { wait_time, .. } => ApiError::RateLimited {
            retry_after_sec: wait_time + 1,
        },
        error => ApiError::Internal(error.into()),
    };
    error.into_response()
}

#[derive(Clone)]
struct ViewerIdExtractor;

impl KeyExtractor for ViewerIdExtractor {
    type Key = Uuid;

    fn extract<Body>(&self, request: &Request<Body>) -> Result<Uuid, GovernorError> {
        let viewer = request.extensions().get::<Viewer>();
        Ok(viewer.ok_or(GovernorError::UnableToExtractKey)?.id)
    }
}

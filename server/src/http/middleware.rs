use std::any::Any;
use std::time::Duration;

use anyhow::anyhow;
use axum::Router;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::{HeaderName, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower::ServiceBuilder;
use tower_http::ServiceBuilderExt;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::cors::{self, CorsLayer};
use tower_http::request_id::MakeRequestUuid;
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::config::HttpConfig;
use crate::error::ApiError;
use crate::limits::MAX_BODY_BYTES;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const CORS_MAX_AGE: Duration = Duration::from_hours(1);

pub fn apply_middleware(router: Router, config: &HttpConfig) -> Router {
    let timeout = Duration::from_secs(config.request_timeout_sec);
    let limits = ServiceBuilder::new()
        .layer(map_response(add_timeout_body))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::REQUEST_TIMEOUT,
            timeout,
        ))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    let transport = ServiceBuilder::new()
        .sensitive_headers([header::AUTHORIZATION])
        .set_request_id(REQUEST_ID_HEADER, MakeRequestUuid)
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
        .propagate_request_id(REQUEST_ID_HEADER)
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
        .layer(build_cors_layer(config))
        .layer(CatchPanicLayer::custom(build_panic_response));
    router
        .layer(limits)
        .layer(map_response(disable_caching))
        .layer(transport)
}

/// Omits the query string, which can contain search text.
fn create_request_span(request: &Request) -> Span {
    let request_id = request
        .headers()
        .get(REQUEST_ID_HEADER)
        .and_then(|value| value.to_str().ok());
    let (method, path) = (request.method().as_str(), request.uri().path());
    tracing::info_span!("request", method, path, request_id)
}

fn build_cors_layer(config: &HttpConfig) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_allowed_origins.0.clone())
        .allow_methods(cors::Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([REQUEST_ID_HEADER, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}

/// The HTTP clients of iOS and Android write responses to a disk cache, which outlives sign-out.
async fn disable_caching(response: Response) -> impl IntoResponse {
    ([(header::CACHE_CONTROL, "no-store")], response)
}

/// `TimeoutLayer` responds with an empty body.
async fn add_timeout_body(response: Response) -> Response {
    match response.status() {
        StatusCode::REQUEST_TIMEOUT => ApiError::RequestTimeout.into_response(),
        _ => response,
    }
}

fn build_panic_response(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::Internal(anyhow!("the handler panicked")).into_response()
}

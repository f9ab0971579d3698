use axum::http::Method;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

use crate::support::*;

struct Operation {
    method: Method,
    path: String,
    is_public: bool,
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, operations_by_method) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations_by_method.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.replace("{id}", &Uuid::new_v4().to_string()),
                is_public: operation["security"] == json!([{}]),
            });
        }
    }
    operations
}

#[test]
fn only_sign_in_events_and_health_need_no_bearer_token() {
    let public_operations = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public);

    let paths: Vec<_> = public_operations.map(|operation| operation.path).collect();

    assert_eq!(paths, ["/auth/signin", "/events", "/health"]);
}

#[sqlx::test]
async fn every_protected_route_returns_401_without_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for operation in list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public)
    {
        let response = app.server.method(operation.method, &operation.path).await;

        assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
    }
}

#[sqlx::test]
async fn every_read_route_needs_only_one_connection(
    pool_options: PgPoolOptions,
    connect_options: PgConnectOptions,
) {
    let pool = pool_options
        .max_connections(1)
        .connect_lazy_with(connect_options);
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    for operation in list_operations()
        .into_iter()
        .filter(|operation| operation.method == Method::GET)
    {
        let status = user.get(&operation.path).await.status_code();

        assert!(!status.is_server_error(), "{}: {status}", operation.path);
    }
}

#[sqlx::test]
async fn head_request_succeeds_on_read_route(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.build_request(Method::HEAD, "/feed").await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn health_returns_204(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/health")
        .await
        .assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test]
async fn health_returns_503_without_database(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.pool.close().await;

    let response = app.server.get("/health").await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "service_unavailable",
    );
}

#[sqlx::test]
async fn deadlock_returns_503(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let statement = "
        create or replace function lock_user_pair(first_id uuid, second_id uuid) returns void
        language plpgsql as 'begin raise deadlock_detected; end'";
    app.execute_sql(statement, &[]).await;

    let response = user.delete(&format!("/follows/{}", Uuid::new_v4())).await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "service_unavailable",
    );
}

#[sqlx::test]
async fn response_has_request_id(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let request_id = app.server.get("/unknown").await.header("x-request-id");

    assert!(Uuid::try_parse_ascii(request_id.as_bytes()).is_ok());
}

#[sqlx::test]
async fn unknown_path_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_error(
        &app.server.get("/unknown").await,
        StatusCode::NOT_FOUND,
        "not_found",
    );
}

#[sqlx::test]
async fn malformed_id_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    assert_error(
        &user.get("/workouts/12").await,
        StatusCode::NOT_FOUND,
        "not_found",
    );
}

#[sqlx::test]
async fn unsupported_method_returns_405(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    assert_error(
        &user.delete("/feed").await,
        StatusCode::METHOD_NOT_ALLOWED,
        "method_not_allowed",
    );
}

#[sqlx::test]
async fn malformed_json_returns_400(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let request = user.build_request(Method::PATCH, "/me");
    let response = request.text("{").content_type("application/json").await;

    assert_error(&response, StatusCode::BAD_REQUEST, "bad_request");
}

#[sqlx::test]
async fn wrong_content_type_returns_415(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.build_request(Method::PATCH, "/me").text("{}").await;

    assert_error(
        &response,
        StatusCode::UNSUPPORTED_MEDIA_TYPE,
        "unsupported_media_type",
    );
}

#[sqlx::test]
async fn value_outside_schema_returns_422_with_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.patch("/me", json!({ "unit": "stone" })).await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    assert_eq!(response.json::<Value>()["fieldErrors"][0]["field"], "unit");
}

#[sqlx::test]
async fn body_above_2_mb_returns_413(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let gym = "x".repeat(2 * 1024 * 1024);

    let response = user.patch("/me", json!({ "gym": gym })).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "payload_too_large",
    );
}

#[sqlx::test]
async fn request_that_exceeds_timeout_returns_408(pool: PgPool) {
    let app = TestApp::with_http_config(pool, |config| config.request_timeout_sec = 1).await;
    let _lock = app
        .pool
        .begin_with("begin; lock table access_tokens")
        .await
        .unwrap();

    let response = app.server.get("/me").authorization_bearer("token").await;

    assert_error(&response, StatusCode::REQUEST_TIMEOUT, "request_timeout");
}

#[sqlx::test]
async fn preflight_allows_configured_origin(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let request = app.server.method(Method::OPTIONS, "/me");
    let response = request.add_header("origin", "https://app.example").await;

    response
        .assert_status_ok()
        .assert_header("access-control-allow-origin", "https://app.example");
}

#[sqlx::test]
async fn preflight_does_not_allow_other_origin(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let request = app.server.method(Method::OPTIONS, "/me");
    let response = request.add_header("origin", "https://other.example").await;

    assert_eq!(response.maybe_header("access-control-allow-origin"), None);
}

#[sqlx::test]
async fn response_is_not_cacheable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.get("/sync").await;

    response.assert_header("cache-control", "no-store");
}

//! A bucket refills while a test runs, so the tests assert bounds instead of exact counts.

use std::time::Duration;

use axum_test::TestResponse;
use tokio::time::sleep;

use crate::support::*;

const MAX_REQUEST_COUNT: u32 = 2000;

async fn start_limited_app(pool: PgPool) -> TestApp {
    TestApp::with_http_config(pool, |config| {
        config.rate_limits.rate_limit_multiplier = 1;
        config.rate_limits.client_address_header = Some("x-forwarded-for".parse().unwrap());
    })
    .await
}

/// Repeats a successful request until it gets 429. Returns the number of successes and the 429.
async fn exhaust_limit(send_request: impl AsyncFn() -> TestResponse) -> (u32, TestResponse) {
    for success_count in 0..MAX_REQUEST_COUNT {
        let response = send_request().await;
        if !response.status_code().is_success() {
            assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
            return (success_count, response);
        }
    }
    panic!("no 429 within {MAX_REQUEST_COUNT} requests");
}

async fn sign_in_from(app: &TestApp, client_address: &str) -> TestResponse {
    app.server
        .post("/auth/signin")
        .add_header("x-forwarded-for", client_address)
        .add_header("origin", "https://app.example")
        .json(&json!({ "idToken": app.issuer.issue_token("user") }))
        .await
}

async fn mark_activities_read(user: &TestUser) -> TestResponse {
    let body = json!({ "newestCreatedAt": "2025-03-03T10:00:00.000Z" });
    user.post("/activity/read", body).await
}

async fn report_user(reporter: &TestUser, target: &TestUser) -> TestResponse {
    let body = json!({ "target": "user", "targetId": target.id, "reason": "spam" });
    reporter.post("/reports", body).await
}

#[sqlx::test]
async fn sign_in_is_limited_after_30_requests(pool: PgPool) {
    let app = start_limited_app(pool).await;

    let (success_count, _) = exhaust_limit(async || sign_in_from(&app, "203.0.113.7").await).await;

    assert!((30..60).contains(&success_count), "{success_count}");
}

#[sqlx::test]
async fn sign_in_limit_does_not_affect_another_address(pool: PgPool) {
    let app = start_limited_app(pool).await;
    exhaust_limit(async || sign_in_from(&app, "203.0.113.7").await).await;

    sign_in_from(&app, "203.0.113.8").await.assert_status_ok();
}

#[sqlx::test]
async fn retry_after_is_exposed_to_browsers(pool: PgPool) {
    let app = start_limited_app(pool).await;

    let (_, response) = exhaust_limit(async || sign_in_from(&app, "203.0.113.7").await).await;

    response
        .assert_header("access-control-allow-origin", "https://app.example")
        .assert_header("access-control-expose-headers", "x-request-id,retry-after");
}

#[sqlx::test]
async fn writes_are_limited_after_120_requests(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let user = app.sign_in("user").await;

    let (success_count, _) = exhaust_limit(async || mark_activities_read(&user).await).await;

    assert!(success_count >= 120, "{success_count}");
}

#[sqlx::test]
async fn write_succeeds_once_retry_after_has_elapsed(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let user = app.sign_in("user").await;
    let (_, response) = exhaust_limit(async || mark_activities_read(&user).await).await;

    sleep(Duration::from_secs(get_retry_after_sec(&response))).await;

    mark_activities_read(&user).await.assert_status_success();
}

#[sqlx::test]
async fn write_limit_does_not_affect_reads_or_sign_out(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let user = app.sign_in("user").await;
    exhaust_limit(async || mark_activities_read(&user).await).await;

    user.get("/sync").await.assert_status_ok();
    user.post("/auth/signout", json!({}))
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn comments_are_limited_after_20_requests(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let user = app.create_user("user").await;
    let post = user.share(&build_session(), "public").await;

    let (success_count, _) =
        exhaust_limit(async || user.send_comment(&post, Uuid::new_v4(), "Strong").await).await;

    assert!((20..30).contains(&success_count), "{success_count}");
}

#[sqlx::test]
async fn uploads_are_limited_after_40_requests(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();

    let (success_count, _) =
        exhaust_limit(async || user.post("/media", photo.build_upload_request()).await).await;

    assert!((40..50).contains(&success_count), "{success_count}");
}

#[sqlx::test]
async fn reports_are_limited_after_10_requests(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let reporter = app.create_user("reporter").await;
    let target = app.create_user("target").await;

    let (success_count, _) = exhaust_limit(async || report_user(&reporter, &target).await).await;

    assert_eq!(success_count, 10);
}

#[sqlx::test]
async fn limit_applies_to_each_token_of_user(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let reporter = app.create_user("reporter").await;
    let target = app.create_user("target").await;
    exhaust_limit(async || report_user(&reporter, &target).await).await;

    let response = report_user(&app.sign_in("reporter").await, &target).await;

    response.assert_status(StatusCode::TOO_MANY_REQUESTS);
}

#[sqlx::test]
async fn limit_does_not_affect_another_user(pool: PgPool) {
    let app = start_limited_app(pool).await;
    let reporter = app.create_user("reporter").await;
    let other = app.create_user("other").await;
    exhaust_limit(async || report_user(&reporter, &other).await).await;

    report_user(&other, &reporter).await.assert_status_success();
}

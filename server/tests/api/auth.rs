use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use jsonwebtoken::{Algorithm, EncodingKey, Header, get_current_timestamp};

use crate::support::*;

async fn assert_token_is_rejected(app: &TestApp, id_token: &str) {
    let response = app.post_id_token(id_token).await;
    assert_error(&response, StatusCode::UNAUTHORIZED, "invalid_id_token");
}

fn issue_token_with_claim(app: &TestApp, name: &str, value: Value) -> String {
    let mut claims = app.issuer.build_claims("subject");
    claims[name] = value;
    app.issuer.sign_token(&claims)
}

#[sqlx::test]
async fn first_sign_in_creates_account_without_handle(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "name", json!("Sam Keller"));

    let body: Value = app.post_id_token(&id_token).await.json();

    assert_eq!(body["account"]["handle"], Value::Null);
    assert_eq!(body["account"]["displayName"], "Sam Keller");
}

#[sqlx::test]
async fn second_sign_in_returns_same_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let second_sign_in = app.sign_in("user").await;

    assert_eq!(second_sign_in.id, user.id);
}

#[sqlx::test]
async fn sign_in_accepts_audience_as_array(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "aud", json!([CLIENT_ID]));

    app.post_id_token(&id_token).await.assert_status_ok();
}

#[sqlx::test]
async fn sign_in_rejects_wrong_signature(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let header = FakeIssuer::build_header(Algorithm::ES256);
    let claims = app.issuer.build_claims("subject");
    let id_token = sign_claims(&header, &claims, &generate_signing_key());

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_symmetric_algorithm(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let header = FakeIssuer::build_header(Algorithm::HS256);
    let secret = EncodingKey::from_secret(&[7; 32]).unwrap();
    let id_token = sign_claims(&header, &app.issuer.build_claims("subject"), &secret);

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_algorithm_none(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let header = BASE64_URL_SAFE_NO_PAD.encode(r#"{"alg":"none"}"#);
    let claims = BASE64_URL_SAFE_NO_PAD.encode(app.issuer.build_claims("subject").to_string());

    assert_token_is_rejected(&app, &format!("{header}.{claims}.")).await;
}

#[sqlx::test]
async fn sign_in_rejects_wrong_issuer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "iss", json!("https://other.example"));

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_wrong_audience(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "aud", json!("other-app"));

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_additional_audience(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "aud", json!([CLIENT_ID, "other-app"]));

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_wrong_authorized_party(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "azp", json!("other-app"));

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_expired_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_token = issue_token_with_claim(&app, "exp", json!(get_current_timestamp() - 120));

    assert_token_is_rejected(&app, &id_token).await;
}

#[sqlx::test]
async fn sign_in_rejects_token_without_a_required_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for name in ["exp", "iss", "aud", "sub"] {
        let mut claims = app.issuer.build_claims("subject");
        claims.as_object_mut().unwrap().remove(name);

        assert_token_is_rejected(&app, &app.issuer.sign_token(&claims)).await;
    }
}

#[sqlx::test]
async fn unknown_key_id_does_not_refetch_keys_within_a_minute(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.sign_in("subject").await;
    let header = Header {
        kid: Some("unknown".to_owned()),
        ..Header::new(Algorithm::ES256)
    };
    let claims = app.issuer.build_claims("subject");

    assert_token_is_rejected(
        &app,
        &sign_claims(&header, &claims, &app.issuer.signing_key),
    )
    .await;

    assert_eq!(app.issuer.count_key_requests(), 1);
}

#[sqlx::test]
async fn sign_in_returns_503_while_issuer_is_down(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.issuer.stop();

    let response = app.post_id_token(&app.issuer.issue_token("subject")).await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "service_unavailable",
    );
}

#[sqlx::test]
async fn access_token_is_stored_as_its_hash(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let statement = "select token_hash = sha256($1) from access_tokens";
    let query = sqlx::query_scalar(statement).bind(user.access_token.as_bytes());
    let is_hash: bool = query.fetch_one(&app.pool).await.unwrap();

    assert!(is_hash);
}

#[sqlx::test]
async fn sign_out_revokes_access_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    user.post("/auth/signout", json!({})).await;

    assert_error(
        &user.get("/me").await,
        StatusCode::UNAUTHORIZED,
        "unauthorized",
    );
}

#[sqlx::test]
async fn sign_out_keeps_other_access_tokens(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let second_sign_in = app.sign_in("user").await;

    user.post("/auth/signout", json!({})).await;

    second_sign_in.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn token_of_deleted_account_gets_account_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    app.mark_user_deleted(&user).await;

    assert_error(
        &user.get("/me").await,
        StatusCode::UNAUTHORIZED,
        "account_deleted",
    );
}

#[sqlx::test]
async fn token_of_purged_account_gets_account_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    app.purge_user(&user).await;

    assert_error(
        &user.get("/me").await,
        StatusCode::UNAUTHORIZED,
        "account_deleted",
    );
}

#[sqlx::test]
async fn sign_in_refuses_suspended_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    app.suspend_user(&user).await;

    let response = app.post_id_token(&app.issuer.issue_token("user")).await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "account_suspended");
}

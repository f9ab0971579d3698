use axum_test::TestResponse;

use super::fixture::*;
use crate::support::*;

struct OpenInvite {
    app: TestApp,
    trainer: TestUser,
    user: TestUser,
    invite: Value,
}

async fn set_up_invite(pool: PgPool) -> OpenInvite {
    let app = TestApp::new(pool).await;
    let trainer = register_trainer(&app, "trainer").await;
    let user = app.create_user("user").await;
    let invite = create_invite(&trainer).await;
    OpenInvite {
        app,
        trainer,
        user,
        invite,
    }
}

async fn preview_wrong_code(user: &TestUser) -> TestResponse {
    user.post("/trainer/join/preview", json!({ "code": "00000000" }))
        .await
}

async fn enter_wrong_codes(user: &TestUser, count: usize) {
    for _ in 0..count {
        assert_error(
            &preview_wrong_code(user).await,
            StatusCode::NOT_FOUND,
            "invite_not_found",
        );
    }
}

fn list_sorted_statuses<const COUNT: usize>(responses: [TestResponse; COUNT]) -> [u16; COUNT] {
    let mut statuses = responses.map(|response| response.status_code().as_u16());
    statuses.sort_unstable();
    statuses
}

fn get_invite_path(invite: &Value) -> String {
    format!("/trainer/invites/{}", invite["id"].as_str().unwrap())
}

#[sqlx::test]
async fn trainer_mode_requires_bio(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.put("/trainer/mode", json!({ "bio": "  " })).await;

    response.assert_json_contains(
        &json!({ "fieldErrors": [{ "field": "bio", "code": "invalid_length" }] }),
    );
}

#[sqlx::test]
async fn invite_requires_trainer_mode(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.post("/trainer/invites", json!({})).await;

    assert_error(&response, StatusCode::FORBIDDEN, "trainer_mode_off");
}

#[sqlx::test]
async fn open_invites_are_limited_to_50(pool: PgPool) {
    let OpenInvite { trainer, .. } = set_up_invite(pool).await;
    for _ in 1..50 {
        create_invite(&trainer).await;
    }

    let response = trainer.post("/trainer/invites", json!({})).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
    );
}

#[sqlx::test]
async fn preview_shows_trainer_and_leaves_invite_open(pool: PgPool) {
    let OpenInvite {
        trainer,
        user,
        invite,
        ..
    } = set_up_invite(pool).await;

    let response = user
        .post("/trainer/join/preview", json!({ "code": invite["code"] }))
        .await;

    response
        .assert_json_contains(&json!({ "user": { "handle": "trainer" }, "bio": "Strength coach" }));
    assert_eq!(
        trainer.get_json("/trainer/hub").await,
        json!({ "clients": [], "invites": [invite] })
    );
}

#[sqlx::test]
async fn join_ignores_case_spaces_and_hyphens(pool: PgPool) {
    let OpenInvite { user, invite, .. } = set_up_invite(pool).await;
    let code = invite["code"].as_str().unwrap().to_lowercase();

    request_join(
        &user,
        &json!({ "code": format!(" {} - {}", &code[..4], &code[4..]) }),
    )
    .await;

    assert_eq!(
        user.get_json("/me/trainer").await["link"]["id"],
        invite["id"]
    );
}

#[sqlx::test]
async fn repeated_join_returns_same_link(pool: PgPool) {
    let OpenInvite { user, invite, .. } = set_up_invite(pool).await;
    let link: Value = request_join(&user, &invite).await.assert_status_ok().json();

    request_join(&user, &invite).await.assert_json(&link);
}

#[sqlx::test]
async fn own_code_is_rejected(pool: PgPool) {
    let OpenInvite {
        trainer, invite, ..
    } = set_up_invite(pool).await;

    assert_error(
        &request_join(&trainer, &invite).await,
        StatusCode::CONFLICT,
        "own_invite",
    );
}

#[sqlx::test]
async fn used_code_is_rejected(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    request_join(&app.create_user("first").await, &invite).await;

    assert_error(
        &request_join(&user, &invite).await,
        StatusCode::CONFLICT,
        "invite_used",
    );
}

#[sqlx::test]
async fn code_expires_after_7_days(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    let statement =
        "update trainer_links set invite_expires_at = invite_expires_at - interval '7 days'";
    app.execute_sql(statement, &[]).await;

    assert_error(
        &request_join(&user, &invite).await,
        StatusCode::GONE,
        "invite_expired",
    );
}

#[sqlx::test]
async fn revoked_code_is_rejected(pool: PgPool) {
    let OpenInvite {
        trainer,
        user,
        invite,
        ..
    } = set_up_invite(pool).await;
    trainer.delete(&get_invite_path(&invite)).await;

    assert_error(
        &request_join(&user, &invite).await,
        StatusCode::GONE,
        "invite_expired",
    );
}

#[sqlx::test]
async fn another_user_cannot_revoke_invite(pool: PgPool) {
    let OpenInvite { user, invite, .. } = set_up_invite(pool).await;

    user.delete(&get_invite_path(&invite))
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn disabling_trainer_mode_revokes_invites(pool: PgPool) {
    let OpenInvite {
        trainer,
        user,
        invite,
        ..
    } = set_up_invite(pool).await;
    trainer.delete("/trainer/mode").await;

    assert_error(
        &request_join(&user, &invite).await,
        StatusCode::GONE,
        "invite_expired",
    );
}

#[sqlx::test]
async fn code_is_unknown_to_blocked_user(pool: PgPool) {
    let OpenInvite {
        app,
        trainer,
        user,
        invite,
    } = set_up_invite(pool).await;
    app.create_block(&trainer, &user).await;

    assert_error(
        &request_join(&user, &invite).await,
        StatusCode::NOT_FOUND,
        "invite_not_found",
    );
}

#[sqlx::test]
async fn client_cannot_preview_or_join_second_trainer(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    link_client(&register_trainer(&app, "first").await, &user).await;

    for path in ["/trainer/join/preview", "/trainer/join"] {
        let response = user.post(path, json!({ "code": invite["code"] })).await;

        assert_error(&response, StatusCode::CONFLICT, "already_has_trainer");
    }
}

#[sqlx::test]
async fn concurrent_joins_with_one_code_admit_one_client(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    let second = app.create_user("second").await;
    let third = app.create_user("third").await;

    let responses = tokio::join!(
        request_join(&user, &invite),
        request_join(&second, &invite),
        request_join(&third, &invite),
    );

    assert_eq!(list_sorted_statuses::<3>(responses.into()), [200, 409, 409]);
}

#[sqlx::test]
async fn concurrent_joins_by_one_client_link_one_trainer(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    let other_invite = create_invite(&register_trainer(&app, "other").await).await;

    let responses = tokio::join!(
        request_join(&user, &invite),
        request_join(&user, &other_invite)
    );

    assert_eq!(list_sorted_statuses::<2>(responses.into()), [200, 409]);
}

#[sqlx::test]
async fn valid_code_is_rejected_after_10_wrong_codes(pool: PgPool) {
    let OpenInvite { user, invite, .. } = set_up_invite(pool).await;
    enter_wrong_codes(&user, 10).await;

    let response = request_join(&user, &invite).await;

    assert_error(
        &response,
        StatusCode::TOO_MANY_REQUESTS,
        "invite_attempts_exceeded",
    );
}

#[sqlx::test]
async fn retry_after_is_time_until_oldest_wrong_code_expires(pool: PgPool) {
    let OpenInvite { app, user, .. } = set_up_invite(pool).await;
    enter_wrong_codes(&user, 10).await;
    let statement = "update failed_invite_attempts set attempted_at = now() - interval '50 min'";
    app.execute_sql(statement, &[]).await;

    let retry_after_sec = get_retry_after_sec(&preview_wrong_code(&user).await);

    assert!((540..=600).contains(&retry_after_sec), "{retry_after_sec}");
}

#[sqlx::test]
async fn concurrent_wrong_codes_do_not_exceed_limit(pool: PgPool) {
    let OpenInvite { user, .. } = set_up_invite(pool).await;
    enter_wrong_codes(&user, 9).await;

    let responses = tokio::join!(
        preview_wrong_code(&user),
        preview_wrong_code(&user),
        preview_wrong_code(&user),
    );

    assert_eq!(list_sorted_statuses::<3>(responses.into()), [404, 429, 429]);
}

#[sqlx::test]
async fn wrong_codes_stop_counting_after_one_hour(pool: PgPool) {
    let OpenInvite {
        app, user, invite, ..
    } = set_up_invite(pool).await;
    enter_wrong_codes(&user, 10).await;
    let statement = "update failed_invite_attempts set attempted_at = now() - interval '1 hour'";
    app.execute_sql(statement, &[]).await;

    request_join(&user, &invite).await.assert_status_ok();
}

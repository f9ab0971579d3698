use axum_test::TestResponse;

use crate::support::*;

pub async fn send_report(reporter: &TestUser, target: &str, target_id: Uuid) -> TestResponse {
    let report =
        json!({ "target": target, "targetId": target_id, "reason": "spam", "details": null });
    reporter.post("/reports", report).await
}

async fn send_profile_report(app: &TestApp, details: &str) -> TestResponse {
    let user = app.create_user("author").await;
    let report =
        json!({ "target": "user", "targetId": user.id, "reason": "other", "details": details });
    app.create_user("reporter")
        .await
        .post("/reports", report)
        .await
}

#[sqlx::test]
async fn report_is_mailed_to_moderator(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = send_profile_report(&app, "Sells pills").await;
    app.run_jobs().await;

    response.assert_status(StatusCode::NO_CONTENT);
    let mail = &app.smtp_server.list_mails()[0];
    assert_eq!(mail.recipients, ["<moderator@example.com>"]);
    assert_eq!(mail.subject, "Knurl report: user (other)");
    for expected in [
        "Owner:    @author",
        "Reporter: @reporter",
        "Details:\n> Sells pills",
    ] {
        assert!(mail.body.contains(expected), "{}", mail.body);
    }
}

#[sqlx::test]
async fn mail_quotes_content_of_each_target(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let reporter = app.create_user("reporter").await;
    let workout = build_workout("public").with("/items/0/note", "No spotter");
    let post = build_post(&workout, "public").with("/caption", "Try it");
    author.store([&workout, &post]).await;
    author
        .patch("/me", json!({ "displayName": "Ann", "gym": "Eastside" }))
        .await;
    let comment_id = Uuid::new_v4();
    author.send_comment(&post, comment_id, "Buy pills").await;
    let cases = [
        ("user", author.id, "> Ann\n> Eastside"),
        ("post", post.id, "> Heavy Push\n> Try it"),
        ("comment", comment_id, "> Buy pills"),
        (
            "workout",
            workout.id,
            "> Heavy Push\n> Bench Press: No spotter",
        ),
    ];

    for (target, target_id, expected_content) in cases {
        send_report(&reporter, target, target_id).await;
        app.run_jobs().await;

        let body = app.smtp_server.list_mails().pop().unwrap().body;
        let (_, content) = body.split_once("Content:\n").unwrap();
        assert_eq!(content.trim_end(), expected_content);
    }
}

#[sqlx::test]
async fn details_cannot_add_recipient_or_header(pool: PgPool) {
    let app = TestApp::new(pool).await;

    send_profile_report(&app, "a\r\n.\r\nRCPT TO:<b@example.com>\r\nSubject: c").await;
    app.run_jobs().await;

    let mail = &app.smtp_server.list_mails()[0];
    let (_, details) = mail.body.split_once("Details:\n").unwrap();
    assert_eq!(
        details.trim_end(),
        "> a\n> .\n> RCPT TO:<b@example.com>\n> Subject: c"
    );
    assert_eq!(mail.recipients, ["<moderator@example.com>"]);
}

#[sqlx::test]
async fn repeated_report_is_mailed_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    send_profile_report(&app, "Sells pills").await;
    app.run_jobs().await;

    let response = send_profile_report(&app, "Sells pills").await;
    app.retry_jobs().await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(app.smtp_server.list_mails().len(), 1);
}

#[sqlx::test]
async fn target_can_be_reported_again_after_resolution(pool: PgPool) {
    let app = TestApp::new(pool).await;
    send_profile_report(&app, "Sells pills").await;
    app.run_jobs().await;
    app.execute_sql("update reports set resolved_at = now()", &[])
        .await;

    send_profile_report(&app, "Still sells pills").await;
    app.run_jobs().await;

    assert!(
        app.smtp_server.list_mails()[1]
            .body
            .contains("> Still sells pills")
    );
}

#[sqlx::test]
async fn report_is_mailed_after_smtp_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    send_profile_report(&app, "Sells pills").await;
    app.fail_jobs_with_smtp_outage().await;

    app.retry_jobs().await;

    assert_eq!(app.smtp_server.list_mails().len(), 1);
}

#[sqlx::test]
async fn report_of_hidden_target_returns_404(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let stranger = app.create_user("stranger").await;
    let workout = build_workout("followers");
    let post = author.share(&workout, "followers").await;
    let comment_id = Uuid::new_v4();
    author.send_comment(&post, comment_id, "Buy pills").await;
    let cases = [
        ("workout", workout.id),
        ("post", post.id),
        ("comment", comment_id),
        ("user", Uuid::new_v4()),
    ];

    for (target, target_id) in cases {
        send_report(&stranger, target, target_id)
            .await
            .assert_status_not_found();
    }
}

#[sqlx::test]
async fn report_of_own_profile_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = send_report(&user, "user", user.id).await;

    response.assert_json_contains(&json!({ "fieldErrors": [{ "field": "targetId" }] }));
}

#[sqlx::test]
async fn details_are_limited_to_2000_code_points(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = send_profile_report(&app, &"a".repeat(2001)).await;

    response
        .assert_json_contains(&json!({ "fieldErrors": [{ "field": "details", "max": 2000.0 }] }));
}

use crate::support::*;

#[sqlx::test]
async fn status_moves_from_uploading_through_processing_to_ready(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();

    user.stage_file(&photo).await;
    let response = user.get(&photo.path()).await;
    response.assert_json_contains(&json!({ "status": "uploading", "url": null }));

    let response = user.complete_upload(&photo).await;
    response.assert_json_contains(&json!({ "status": "processing", "url": null }));

    app.run_jobs().await;
    let response = user.get(&photo.path()).await;
    response.assert_json_contains(&json!({ "status": "ready", "kind": "image" }));
}

#[sqlx::test]
async fn processing_leaves_only_served_object(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let photo = app.upload_photo(&app.create_user("user").await).await;

    assert_eq!(
        app.bucket.list_keys().await,
        [format!("media/{}", photo.id)]
    );
}

#[sqlx::test]
async fn rejected_file_is_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    app.upload_file(&user, &TestFile::new("image/png", "<html>"))
        .await;

    assert!(app.bucket.list_keys().await.is_empty());
}

#[sqlx::test]
async fn request_upload_rejects_declaration_past_its_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let cases = [
        ("video/mp4", "durationSec", json!(90), json!(60.0)),
        (
            "video/mp4",
            "byteCount",
            json!(104_857_601),
            json!(104_857_600.0),
        ),
        (
            "image/png",
            "byteCount",
            json!(10_485_761),
            json!(10_485_760.0),
        ),
        ("image/png", "byteCount", json!(0), json!(10_485_760.0)),
        ("image/png", "contentType", json!("text/html"), json!(null)),
        ("image/png", "contentType", json!("video/mp4"), json!(null)),
    ];

    for (content_type, field, value, max) in cases {
        let mut request = TestFile::new(content_type, "x").build_upload_request();
        request[field] = value;

        user.post("/media", request)
            .await
            .assert_status(StatusCode::UNPROCESSABLE_ENTITY)
            .assert_json_contains(&json!({ "fieldErrors": [{ "field": field, "max": max }] }));
    }
}

#[sqlx::test]
async fn upload_url_refuses_other_length(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut photo = build_photo();
    let upload = app.create_user("user").await.request_upload(&photo).await;

    photo.content.push(0);

    assert_eq!(
        photo.put_to(&upload["uploadUrl"]).await,
        StatusCode::FORBIDDEN
    );
}

#[sqlx::test]
async fn upload_url_refuses_other_content_type(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut photo = build_photo();
    let upload = app.create_user("user").await.request_upload(&photo).await;

    photo.content_type = "text/html";

    assert_eq!(
        photo.put_to(&upload["uploadUrl"]).await,
        StatusCode::FORBIDDEN
    );
}

#[sqlx::test]
async fn staged_file_is_checked_against_size_limit_of_last_declared_kind(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let video = TestFile::new("video/mp4", vec![0; 10_485_761]);
    user.stage_file(&video).await;
    user.request_upload(&TestFile {
        id: video.id,
        ..build_photo()
    })
    .await;

    user.complete_upload(&video).await;
    app.run_jobs().await;

    assert_eq!(
        user.get_media(&video).await["failureReason"],
        "file_too_large"
    );
}

#[sqlx::test]
async fn completion_without_file_fails_with_upload_missing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();
    user.request_upload(&photo).await;

    user.complete_upload(&photo).await;
    app.run_jobs().await;

    let expected = json!({ "status": "failed", "failureReason": "upload_missing", "url": null });
    user.get(&photo.path())
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn failed_media_can_be_uploaded_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let mut file = TestFile::new("image/jpeg", "<html>");
    app.upload_file(&user, &file).await;

    file.content = build_photo().content;
    let media = app.upload_file(&user, &file).await;

    assert_eq!(media["status"], "ready");
    assert_eq!(media["failureReason"], json!(null));
}

#[sqlx::test]
async fn request_upload_returns_no_url_for_ready_media(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = app.upload_photo(&user).await;

    let upload = user.request_upload(&photo).await;

    assert_eq!(upload["media"]["status"], "ready");
    assert_eq!(upload["uploadUrl"], json!(null));
}

#[sqlx::test]
async fn put_after_processing_does_not_change_served_object(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let mut photo = build_photo();
    let upload_url = user.stage_file(&photo).await;
    let served_content = download_url(&app.upload_file(&user, &photo).await["url"]).await;

    photo.content.fill(b'x');
    assert_eq!(photo.put_to(&upload_url).await, StatusCode::OK);
    user.complete_upload(&photo).await.assert_status_ok();
    app.retry_jobs().await;

    let media = user.get_media(&photo).await;
    assert_eq!(download_url(&media["url"]).await, served_content);
}

#[sqlx::test]
async fn processing_resumes_after_s3_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();
    user.stage_file(&photo).await;
    user.complete_upload(&photo).await;
    app.fail_jobs_with_s3_outage().await;

    app.retry_jobs().await;

    assert_eq!(user.get_media(&photo).await["status"], "ready");
}

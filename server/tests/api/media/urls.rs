use std::time::Duration;

use aws_sdk_s3::presigning::PresigningConfig;
use chrono::{DateTime, TimeDelta, Utc};
use knurl_server::config::StorageConfig;
use knurl_server::storage::{DownloadUrlSigner, ObjectStorage, build_s3_client};

use crate::support::*;

fn build_config_with_public_endpoint() -> StorageConfig {
    StorageConfig {
        s3_endpoint: "http://internal.example:9000".parse().unwrap(),
        s3_public_endpoint: Some("https://media.example".parse().unwrap()),
        s3_region: "eu-west-1".to_owned(),
        s3_bucket: "knurl".to_owned(),
        s3_access_key_id: "key".to_owned(),
        s3_secret_access_key: "secret".to_owned(),
    }
}

#[tokio::test]
async fn download_url_equals_that_of_sdk_presigner() {
    let config = build_config_with_public_endpoint();
    let signed_at: DateTime<Utc> = "2025-03-03T10:00:00Z".parse().unwrap();
    let presigning = PresigningConfig::builder()
        .start_time(signed_at.into())
        .expires_in(Duration::from_mins(30));
    let expected = build_s3_client(&config, &"https://media.example".parse().unwrap())
        .get_object()
        .bucket("knurl")
        .key(format!("media/{}", Uuid::nil()))
        .customize()
        // The SDK adds the name of the operation, which a store ignores.
        .mutate_request(|request| {
            let uri = request.uri().replace("?x-id=GetObject", "");
            request.set_uri(uri).unwrap();
        })
        .presigned(presigning.build().unwrap())
        .await
        .unwrap();

    let url = DownloadUrlSigner::new(config)
        .prepare_signer(signed_at + TimeDelta::minutes(9))
        .sign_url(Uuid::nil());

    assert_eq!(url, expected.uri());
}

#[tokio::test]
async fn upload_url_names_public_endpoint() {
    let storage = ObjectStorage::new(&build_config_with_public_endpoint());

    let url = storage
        .presign_upload(Uuid::nil(), "image/png", 1)
        .await
        .unwrap();

    assert!(
        url.starts_with("https://media.example/knurl/uploads/"),
        "{url}"
    );
}

#[sqlx::test]
async fn download_url_expires(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let photo = app.upload_photo(&app.create_user("user").await).await;
    let signer = DownloadUrlSigner::new(app.bucket.config.clone());

    let url = signer
        .prepare_signer(Utc::now() - TimeDelta::minutes(31))
        .sign_url(photo.id);

    assert_eq!(request_url(&url).await.status(), StatusCode::FORBIDDEN);
}

#[sqlx::test]
async fn object_is_not_readable_without_signature(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let media = app
        .upload_file(&app.create_user("user").await, &build_photo())
        .await;

    let (url, _query) = media["url"].as_str().unwrap().split_once('?').unwrap();

    assert_eq!(request_url(url).await.status(), StatusCode::FORBIDDEN);
}

#[sqlx::test]
async fn feed_post_has_image_url_once_ready(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let graph = TestFile::from_fixture("location.png");
    let exercise = build_exercise("Saxon Press");
    let post = build_post(&exercise, "followers").with("/mediaId", graph.id);

    author.store([&exercise, &post]).await;
    assert_eq!(
        follower.get_json("/feed").await["posts"][0]["imageUrl"],
        json!(null)
    );

    let media = app.upload_file(&author, &graph).await;
    assert_eq!(
        download_url(&follower.get_json("/feed").await["posts"][0]["imageUrl"]).await,
        download_url(&media["url"]).await
    );
}

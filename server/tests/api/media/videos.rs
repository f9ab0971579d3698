use std::io::Cursor;

use symphonia::core::formats::FormatReader;
use symphonia::core::io::MediaSourceStream;
use symphonia::default::formats::IsoMp4Reader;

use super::{contains_latitude, find_bytes, get_served_content, process_file};
use crate::support::*;

/// Demuxes with a library that the server does not use. Each fixture's first track is its video,
/// and the second its audio.
fn read_video_and_audio_packets(content: Vec<u8>) -> Vec<Box<[u8]>> {
    let source = MediaSourceStream::new(Box::new(Cursor::new(content)), Default::default());
    let mut reader = IsoMp4Reader::try_new(source, &Default::default()).unwrap();
    std::iter::from_fn(|| reader.next_packet().ok())
        .filter(|packet| packet.track_id() < 2)
        .map(|packet| packet.data)
        .collect()
}

#[sqlx::test]
async fn location_boxes_are_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let cases: [(&str, &[u8]); 6] = [
        ("location.mp4", b"loci"),
        ("location.mp4", b"earth"),
        ("location.mp4", b"GPSLatitude"),
        ("location.mov", b"\xA9xyz"),
        ("location.mov", b"com.apple.quicktime.location.ISO6709"),
        ("location.mov", b"48.8584"),
    ];

    for (file_name, pattern) in cases {
        let file = TestFile::from_fixture(file_name);

        let served_content = get_served_content(&app, &file).await;

        assert!(find_bytes(&file.content, pattern).is_some());
        assert_eq!(find_bytes(&served_content, pattern), None);
    }
}

#[sqlx::test]
async fn samples_of_location_track_are_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file = TestFile::from_fixture("location_track.mp4");

    let served_content = get_served_content(&app, &file).await;

    assert!(contains_latitude(&file.content));
    assert!(!contains_latitude(&served_content));
}

#[sqlx::test]
async fn data_after_last_box_is_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut file = TestFile::from_fixture("location.mp4");
    file.content.extend(b"latitude=48.8584");

    assert!(!contains_latitude(&get_served_content(&app, &file).await));
}

#[sqlx::test]
async fn served_video_has_same_video_and_audio_packets(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for file_name in ["location.mp4", "location.mov", "location_track.mp4"] {
        let file = TestFile::from_fixture(file_name);

        let packets = read_video_and_audio_packets(get_served_content(&app, &file).await);

        assert_eq!(packets.len(), 27, "{file_name}");
        assert_eq!(packets, read_video_and_audio_packets(file.content));
    }
}

#[sqlx::test]
async fn duration_is_measured_from_file(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let media = process_file(&app, &TestFile::from_fixture("location.mov")).await;

    assert_eq!(media["durationSec"], 2);
}

#[sqlx::test]
async fn video_that_rounds_to_60_seconds_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let media = process_file(&app, &TestFile::from_fixture("60.4_seconds.mp4")).await;

    assert_eq!(media["durationSec"], 60);
}

#[sqlx::test]
async fn video_of_90_seconds_declared_as_30_fails(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let media = process_file(&app, &TestFile::from_fixture("90_seconds.mp4")).await;

    assert_eq!(media["failureReason"], "video_too_long");
}

#[sqlx::test]
async fn video_whose_header_understates_duration_fails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut file = TestFile::from_fixture("90_seconds.mp4");
    let duration_offset = find_bytes(&file.content, b"mvhd").unwrap() + 20;
    file.content[duration_offset..][..4].copy_from_slice(&30_000_u32.to_be_bytes());

    let media = process_file(&app, &file).await;

    assert_eq!(media["failureReason"], "video_too_long");
}

#[sqlx::test]
async fn fragmented_video_fails_with_unknown_duration(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let media = process_file(&app, &TestFile::from_fixture("fragmented.mp4")).await;

    assert_eq!(media["failureReason"], "unknown_duration");
}

#[sqlx::test]
async fn video_over_100_megabytes_fails_if_store_accepted_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let file = TestFile::from_fixture("location.mp4");
    user.request_upload(&file).await;
    let put_request = app
        .bucket
        .client
        .put_object()
        .bucket(&app.bucket.config.s3_bucket)
        .key(format!("uploads/{}", file.id))
        .body(vec![0; 104_857_601].into())
        .customize()
        .disable_payload_signing();
    put_request.send().await.unwrap();

    user.complete_upload(&file).await;
    app.run_jobs().await;

    assert_eq!(
        user.get_media(&file).await["failureReason"],
        "file_too_large"
    );
}

#[sqlx::test]
async fn content_that_is_no_complete_video_fails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let video = TestFile::from_fixture("location_track.mp4").content;
    let contents = [
        b"<html></html>".to_vec(),
        build_photo().content,
        video[..video.len() - 1].to_vec(),
    ];

    for content in contents {
        let media = process_file(&app, &TestFile::new("video/mp4", content)).await;

        assert_eq!(media["failureReason"], "unsupported_format");
    }
}

#[sqlx::test]
async fn request_upload_rejects_video_of_exercise_with_other_media(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let video = TestFile::from_fixture("location.mp4");
    let exercise = build_exercise("Pin Press").with("/mediaIds", [video.id, build_photo().id]);
    user.store([&exercise]).await;

    let response = user.post("/media", video.build_upload_request()).await;

    response.assert_json_contains(&json!({ "fieldErrors": [{ "field": "kind" }] }));
}

#[sqlx::test]
async fn push_rejects_exercise_with_video_and_other_media(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let video = TestFile::from_fixture("location.mp4");
    user.request_upload(&video).await;
    let exercise = build_exercise("Pin Press").with("/mediaIds", [video.id, build_photo().id]);

    let result = user.push(&exercise).await;

    assert_eq!(result["error"]["fieldErrors"][0]["field"], "mediaIds");
}

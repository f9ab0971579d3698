use std::io::Cursor;

use exif::{In, Tag};
use image::codecs::png::PngEncoder;
use image::{GenericImageView, GrayImage, ImageEncoder, ImageFormat};

use super::{contains_latitude, find_bytes, get_served_content, process_file};
use crate::support::*;

fn read_exif_latitude(content: &[u8]) -> Option<String> {
    let exif = exif::Reader::new()
        .read_from_container(&mut Cursor::new(content))
        .ok()?;
    let field = exif.get_field(Tag::GPSLatitude, In::PRIMARY)?;
    Some(field.display_value().to_string())
}

fn build_png(width: u32, height: u32) -> TestFile {
    let mut content = Cursor::new(Vec::new());
    let pixels = GrayImage::new(width, height);
    pixels.write_to(&mut content, ImageFormat::Png).unwrap();
    TestFile::new("image/png", content.into_inner())
}

#[sqlx::test]
async fn exif_location_is_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for file in ["location.jpg", "location.png"].map(TestFile::from_fixture) {
        let served_content = get_served_content(&app, &file).await;

        let latitude = read_exif_latitude(&file.content);
        assert_eq!(latitude.unwrap(), "48 deg 51 min 30.24 sec");
        assert_eq!(read_exif_latitude(&served_content), None);
    }
}

#[sqlx::test]
async fn xmp_location_is_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for file in ["location.jpg", "location.png"].map(TestFile::from_fixture) {
        let served_content = get_served_content(&app, &file).await;

        assert!(find_bytes(&file.content, b"GPSLatitude").is_some());
        assert_eq!(find_bytes(&served_content, b"GPSLatitude"), None);
    }
}

#[sqlx::test]
async fn data_after_end_of_image_is_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for mut file in ["location.jpg", "location.png"].map(TestFile::from_fixture) {
        file.content
            .extend(TestFile::from_fixture("location.mov").content);

        assert!(contains_latitude(&file.content));
        assert!(!contains_latitude(&get_served_content(&app, &file).await));
    }
}

#[sqlx::test]
async fn served_jpeg_decodes_with_its_orientation_applied(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let photo = build_photo();

    let served_content = get_served_content(&app, &photo).await;

    let uploaded_image = image::load_from_memory(&photo.content).unwrap();
    let served_image = image::load_from_memory(&served_content).unwrap();
    assert_eq!(uploaded_image.dimensions(), (64, 48));
    assert_eq!(served_image.dimensions(), (48, 64));
}

#[sqlx::test]
async fn served_png_has_same_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file = TestFile::from_fixture("location.png");

    let served_content = get_served_content(&app, &file).await;

    assert_eq!(
        image::load_from_memory(&served_content).unwrap(),
        image::load_from_memory(&file.content).unwrap()
    );
}

#[sqlx::test]
async fn served_content_type_comes_from_content(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file = TestFile::new("image/jpeg", build_png(1, 1).content);

    let media = process_file(&app, &file).await;

    let response = request_url(media["url"].as_str().unwrap()).await;
    assert_eq!(response.headers()["content-type"], "image/png");
}

#[sqlx::test]
async fn content_that_is_no_image_fails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let contents = [
        b"<html><script>alert(1)</script></html>".to_vec(),
        b"\xFF\xD8\xFF<html>after a JPEG signature</html>".to_vec(),
        TestFile::from_fixture("location.mp4").content,
    ];

    for content in contents {
        let media = process_file(&app, &TestFile::new("image/jpeg", content)).await;

        assert_eq!(media["failureReason"], "unsupported_format");
    }
}

#[sqlx::test]
async fn side_is_limited_to_4096_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let cases = [
        (4096, 1, json!(null)),
        (4097, 1, json!("dimensions_too_large")),
        (1, 4097, json!("dimensions_too_large")),
    ];

    for (width, height, expected_reason) in cases {
        let media = process_file(&app, &build_png(width, height)).await;

        assert_eq!(media["failureReason"], expected_reason);
    }
}

#[sqlx::test]
async fn colour_profile_is_kept_only_below_4_mb(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for (profile_bytes, expected) in [(3000, true), (5 * 1024 * 1024, false)] {
        let mut content = Vec::new();
        let mut encoder = PngEncoder::new(&mut content);
        encoder.set_icc_profile(vec![0; profile_bytes]).unwrap();
        GrayImage::new(1, 1).write_with_encoder(encoder).unwrap();

        let served_content = get_served_content(&app, &TestFile::new("image/png", content)).await;

        assert_eq!(find_bytes(&served_content, b"iCCP").is_some(), expected);
    }
}

#[sqlx::test]
async fn pixels_may_exceed_4_mb(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_eq!(
        process_file(&app, &build_png(4096, 1100)).await["status"],
        "ready"
    );
}

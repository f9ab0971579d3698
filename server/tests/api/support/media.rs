use std::fs;
use std::path::Path;

use axum::http::Method;
use axum::http::header::CONTENT_TYPE;
use axum_test::TestResponse;

use super::*;

/// A file with the media id and type that a device declares for it.
#[derive(Clone)]
pub struct TestFile {
    pub id: Uuid,
    pub content_type: &'static str,
    pub content: Vec<u8>,
}

impl TestFile {
    pub fn new(content_type: &'static str, content: impl Into<Vec<u8>>) -> Self {
        Self {
            id: Uuid::new_v4(),
            content_type,
            content: content.into(),
        }
    }

    pub fn from_fixture(file_name: &str) -> Self {
        let path = Path::new("tests/fixtures").join(file_name);
        let content_type = match path.extension().unwrap().to_str().unwrap() {
            "jpg" => "image/jpeg",
            "png" => "image/png",
            "mov" => "video/quicktime",
            _ => "video/mp4",
        };
        Self::new(content_type, fs::read(path).unwrap())
    }

    pub fn path(&self) -> String {
        format!("/media/{}", self.id)
    }

    /// Declares 30 seconds for a video.
    pub fn build_upload_request(&self) -> Value {
        let (kind, _) = self.content_type.split_once('/').unwrap();
        json!({
            "id": self.id,
            "kind": kind,
            "contentType": self.content_type,
            "byteCount": self.content.len(),
            "durationSec": (kind == "video").then_some(30),
        })
    }

    pub async fn put_to(&self, upload_url: &Value) -> StatusCode {
        let request = build_http_client()
            .put(upload_url.as_str().unwrap())
            .header(CONTENT_TYPE, self.content_type)
            .body(self.content.clone());
        request.send().await.unwrap().status()
    }
}

impl TestUser {
    /// Returns the `UploadResponse`.
    pub async fn request_upload(&self, file: &TestFile) -> Value {
        let response = self.post("/media", file.build_upload_request()).await;
        response.assert_status_ok().json()
    }

    /// Uploads `file` without completing the upload, and returns the URL that it used.
    pub async fn stage_file(&self, file: &TestFile) -> Value {
        let upload_url = self.request_upload(file).await["uploadUrl"].take();
        assert_eq!(file.put_to(&upload_url).await, StatusCode::OK);
        upload_url
    }

    pub async fn complete_upload(&self, file: &TestFile) -> TestResponse {
        self.build_request(Method::POST, &format!("{}/complete", file.path()))
            .await
    }

    pub async fn get_media(&self, file: &TestFile) -> Value {
        self.get_json(&file.path()).await
    }
}

impl TestApp {
    /// Uploads and processes `file`, and returns its `Media`.
    pub async fn upload_file(&self, owner: &TestUser, file: &TestFile) -> Value {
        owner.stage_file(file).await;
        owner.complete_upload(file).await.assert_status_ok();
        self.run_jobs().await;
        owner.get_media(file).await
    }

    pub async fn upload_photo(&self, owner: &TestUser) -> TestFile {
        let photo = build_photo();
        assert_eq!(self.upload_file(owner, &photo).await["status"], "ready");
        photo
    }
}

pub fn build_photo() -> TestFile {
    TestFile::from_fixture("location.jpg")
}

pub async fn request_url(url: &str) -> reqwest::Response {
    build_http_client().get(url).send().await.unwrap()
}

pub async fn download_url(url: &Value) -> Vec<u8> {
    let response = request_url(url.as_str().unwrap()).await;
    assert_eq!(response.status(), StatusCode::OK);
    response.bytes().await.unwrap().to_vec()
}

pub fn build_http_client() -> reqwest::Client {
    reqwest::Client::builder().no_proxy().build().unwrap()
}

use std::rc::Rc;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse, TestServer};

use super::*;

pub struct TestUser {
    pub id: Uuid,
    pub access_token: String,
    default_device_id: Uuid,
    server: Rc<TestServer>,
}

impl TestUser {
    pub fn new(server: Rc<TestServer>, sign_in_body: &Value) -> Self {
        Self {
            id: serde_json::from_value(sign_in_body["account"]["id"].clone()).unwrap(),
            access_token: sign_in_body["accessToken"].as_str().unwrap().to_owned(),
            default_device_id: Uuid::new_v4(),
            server,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.access_token)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.build_request(Method::GET, path).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.build_request(Method::POST, path).json(&body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.build_request(Method::PUT, path).json(&body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.build_request(Method::PATCH, path).json(&body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.build_request(Method::DELETE, path).await
    }

    /// Asserts status 200 and returns the body.
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.assert_status_ok().json()
    }

    pub fn create_device(&self) -> TestDevice<'_> {
        TestDevice {
            user: self,
            id: Uuid::new_v4(),
        }
    }

    /// Pushes `record` from the user's default device, and returns its `PushResult`.
    pub async fn push(&self, record: &TestRecord) -> Value {
        self.get_default_device().push(record, None).await
    }

    /// Pushes `records` in one batch, and returns the array of `PushResult`s.
    pub async fn push_batch(&self, records: impl IntoIterator<Item = &TestRecord>) -> Value {
        let mutations: Vec<_> = records
            .into_iter()
            .map(|record| build_mutation(record, None))
            .collect();
        self.get_default_device().send_mutations(&mutations).await
    }

    /// Pushes `records`, and asserts that each is applied.
    pub async fn store(&self, records: impl IntoIterator<Item = &TestRecord>) {
        for result in self.push_batch(records).await.as_array().unwrap() {
            assert_eq!(result["status"], "applied", "{result}");
        }
    }

    /// Stores `source` and a post about it, and returns the post.
    pub async fn share(&self, source: &TestRecord, visibility: &str) -> TestRecord {
        let post = build_post(source, visibility);
        self.store([source, &post]).await;
        post
    }

    pub async fn pull(&self, cursor: i64) -> Value {
        self.get_json(&format!("/sync?cursor={cursor}")).await
    }

    /// Returns the `data` of the server's copy of `record`.
    pub async fn fetch_stored(&self, record: &TestRecord) -> Value {
        self.get_json(&format!("/sync/records/{}", record.id)).await["record"]["data"].take()
    }

    pub async fn follow(&self, followee: &TestUser) -> TestResponse {
        self.post("/follows", json!({ "followeeId": followee.id }))
            .await
    }

    pub async fn get_profile(&self, user: &TestUser) -> TestResponse {
        self.get(&format!("/users/{}", user.id)).await
    }

    pub async fn request_save(&self, source: &TestRecord) -> TestResponse {
        self.build_request(Method::POST, &format!("{}/save", source.path()))
            .await
    }

    /// Saves a workout or post, and returns the user's copy.
    pub async fn save(&self, source: &TestRecord) -> TestRecord {
        self.save_with_exercises(source).await.pop().unwrap()
    }

    /// Saves a workout or post, and returns the copy's custom exercises followed by the copy.
    pub async fn save_with_exercises(&self, source: &TestRecord) -> Vec<TestRecord> {
        let body: Value = self.request_save(source).await.assert_status_ok().json();
        let records = body["records"].as_array().unwrap().iter();
        records
            .map(|versioned| TestRecord::from_json(&versioned["record"]))
            .collect()
    }

    pub async fn list_feed_post_ids(&self, scope: &str) -> Value {
        select_each(
            &self.get_json(&format!("/feed?scope={scope}")).await["posts"],
            "/id",
        )
    }

    fn get_default_device(&self) -> TestDevice<'_> {
        TestDevice {
            user: self,
            id: self.default_device_id,
        }
    }
}

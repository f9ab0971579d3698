mod app;
mod binary;
mod bucket;
mod device;
mod issuer;
mod jobs;
mod media;
mod records;
mod smtp;
mod social;
mod statements;
mod user;

pub use axum::http::StatusCode;
pub use serde_json::{Value, json};
pub use sqlx::PgPool;
pub use uuid::Uuid;

pub use self::app::TestApp;
pub use self::bucket::TestBucket;
pub use self::device::{TestDevice, build_mutation};
pub use self::issuer::{CLIENT_ID, FakeIssuer, generate_signing_key, sign_claims};
pub use self::media::*;
pub use self::records::*;
pub use self::smtp::FakeSmtpServer;
pub use self::statements::count_statements;
pub use self::user::TestUser;

/// Returns the value at the JSON `pointer` of each element of `array`.
pub fn select_each(array: &Value, pointer: &str) -> Value {
    let elements = array.as_array().unwrap().iter();
    elements
        .map(|element| element.pointer(pointer).unwrap().clone())
        .collect()
}

#[track_caller]
pub fn assert_error(response: &axum_test::TestResponse, status: StatusCode, code: &str) {
    response.assert_status(status);
    assert_eq!(response.json::<Value>()["code"], code);
}

pub fn get_retry_after_sec(response: &axum_test::TestResponse) -> u64 {
    let header = response.header("retry-after");
    header.to_str().unwrap().parse().unwrap()
}

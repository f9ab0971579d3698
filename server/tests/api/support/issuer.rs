use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use axum::routing::get;
use axum::{Json, Router};
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header, get_current_timestamp};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::task::JoinHandle;

pub const CLIENT_ID: &str = "knurl-test";
const KEY_ID: &str = "test-key";

/// An OpenID Connect provider on a loopback port, with a key generated for the test.
pub struct FakeIssuer {
    pub url: String,
    pub signing_key: EncodingKey,
    key_request_count: Arc<AtomicUsize>,
    server_task: JoinHandle<()>,
}

impl FakeIssuer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let signing_key = generate_signing_key();
        let mut jwk = Jwk::from_encoding_key(&signing_key, Algorithm::ES256).unwrap();
        jwk.common.key_id = Some(KEY_ID.to_owned());

        let key_request_count = Arc::new(AtomicUsize::new(0));
        let counter = Arc::clone(&key_request_count);
        let get_keys = move || async move {
            counter.fetch_add(1, Ordering::Relaxed);
            Json(json!({ "keys": [jwk] }))
        };
        let metadata = json!({ "issuer": url, "jwks_uri": format!("{url}/jwks") });
        let router = Router::new()
            .route("/.well-known/openid-configuration", get(Json(metadata)))
            .route("/jwks", get(get_keys));
        let server_task = tokio::spawn(async { axum::serve(listener, router).await.unwrap() });
        Self {
            url,
            signing_key,
            key_request_count,
            server_task,
        }
    }

    pub fn stop(&self) {
        self.server_task.abort();
    }

    pub fn count_key_requests(&self) -> usize {
        self.key_request_count.load(Ordering::Relaxed)
    }

    pub fn build_claims(&self, subject: &str) -> Value {
        let expiry = get_current_timestamp() + 600;
        json!({ "iss": self.url, "aud": CLIENT_ID, "sub": subject, "exp": expiry })
    }

    pub fn build_header(algorithm: Algorithm) -> Header {
        Header {
            kid: Some(KEY_ID.to_owned()),
            ..Header::new(algorithm)
        }
    }

    pub fn sign_token(&self, claims: &Value) -> String {
        sign_claims(
            &Self::build_header(Algorithm::ES256),
            claims,
            &self.signing_key,
        )
    }

    pub fn issue_token(&self, subject: &str) -> String {
        self.sign_token(&self.build_claims(subject))
    }
}

pub fn generate_signing_key() -> EncodingKey {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    EncodingKey::from_ec_der(key_pair.to_pkcs8v1().unwrap().as_ref())
}

pub fn sign_claims(header: &Header, claims: &Value, key: &EncodingKey) -> String {
    jsonwebtoken::encode(header, claims, key).unwrap()
}

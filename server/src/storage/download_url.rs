use aws_sigv4::sign::v4::{calculate_signature, generate_signing_key};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use super::object_key::ObjectKey;
use crate::config::StorageConfig;

const ALGORITHM: &str = "AWS4-HMAC-SHA256";
const URL_LIFETIME_SEC: i64 = 30 * 60;
/// The signing time is rounded down to this, so that repeated responses contain the same URL.
const SIGNING_INTERVAL_SEC: i64 = 10 * 60;

/// Presigns GET requests with Signature Version 4. A feed page has up to 40 URLs, and the SDK's
/// presigner runs its whole asynchronous request pipeline for each.
pub struct DownloadUrlSigner {
    config: StorageConfig,
}

impl DownloadUrlSigner {
    pub fn new(config: StorageConfig) -> Self {
        Self { config }
    }

    /// Returns the URL of the served object, which expires 20 to 30 minutes after `now`.
    pub fn sign_url(&self, media_id: Uuid, now: DateTime<Utc>) -> String {
        let config = &self.config;
        let endpoint = config.public_endpoint();
        let (scheme, host) = (endpoint.scheme(), endpoint.authority());
        let path = format!("/{}/{}", config.s3_bucket, ObjectKey::Served(media_id));

        let signed_at = now - TimeDelta::seconds(now.timestamp() % SIGNING_INTERVAL_SEC);
        let timestamp = signed_at.format("%Y%m%dT%H%M%SZ").to_string();
        let date = signed_at.format("%Y%m%d");
        let scope = format!("{date}/{}/s3/aws4_request", config.s3_region);
        let credential = format!("{}/{scope}", config.s3_access_key_id);
        let credential: String = byte_serialize(credential.as_bytes()).collect();
        let query = format!(
            "X-Amz-Algorithm={ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}\
             &X-Amz-Expires={URL_LIFETIME_SEC}&X-Amz-SignedHeaders=host"
        );

        let canonical_request =
            format!("GET\n{path}\n{query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD");
        let request_hash = Sha256::digest(canonical_request);
        let string_to_sign = format!("{ALGORITHM}\n{timestamp}\n{scope}\n{request_hash:x}");
        let signing_key = generate_signing_key(
            &config.s3_secret_access_key,
            signed_at.into(),
            &config.s3_region,
            "s3",
        );
        let signature = calculate_signature(signing_key, string_to_sign.as_bytes());
        format!("{scheme}://{host}{path}?{query}&X-Amz-Signature={signature}")
    }
}

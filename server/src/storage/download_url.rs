use aws_sigv4::sign::v4::{calculate_signature, generate_signing_key};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use url::Url;
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use super::object_key::ObjectKey;
use crate::config::StorageConfig;

const ALGORITHM: &str = "AWS4-HMAC-SHA256";
const URL_LIFETIME_SEC: i64 = 30 * 60;
/// The signing time is rounded down to this, so that repeated responses contain the same URL.
const SIGNING_INTERVAL_SEC: i64 = 10 * 60;

/// Presigns GET requests with Signature Version 4. A feed page has up to 40 URLs, and the SDK's
/// presigner derives the key and runs its asynchronous request pipeline for each.
pub struct DownloadUrlSigner {
    config: StorageConfig,
}

/// The parts of a signature that all URLs of one signing time share.
pub struct PreparedSigner {
    endpoint: Url,
    bucket: String,
    query: String,
    string_to_sign_prefix: String,
    signing_key: Vec<u8>,
}

impl DownloadUrlSigner {
    pub fn new(config: StorageConfig) -> Self {
        Self { config }
    }

    /// Returns a signer of URLs that expire 20 to 30 minutes after `now`.
    pub fn prepare_signer(&self, now: DateTime<Utc>) -> PreparedSigner {
        let config = &self.config;
        let signed_at = now - TimeDelta::seconds(now.timestamp() % SIGNING_INTERVAL_SEC);
        let timestamp = signed_at.format("%Y%m%dT%H%M%SZ");
        let date = signed_at.format("%Y%m%d");
        let scope = format!("{date}/{}/s3/aws4_request", config.s3_region);
        let credential = format!("{}/{scope}", config.s3_access_key_id);
        let credential: String = byte_serialize(credential.as_bytes()).collect();
        let signing_key = generate_signing_key(
            &config.s3_secret_access_key,
            signed_at.into(),
            &config.s3_region,
            "s3",
        );
        PreparedSigner {
            endpoint: config.public_endpoint().clone(),
            bucket: config.s3_bucket.clone(),
            query: format!(
                "X-Amz-Algorithm={ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}\
                 &X-Amz-Expires={URL_LIFETIME_SEC}&X-Amz-SignedHeaders=host"
            ),
            string_to_sign_prefix: format!("{ALGORITHM}\n{timestamp}\n{scope}\n"),
            signing_key: signing_key.as_ref().to_vec(),
        }
    }
}

impl PreparedSigner {
    pub fn sign_url(&self, media_id: Uuid) -> String {
        let (scheme, host) = (self.endpoint.scheme(), self.endpoint.authority());
        let path = format!("/{}/{}", self.bucket, ObjectKey::Served(media_id));
        let query = &self.query;
        let canonical_request =
            format!("GET\n{path}\n{query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD");
        let request_hash = Sha256::digest(canonical_request);
        let string_to_sign = format!("{}{request_hash:x}", self.string_to_sign_prefix);
        let signature = calculate_signature(&self.signing_key, string_to_sign.as_bytes());
        format!("{scheme}://{host}{path}?{query}&X-Amz-Signature={signature}")
    }
}

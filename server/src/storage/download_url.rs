use aws_sigv4::sign::v4::generate_signing_key;
use chrono::{DateTime, TimeDelta, Utc};
use hmac::{Hmac, Mac};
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
/// presigner derives the key and runs its asynchronous request pipeline for each.
pub struct DownloadUrlSigner {
    config: StorageConfig,
}

/// The parts of a signature that all URLs of one signing time share.
pub struct PreparedSigner {
    origin: String,
    bucket: String,
    /// The query string, up to the value of its last parameter, the signature.
    url_suffix: String,
    /// What follows the path in the canonical request.
    canonical_request_suffix: String,
    /// Has the signing key, and the string to sign up to the hash of the canonical request.
    mac: Hmac<Sha256>,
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
        let mac = Hmac::<Sha256>::new_from_slice(signing_key.as_ref())
            .expect("HMAC accepts any key length");
        let query = format!(
            "X-Amz-Algorithm={ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}\
             &X-Amz-Expires={URL_LIFETIME_SEC}&X-Amz-SignedHeaders=host"
        );
        let endpoint = config.public_endpoint();
        let (scheme, host) = (endpoint.scheme(), endpoint.authority());
        PreparedSigner {
            origin: format!("{scheme}://{host}"),
            bucket: config.s3_bucket.clone(),
            url_suffix: format!("?{query}&X-Amz-Signature="),
            canonical_request_suffix: format!("\n{query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD"),
            mac: mac.chain_update(format!("{ALGORITHM}\n{timestamp}\n{scope}\n")),
        }
    }
}

impl PreparedSigner {
    pub fn sign_url(&self, media_id: Uuid) -> String {
        let path = format!("/{}/{}", self.bucket, ObjectKey::Served(media_id));
        let request_hash = Sha256::new()
            .chain_update("GET\n")
            .chain_update(&path)
            .chain_update(&self.canonical_request_suffix)
            .finalize();
        let mac = self.mac.clone().chain_update(format!("{request_hash:x}"));
        let signature = format!("{:x}", mac.finalize().into_bytes());
        [self.origin.as_str(), &path, &self.url_suffix, &signature].concat()
    }
}

//! The issuer's signing keys, fetched on demand so that the server starts while the issuer is down.

use std::time::{Duration, Instant};

use anyhow::{Context, anyhow, ensure};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use tokio::sync::Mutex;

const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
/// Bounds how long a key that the issuer withdrew is still accepted.
const KNOWN_KEY_REFETCH_INTERVAL: Duration = Duration::from_hours(1);
/// Bounds the requests to the issuer that tokens with an unknown `kid` can cause.
const UNKNOWN_KEY_REFETCH_INTERVAL: Duration = Duration::from_mins(1);
const FAILED_FETCH_RETRY_INTERVAL: Duration = Duration::from_secs(1);

pub struct IssuerKeys {
    issuer: String,
    client: reqwest::Client,
    cache: Mutex<KeyCache>,
}

#[derive(Default)]
struct KeyCache {
    keys: Vec<Jwk>,
    last_fetch_at: Option<Instant>,
    last_fetch_error: Option<anyhow::Error>,
}

#[derive(Deserialize)]
struct ProviderMetadata {
    issuer: String,
    jwks_uri: String,
}

impl IssuerKeys {
    pub fn new(issuer: String) -> reqwest::Result<Self> {
        let client = reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?;
        Ok(Self {
            issuer,
            client,
            cache: Mutex::default(),
        })
    }

    /// Returns `None` if the issuer has no such key, and an error if the key is not cached and the
    /// issuer is unreachable.
    pub async fn find_key(&self, key_id: Option<&str>) -> anyhow::Result<Option<Jwk>> {
        let mut cache = self.cache.lock().await;
        if cache.is_fetch_due(key_id) {
            match self.fetch_keys().await {
                Ok(keys) => (cache.keys, cache.last_fetch_error) = (keys, None),
                Err(error) => {
                    tracing::warn!("{error:#}");
                    cache.last_fetch_error = Some(error);
                }
            }
            cache.last_fetch_at = Some(Instant::now());
        }
        match (cache.find_key(key_id), &cache.last_fetch_error) {
            (None, Some(error)) => Err(anyhow!("the keys of OIDC_ISSUER are unavailable: {error}")),
            (key, _) => Ok(key.cloned()),
        }
    }

    async fn fetch_keys(&self) -> anyhow::Result<Vec<Jwk>> {
        let base_url = self.issuer.trim_end_matches('/');
        let metadata: ProviderMetadata = self
            .fetch_json(&format!("{base_url}/.well-known/openid-configuration"))
            .await?;
        ensure!(
            metadata.issuer == self.issuer,
            "the provider's issuer must equal OIDC_ISSUER {}, got {}",
            self.issuer,
            metadata.issuer
        );
        let key_set: JwkSet = self.fetch_json(&metadata.jwks_uri).await?;
        Ok(key_set.keys)
    }

    async fn fetch_json<T: DeserializeOwned>(&self, url: &str) -> anyhow::Result<T> {
        let fetch = async {
            self.client
                .get(url)
                .send()
                .await?
                .error_for_status()?
                .json()
                .await
        };
        fetch
            .await
            .with_context(|| format!("failed to fetch {url}"))
    }
}

impl KeyCache {
    /// OpenID Connect lets a token omit `kid` only if the issuer has a single key.
    fn find_key(&self, key_id: Option<&str>) -> Option<&Jwk> {
        match (key_id, self.keys.as_slice()) {
            (None, [only_key]) => Some(only_key),
            (None, _) => None,
            (Some(_), keys) => keys
                .iter()
                .find(|key| key.common.key_id.as_deref() == key_id),
        }
    }

    fn is_fetch_due(&self, key_id: Option<&str>) -> bool {
        let interval = match (self.find_key(key_id), &self.last_fetch_error) {
            (_, Some(_)) => FAILED_FETCH_RETRY_INTERVAL,
            (Some(_), None) => KNOWN_KEY_REFETCH_INTERVAL,
            (None, None) => UNKNOWN_KEY_REFETCH_INTERVAL,
        };
        self.last_fetch_at
            .is_none_or(|instant| instant.elapsed() >= interval)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_cache(age_sec: u64) -> KeyCache {
        KeyCache {
            last_fetch_at: Some(Instant::now() - Duration::from_secs(age_sec)),
            ..KeyCache::default()
        }
    }

    #[test]
    fn unknown_key_is_not_fetched_within_a_minute() {
        assert!(!build_cache(30).is_fetch_due(Some("rotated")));
    }

    #[test]
    fn unknown_key_is_fetched_after_a_minute() {
        assert!(build_cache(61).is_fetch_due(Some("rotated")));
    }

    #[test]
    fn failed_fetch_is_retried_after_a_second() {
        let cache = KeyCache {
            last_fetch_error: Some(anyhow!("connection refused")),
            ..build_cache(2)
        };

        assert!(cache.is_fetch_due(Some("rotated")));
    }
}

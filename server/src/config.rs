//! Settings, read from the environment and validated at start.

use std::net::SocketAddr;

use anyhow::ensure;
use axum::http::{HeaderName, HeaderValue};
use clap::{Args, builder::NonEmptyStringValueParser, value_parser};
use lettre::message::Mailbox;
use url::Url;

#[derive(Args)]
pub struct Config {
    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:4000")]
    pub listen_address: SocketAddr,
    #[command(flatten)]
    pub database: DatabaseConfig,
    #[command(flatten)]
    pub oidc: OidcConfig,
    #[command(flatten)]
    pub http: HttpConfig,
    #[command(flatten)]
    pub storage: StorageConfig,
    #[command(flatten)]
    pub mail: MailConfig,
}

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    /// Maximum number of database connections
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u32).range(1..))]
    pub database_pool_size: u32,
}

#[derive(Args)]
pub struct OidcConfig {
    /// Issuer URL of the OpenID Connect provider, exactly as in the `iss` claim
    #[arg(long, env, value_parser = parse_issuer)]
    pub oidc_issuer: String,
    /// The app's client id, which must be the audience of each ID token
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub oidc_client_id: String,
}

#[derive(Args)]
pub struct HttpConfig {
    /// Comma-separated origins from which a browser may call the API
    #[arg(long, env, default_value = "", value_parser = parse_origins)]
    pub cors_allowed_origins: AllowedOrigins,
    /// Time after which a request is answered with 408
    #[arg(long, env, default_value_t = 30, value_parser = value_parser!(u64).range(1..))]
    pub request_timeout_sec: u64,
    #[command(flatten)]
    pub rate_limits: RateLimitConfig,
}

#[derive(Args)]
pub struct RateLimitConfig {
    /// Multiplies the burst size and the refill rate of every rate limit
    #[arg(long, env, default_value_t = 1, value_parser = value_parser!(u32).range(1..=1_000_000))]
    pub rate_limit_multiplier: u32,
    /// Header to which a trusted proxy appends the client's IP address, such as X-Forwarded-For
    #[arg(long, env)]
    pub client_address_header: Option<HeaderName>,
}

impl Default for RateLimitConfig {
    fn default() -> Self {
        Self {
            rate_limit_multiplier: 1,
            client_address_header: None,
        }
    }
}

#[derive(Args, Clone)]
pub struct StorageConfig {
    /// Origin of the S3-compatible store, as the server reaches it
    #[arg(long, env, value_parser = parse_origin_url)]
    pub s3_endpoint: Url,
    /// Origin of the store as devices reach it [default: S3_ENDPOINT]
    #[arg(long, env, value_parser = parse_origin_url)]
    pub s3_public_endpoint: Option<Url>,
    /// Region of the bucket
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,
    /// Name of an existing private bucket
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub s3_bucket: String,
    /// Access key that may get, put, list and delete the bucket's objects
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub s3_access_key_id: String,
    /// Secret of the access key
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    pub s3_secret_access_key: String,
}

impl StorageConfig {
    pub fn public_endpoint(&self) -> &Url {
        self.s3_public_endpoint
            .as_ref()
            .unwrap_or(&self.s3_endpoint)
    }
}

#[derive(Args)]
pub struct MailConfig {
    /// SMTP server, such as smtps://user:password@host
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// The From address of each mail
    #[arg(long, env)]
    pub mail_sender: Mailbox,
    /// The address that receives reports
    #[arg(long, env)]
    pub moderator_email: Mailbox,
}

#[derive(Clone, Debug)]
pub struct AllowedOrigins(pub Vec<HeaderValue>);

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "scheme must be http or https, got {}",
        url.scheme()
    );
    Ok(url)
}

/// Keeps the original spelling, since `Url` appends a slash and `iss` is compared exactly.
fn parse_issuer(text: &str) -> anyhow::Result<String> {
    parse_http_url(text)?;
    Ok(text.to_owned())
}

fn parse_origins(text: &str) -> anyhow::Result<AllowedOrigins> {
    let origins = text
        .split(',')
        .map(str::trim)
        .filter(|origin| !origin.is_empty());
    Ok(AllowedOrigins(
        origins.map(parse_origin).collect::<Result<_, _>>()?,
    ))
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    let origin = parse_origin_url(text)?.origin();
    Ok(origin.ascii_serialization().parse()?)
}

fn parse_origin_url(text: &str) -> anyhow::Result<Url> {
    let url = parse_http_url(text)?;
    ensure!(url.path() == "/", "origin must have no path, got {text}");
    Ok(url)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_origins_splits_on_commas() {
        let origins = parse_origins("http://localhost:8081, https://knurl.example/").unwrap();

        assert_eq!(
            origins.0,
            ["http://localhost:8081", "https://knurl.example"]
        );
    }

    #[test]
    fn parse_origins_rejects_path() {
        let error = parse_origins("https://knurl.example/app").unwrap_err();

        assert_eq!(
            error.to_string(),
            "origin must have no path, got https://knurl.example/app"
        );
    }

    #[test]
    fn parse_issuer_rejects_missing_scheme() {
        let error = parse_issuer("localhost:9000").unwrap_err();

        assert_eq!(
            error.to_string(),
            "scheme must be http or https, got localhost"
        );
    }
}

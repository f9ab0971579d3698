use std::process::Command;

use sqlx::ConnectOptions;

use super::*;

impl TestApp {
    /// Returns a command for the server binary, set up for the test's database and services.
    pub fn build_server_command(&self) -> Command {
        let database_url = self.pool.connect_options().to_url_lossy();
        let storage = &self.bucket.config;
        let mail = self.smtp_server.build_config();
        let mut command = Command::new(env!("CARGO_BIN_EXE_knurl-server"));
        command
            .env("DATABASE_URL", database_url.as_str())
            .env("OIDC_ISSUER", &self.issuer.url)
            .env("OIDC_CLIENT_ID", CLIENT_ID)
            .env("S3_ENDPOINT", storage.s3_endpoint.as_str())
            .env("S3_PUBLIC_ENDPOINT", storage.s3_endpoint.as_str())
            .env("S3_BUCKET", &storage.s3_bucket)
            .env("S3_ACCESS_KEY_ID", &storage.s3_access_key_id)
            .env("S3_SECRET_ACCESS_KEY", &storage.s3_secret_access_key)
            .env("SMTP_URL", mail.smtp_url)
            .env("MAIL_SENDER", mail.mail_sender.to_string())
            .env("MODERATOR_EMAIL", mail.moderator_email.to_string());
        command
    }
}

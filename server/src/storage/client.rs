use std::path::Path;
use std::time::Duration;

use anyhow::Context;
use aws_sdk_s3::Client;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::operation::get_object::GetObjectError;
use aws_sdk_s3::presigning::PresigningConfig;
use aws_sdk_s3::primitives::ByteStream;
use aws_sdk_s3::types::Object;
use chrono::{DateTime, Utc};
use tempfile::NamedTempFile;
use tokio::fs::File;
use tokio::io::BufWriter;
use url::Url;
use uuid::Uuid;

use super::object_key::{ObjectKey, STAGING_PREFIX};
use crate::config::StorageConfig;

const UPLOAD_URL_LIFETIME: Duration = Duration::from_mins(15);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);
const OPERATION_TIMEOUT: Duration = Duration::from_mins(2);
/// Each file operation of tokio is a round trip to a thread, so small ones dominate a transfer.
const FILE_BUFFER_BYTES: usize = 256 * 1024;

/// Contacts the store only when an object is read, written, listed or deleted.
#[derive(Clone)]
pub struct ObjectStorage {
    client: Client,
    /// Only presigns. A signature covers the host, so it must be the one that devices use.
    public_client: Client,
    bucket: String,
}

impl ObjectStorage {
    pub fn new(config: &StorageConfig) -> Self {
        Self {
            client: build_s3_client(config, &config.s3_endpoint),
            public_client: build_s3_client(config, config.public_endpoint()),
            bucket: config.s3_bucket.clone(),
        }
    }

    /// Returns a URL that accepts a PUT of exactly `byte_count` bytes with `content_type`.
    pub async fn presign_upload(
        &self,
        media_id: Uuid,
        content_type: &str,
        byte_count: i64,
    ) -> anyhow::Result<String> {
        let request = self
            .public_client
            .put_object()
            .bucket(&self.bucket)
            .key(ObjectKey::Staging(media_id).to_string())
            .content_type(content_type)
            .content_length(byte_count)
            .presigned(PresigningConfig::expires_in(UPLOAD_URL_LIFETIME)?)
            .await?;
        Ok(request.uri().to_owned())
    }

    /// Streams the object to a temporary file. Returns `None` if it does not exist.
    pub async fn download_object(&self, key: ObjectKey) -> anyhow::Result<Option<NamedTempFile>> {
        let request = self.client.get_object().bucket(&self.bucket);
        let result = request.key(key.to_string()).send().await;
        let object = match result.map_err(|error| error.into_service_error()) {
            Err(GetObjectError::NoSuchKey(_)) => return Ok(None),
            result => result.with_context(|| format!("failed to get object {key}"))?,
        };
        let file = NamedTempFile::new()?;
        let mut writer =
            BufWriter::with_capacity(FILE_BUFFER_BYTES, File::from_std(file.reopen()?));
        tokio::io::copy_buf(&mut object.body.into_async_read(), &mut writer)
            .await
            .with_context(|| format!("failed to download object {key}"))?;
        Ok(Some(file))
    }

    pub async fn upload_object(
        &self,
        key: ObjectKey,
        source_path: &Path,
        content_type: &str,
    ) -> anyhow::Result<()> {
        let body = ByteStream::read_from()
            .path(source_path)
            .buffer_size(FILE_BUFFER_BYTES);
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(key.to_string())
            .content_type(content_type)
            .body(body.build().await?)
            .send()
            .await
            .with_context(|| format!("failed to put object {key}"))?;
        Ok(())
    }

    /// Succeeds if the object does not exist.
    pub async fn delete_object(&self, key: ObjectKey) -> anyhow::Result<()> {
        self.client
            .delete_object()
            .bucket(&self.bucket)
            .key(key.to_string())
            .send()
            .await
            .with_context(|| format!("failed to delete object {key}"))?;
        Ok(())
    }

    pub async fn list_staged_media_ids(
        &self,
        uploaded_before: DateTime<Utc>,
    ) -> anyhow::Result<Vec<Uuid>> {
        let request = self.client.list_objects_v2().bucket(&self.bucket);
        let mut pages = request.prefix(STAGING_PREFIX).into_paginator().send();
        let mut media_ids = Vec::new();
        while let Some(page) = pages.try_next().await.context("failed to list objects")? {
            let old_objects = page.contents().iter().filter(|object| {
                object
                    .last_modified()
                    .is_some_and(|time| time.secs() < uploaded_before.timestamp())
            });
            media_ids.extend(old_objects.filter_map(parse_staged_media_id));
        }
        Ok(media_ids)
    }
}

fn parse_staged_media_id(object: &Object) -> Option<Uuid> {
    object.key()?.strip_prefix(STAGING_PREFIX)?.parse().ok()
}

/// The credentials are explicit, because the default chain contacts the instance metadata service.
pub fn build_s3_client(config: &StorageConfig, endpoint: &Url) -> Client {
    let credentials = Credentials::new(
        &config.s3_access_key_id,
        &config.s3_secret_access_key,
        None,
        None,
        "StorageConfig",
    );
    let timeouts = TimeoutConfig::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .operation_timeout(OPERATION_TIMEOUT);
    let builder = aws_sdk_s3::Config::builder()
        .endpoint_url(endpoint.origin().ascii_serialization())
        .region(Region::new(config.s3_region.clone()))
        .credentials_provider(credentials)
        .timeout_config(timeouts.build())
        // Some compatible stores support neither bucket subdomains nor trailing checksums.
        .force_path_style(true)
        .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
        .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
    Client::from_conf(builder.build())
}

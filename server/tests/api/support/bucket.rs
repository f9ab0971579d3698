//! A bucket for each test: on s3s-fs in this process, or on the store at `TEST_S3_ENDPOINT`.

use std::env;

use aws_sdk_s3::Client;
use axum::Router;
use axum::error_handling::HandleError;
use knurl_server::config::StorageConfig;
use knurl_server::storage::build_s3_client;
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;
use s3s_fs::FileSystem;
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;

use super::*;

const ACCESS_KEY_ID: &str = "knurl-test";
const SECRET_ACCESS_KEY: &str = "knurl-test-secret";

pub struct TestBucket {
    pub config: StorageConfig,
    pub client: Client,
    _data_directory: TempDir,
}

impl TestBucket {
    pub async fn create() -> Self {
        let data_directory = TempDir::new().unwrap();
        let s3_endpoint = match env::var("TEST_S3_ENDPOINT") {
            Ok(endpoint) => endpoint.parse().unwrap(),
            Err(_) => start_http_server(build_s3_router(&data_directory)).await,
        };
        let config = StorageConfig {
            s3_endpoint,
            s3_public_endpoint: None,
            s3_region: "us-east-1".to_owned(),
            s3_bucket: format!("knurl-{}", Uuid::new_v4()),
            s3_access_key_id: ACCESS_KEY_ID.to_owned(),
            s3_secret_access_key: SECRET_ACCESS_KEY.to_owned(),
        };
        let client = build_s3_client(&config, &config.s3_endpoint);
        let request = client.create_bucket().bucket(&config.s3_bucket);
        request.send().await.unwrap();
        Self {
            config,
            client,
            _data_directory: data_directory,
        }
    }

    pub async fn list_keys(&self) -> Vec<String> {
        let request = self.client.list_objects_v2().bucket(&self.config.s3_bucket);
        let objects = request.send().await.unwrap().contents.unwrap_or_default();
        objects
            .into_iter()
            .filter_map(|object| object.key)
            .collect()
    }

    /// Returns the settings of a store that answers every request with 503.
    pub async fn start_unavailable_store(&self) -> StorageConfig {
        let router = Router::new().fallback(StatusCode::SERVICE_UNAVAILABLE);
        StorageConfig {
            s3_endpoint: start_http_server(router).await,
            ..self.config.clone()
        }
    }
}

fn build_s3_router(data_directory: &TempDir) -> Router {
    let mut builder = S3ServiceBuilder::new(FileSystem::new(data_directory).unwrap());
    builder.set_auth(SimpleAuth::from_single(ACCESS_KEY_ID, SECRET_ACCESS_KEY));
    let service = HandleError::new(builder.build(), async |_| StatusCode::INTERNAL_SERVER_ERROR);
    Router::new().fallback_service(service)
}

async fn start_http_server(router: Router) -> Url {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(axum::serve(listener, router).into_future());
    url.parse().unwrap()
}

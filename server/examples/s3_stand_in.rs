//! An S3-compatible server on a local directory, for `npm run dev` and the end-to-end tests.

use std::net::SocketAddr;
use std::path::PathBuf;

use anyhow::anyhow;
use axum::Router;
use axum::error_handling::HandleError;
use axum::http::StatusCode;
use clap::Parser;
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;
use s3s_fs::FileSystem;
use tokio::net::TcpListener;
use tower_http::cors::CorsLayer;

#[derive(Parser)]
struct Config {
    #[arg(long)]
    listen_address: SocketAddr,
    #[arg(long)]
    data_directory: PathBuf,
    #[arg(long, env)]
    s3_bucket: String,
    #[arg(long, env)]
    s3_access_key_id: String,
    #[arg(long, env)]
    s3_secret_access_key: String,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    std::fs::create_dir_all(config.data_directory.join(config.s3_bucket))?;
    let file_system = FileSystem::new(config.data_directory)
        .map_err(|error| anyhow!("failed to open data_directory: {error:?}"))?;

    let mut builder = S3ServiceBuilder::new(file_system);
    builder.set_auth(SimpleAuth::from_single(
        config.s3_access_key_id,
        config.s3_secret_access_key,
    ));
    let service = HandleError::new(builder.build(), async |error| {
        (StatusCode::INTERNAL_SERVER_ERROR, format!("{error:?}"))
    });
    let router = Router::new()
        .route("/health", axum::routing::get(StatusCode::NO_CONTENT))
        .fallback_service(service)
        .layer(CorsLayer::permissive());

    let listener = TcpListener::bind(config.listen_address).await?;
    Ok(axum::serve(listener, router).await?)
}

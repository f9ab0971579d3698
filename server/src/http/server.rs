use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use super::router::build_router;
use super::state::AppState;
use crate::auth::id_token::IdTokenVerifier;
use crate::config::Config;
use crate::database::open_database;
use crate::events::hub::EventHub;
use crate::events::listener::start_event_listener;
use crate::jobs::{JobContext, create_worker_pool, run_workers};
use crate::mail::Mailer;
use crate::storage::{DownloadUrlSigner, ObjectStorage};

/// Serves the API and runs jobs until SIGINT or SIGTERM, then completes the work in progress.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let pool = open_database(&config.database).await?;
    let event_hub = EventHub::default();
    start_event_listener(&pool, event_hub.clone()).await?;
    let state = AppState {
        pool: pool.clone(),
        event_hub: event_hub.clone(),
        id_token_verifier: Arc::new(IdTokenVerifier::new(config.oidc)?),
        storage: ObjectStorage::new(&config.storage),
        url_signer: Arc::new(DownloadUrlSigner::new(config.storage)),
    };
    let job_context = JobContext {
        pool: create_worker_pool(&pool),
        storage: state.storage.clone(),
        mailer: Mailer::new(config.mail)?,
    };
    let shutdown_signal = listen_for_shutdown()?;
    let listener = TcpListener::bind(config.listen_address)
        .await
        .with_context(|| format!("failed to bind LISTEN_ADDRESS {}", config.listen_address))?;

    tracing::info!("listening on http://{}", listener.local_addr()?);
    let workers = run_workers(job_context, listen_for_shutdown()?);
    let service =
        build_router(state, &config.http).into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service).with_graceful_shutdown(async {
        shutdown_signal.await;
        tracing::info!("shutting down");
    });
    tokio::try_join!(workers, async { Ok(server.await?) })?;
    event_hub.close_sockets().await;
    pool.close().await;
    Ok(())
}

fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

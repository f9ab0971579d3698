use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;

use crate::auth::id_token::IdTokenVerifier;
use crate::events::hub::EventHub;
use crate::storage::{DownloadUrlSigner, ObjectStorage};

/// The dependencies of the handlers. Each handler extracts only the fields that it needs.
#[derive(Clone, FromRef)]
pub struct AppState {
    pub pool: PgPool,
    pub event_hub: EventHub,
    pub id_token_verifier: Arc<IdTokenVerifier>,
    pub storage: ObjectStorage,
    pub url_signer: Arc<DownloadUrlSigner>,
}

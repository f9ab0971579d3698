//! Presigns media URLs while a response is serialized, so that no handler can omit the step.

use std::sync::Arc;

use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;
use chrono::Utc;
use serde::{Deserialize, Serialize, Serializer, ser};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::storage::{DownloadUrlSigner, PreparedSigner};

tokio::task_local! {
    static URL_SIGNER: PreparedSigner;
}

// Read from the database as the id of ready media that the viewer may see. Serialization fails
// outside a request.
/// A presigned URL that is valid for at least 20 minutes. Cache its content by media id.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[schema(value_type = String)]
#[sqlx(transparent)]
pub struct MediaUrl(Uuid);

impl Serialize for MediaUrl {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let url = URL_SIGNER
            .try_with(|signer| signer.sign_url(self.0))
            .map_err(|_| ser::Error::custom("MediaUrl requires provide_url_signer"))?;
        serializer.serialize_str(&url)
    }
}

/// Middleware within which a [`MediaUrl`] can be serialized.
pub async fn provide_url_signer(
    State(signer): State<Arc<DownloadUrlSigner>>,
    request: Request,
    next: Next,
) -> Response {
    let signer = signer.prepare_signer(Utc::now());
    URL_SIGNER.scope(signer, next.run(request)).await
}

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A message from the server. It identifies what changed, and the client fetches the data.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum PushMessage {
    /// Sent after authentication, and again after messages were lost. Refetch all live data.
    Ready,
    /// The viewer's activity list or its counts changed.
    ActivityChanged,
    /// The viewer's records changed. A device whose pull cursor is below `cursor` should pull.
    RecordsChanged { cursor: i64 },
    /// A session, body entry or assigned workout of one of the viewer's clients changed.
    #[serde(rename_all = "camelCase")]
    ClientLogChanged { client_id: Uuid },
    /// A trainer link of the viewer started or ended.
    #[serde(rename_all = "camelCase")]
    TrainerLinkChanged { trainer_id: Uuid, client_id: Uuid },
}

/// The client's first message.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocketAuthentication {
    pub access_token: String,
}

/// What each socket of a user receives from the hub.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum UserEvent {
    Push(PushMessage),
    /// The socket's token may have been revoked.
    AccessChanged,
    /// Events of any kind may have been lost.
    DeliveryInterrupted,
}

/// The payload of a PostgreSQL notification.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct EventNotification {
    pub recipient_id: Uuid,
    pub event: UserEvent,
}

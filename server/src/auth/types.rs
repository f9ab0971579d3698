use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::accounts::types::Account;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    /// An ID token of the configured OpenID Connect issuer.
    pub id_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResponse {
    /// The bearer token for every other route. It is valid until revoked.
    pub access_token: String,
    pub account: Account,
}

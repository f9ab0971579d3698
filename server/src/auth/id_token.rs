//! Verification of OpenID Connect ID tokens.

use std::fmt::Display;

use jsonwebtoken::{AlgorithmFamily, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;

use super::issuer_keys::IssuerKeys;
use crate::config::OidcConfig;
use crate::error::{ApiError, ApiResult};
use crate::limits::DISPLAY_NAME_LENGTH;

const MAX_SUBJECT_BYTES: usize = 255;

pub struct IdTokenVerifier {
    config: OidcConfig,
    keys: IssuerKeys,
}

/// The user that a verified ID token names.
pub(crate) struct Identity {
    pub issuer: String,
    pub subject: String,
    /// A suggestion for profile setup. Empty if the token has no name.
    pub display_name: String,
    pub verified_email: Option<String>,
}

#[derive(Deserialize)]
struct Claims {
    iss: String,
    sub: String,
    /// A string or an array of strings.
    aud: Value,
    azp: Option<String>,
    name: Option<String>,
    email: Option<String>,
    /// A boolean, which some providers send as a string.
    #[serde(default)]
    email_verified: Value,
}

impl IdTokenVerifier {
    pub fn new(config: OidcConfig) -> reqwest::Result<Self> {
        let keys = IssuerKeys::new(config.oidc_issuer.clone())?;
        Ok(Self { config, keys })
    }

    pub(crate) async fn verify_token(&self, id_token: &str) -> ApiResult<Identity> {
        let key = self.select_key(id_token).await?;
        let mut validation = Validation::new_for_family(key.family());
        validation.set_required_spec_claims(&["exp", "iss", "aud", "sub"]);
        validation.set_issuer(&[&self.config.oidc_issuer]);
        validation.set_audience(&[&self.config.oidc_client_id]);
        validation.validate_nbf = true;

        let token = jsonwebtoken::decode(id_token, &key, &validation).map_err(reject_token)?;
        self.check_claims(&token.claims)?;
        Ok(token.claims.into())
    }

    async fn select_key(&self, id_token: &str) -> ApiResult<DecodingKey> {
        let header = jsonwebtoken::decode_header(id_token).map_err(reject_token)?;
        let jwk = self
            .keys
            .find_key(header.kid.as_deref())
            .await
            .map_err(ApiError::ServiceUnavailable)?
            .ok_or_else(|| reject_token("kid names no key of the issuer"))?;
        let key = DecodingKey::from_jwk(&jwk).map_err(reject_token)?;
        if key.family() == AlgorithmFamily::Hmac {
            return Err(reject_token("the signing key must be asymmetric"));
        }
        Ok(key)
    }

    /// The checks of OpenID Connect that jsonwebtoken does not make.
    fn check_claims(&self, claims: &Claims) -> ApiResult<()> {
        let client_id = &self.config.oidc_client_id;
        let mut audiences = claims.aud.as_array().into_iter().flatten();
        if audiences.any(|audience| audience != client_id) {
            return Err(reject_token("aud contains an untrusted audience"));
        }
        if claims.azp.as_ref().is_some_and(|azp| azp != client_id) {
            return Err(reject_token("azp must equal the client id"));
        }
        if !(1..=MAX_SUBJECT_BYTES).contains(&claims.sub.len()) || claims.sub.contains('\0') {
            return Err(reject_token("sub must have 1..=255 bytes and no U+0000"));
        }
        Ok(())
    }
}

impl From<Claims> for Identity {
    fn from(claims: Claims) -> Self {
        let is_email_verified = claims.email_verified == true || claims.email_verified == "true";
        let display_name = claims
            .name
            .unwrap_or_default()
            .trim()
            .chars()
            .filter(|character| !character.is_control())
            .take(*DISPLAY_NAME_LENGTH.end() as usize)
            .collect();
        Self {
            issuer: claims.iss,
            subject: claims.sub,
            display_name,
            verified_email: claims
                .email
                .filter(|email| is_email_verified && !email.contains('\0')),
        }
    }
}

fn reject_token(reason: impl Display) -> ApiError {
    ApiError::InvalidIdToken(reason.to_string())
}

//! Sign-in with an OpenID Connect ID token, and authentication by access token.

mod access_token;
pub mod connection;
pub mod id_token;
mod issuer_keys;
mod queries;
pub(crate) mod routes;
mod types;
pub(crate) mod viewer;

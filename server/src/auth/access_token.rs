use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};

/// The only form in which an access token is stored. A token has 256 random bits, so it needs no
/// salt or slow hash.
pub type TokenHash = [u8; 32];

pub fn generate_access_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_access_token(access_token: &str) -> TokenHash {
    Sha256::digest(access_token).into()
}

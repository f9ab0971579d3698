//! The private bucket that holds media. An upload goes to a staging key, and only the processing
//! job writes the key that is served.

mod client;
mod download_url;
mod object_key;

pub use client::{ObjectStorage, build_s3_client};
pub use download_url::{DownloadUrlSigner, PreparedSigner};
pub use object_key::ObjectKey;

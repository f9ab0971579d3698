use std::fmt::{self, Display};

use uuid::Uuid;

pub(super) const STAGING_PREFIX: &str = "uploads/";
const SERVED_PREFIX: &str = "media/";

/// The key of one of the two objects of a media id.
#[derive(Clone, Copy)]
pub enum ObjectKey {
    Staging(Uuid),
    Served(Uuid),
}

impl Display for ObjectKey {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self {
            Self::Staging(media_id) => write!(formatter, "{STAGING_PREFIX}{media_id}"),
            Self::Served(media_id) => write!(formatter, "{SERVED_PREFIX}{media_id}"),
        }
    }
}

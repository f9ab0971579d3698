//! The rule that decides between two concurrent edits of a record.

use super::types::SyncRecord;
use crate::posts::types::TimelineParts;

pub struct Resolution {
    pub winner: SyncRecord,
    pub loser: SyncRecord,
}

/// A deletion wins, then the later `updatedAt`, then the stored record. The winner takes the
/// stricter visibility of the two.
pub fn merge_edits(stored: &SyncRecord, incoming: &SyncRecord) -> Resolution {
    let get_rank = |record: &SyncRecord| (record.is_deleted(), record.updated_at());
    let (mut winner, loser) = if get_rank(incoming) > get_rank(stored) {
        (incoming.clone(), stored.clone())
    } else {
        (stored.clone(), incoming.clone())
    };
    if !winner.is_deleted() {
        restrict_visibility(&mut winner, &loser);
    }
    Resolution { winner, loser }
}

fn restrict_visibility(winner: &mut SyncRecord, loser: &SyncRecord) {
    match (winner, loser) {
        (SyncRecord::Workout(winner), SyncRecord::Workout(loser)) => {
            winner.visibility = winner.visibility.min(loser.visibility);
        }
        (SyncRecord::BodyEntry(winner), SyncRecord::BodyEntry(loser)) => {
            winner.shared &= loser.shared;
        }
        (SyncRecord::Post(winner), SyncRecord::Post(loser)) => {
            winner.visibility = winner.visibility.min(loser.visibility);
            if let (Some(first), Some(second)) = (winner.timeline_parts, loser.timeline_parts) {
                winner.timeline_parts = Some(TimelineParts {
                    photo: first.photo && second.photo,
                    weight: first.weight && second.weight,
                    note: first.note && second.note,
                });
            }
        }
        _ => {}
    }
}

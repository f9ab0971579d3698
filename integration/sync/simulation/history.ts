// What the simulated users did and saw. It holds no versions, so the checker that reads it does
// not depend on the mechanism under test.

interface Edit {
  recordId: string;
  deviceName: string;
  /** Identifies the content that the edit wrote. See `getLabel`. */
  label: string;
  /** The content that the user saw and chose to replace. */
  supersededLabels: string[];
  /** Whether the app reported success. An edit that is not acknowledged may still take effect. */
  isAcknowledged: boolean;
}

/** An acknowledged edit that narrowed a record's audience. No simulated user widens one. */
interface Restriction {
  recordId: string;
  deviceName: string;
  audienceRank: number;
}

export interface History {
  edits: Edit[];
  restrictions: Restriction[];
  /** The rejected edits and losing copies that a user chose to discard. */
  discardedLabels: string[];
  discardedConflictIds: string[];
}

//! Input limits and rate limits. Lengths count Unicode code points after trimming.

use std::ops::RangeInclusive;
use std::time::Duration;

pub const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;
pub const MUTATIONS_PER_PUSH: RangeInclusive<u32> = 0..=100;

pub const HANDLE_LENGTH: RangeInclusive<u32> = 3..=20;
pub const DISPLAY_NAME_LENGTH: RangeInclusive<u32> = 1..=50;
pub const GYM_LENGTH: RangeInclusive<u32> = 0..=80;
pub const EXERCISE_NAME_LENGTH: RangeInclusive<u32> = 1..=80;
pub const TITLE_LENGTH: RangeInclusive<u32> = 1..=60;
pub const DESCRIPTION_LENGTH: RangeInclusive<u32> = 0..=2000;
pub const NOTE_LENGTH: RangeInclusive<u32> = 0..=2000;
pub const CAPTION_LENGTH: RangeInclusive<u32> = 0..=500;
pub const COMMENT_LENGTH: RangeInclusive<u32> = 1..=500;
pub const SEARCH_TEXT_LENGTH: RangeInclusive<u32> = 0..=100;

pub const EXERCISES_PER_WORKOUT: RangeInclusive<u32> = 1..=40;
pub const EXERCISES_PER_SESSION: RangeInclusive<u32> = 1..=100;
pub const SETS_PER_EXERCISE: RangeInclusive<u32> = 1..=20;
pub const PERSONAL_BESTS_PER_SESSION: RangeInclusive<u32> = 0..=6000;
pub const MEDIA_PER_EXERCISE: RangeInclusive<u32> = 0..=4;

pub const TRAINER_BIO_LENGTH: RangeInclusive<u32> = 1..=500;
pub const FEEDBACK_LENGTH: RangeInclusive<u32> = 1..=500;
pub const OPEN_INVITES_PER_TRAINER: RangeInclusive<u32> = 0..=50;
pub const CLIENTS_PER_ASSIGNMENT: RangeInclusive<u32> = 1..=200;
pub const MAX_WRONG_INVITE_CODES_PER_HOUR: u32 = 10;

pub const WEIGHT_KG: RangeInclusive<u32> = 0..=1000;
pub const BODY_WEIGHT_KG: RangeInclusive<f64> = 0.0001..=1000.0;
pub const REPS: RangeInclusive<u32> = 1..=100;
pub const DURATION_SEC: RangeInclusive<u32> = 1..=86_400;
pub const DISTANCE_METERS: RangeInclusive<f64> = 0.0001..=1_000_000.0;
pub const REST_SEC: RangeInclusive<u32> = 0..=3600;
pub const RPE: RangeInclusive<u32> = 1..=10;
pub const RPE_STEP: f64 = 0.5;
pub const ISO_WEEKDAY: RangeInclusive<u32> = 1..=7;
pub const UTC_OFFSET_MINUTES: RangeInclusive<i32> = -1080..=1080;

/// A value of any progress metric. Distance has the largest range.
pub const METRIC_VALUE: RangeInclusive<u32> = 0..=1_000_000;
pub const METRIC_GAIN: RangeInclusive<i32> = -1_000_000..=1_000_000;

pub const IMAGE_BYTES: RangeInclusive<u32> = 1..=10 * 1024 * 1024;
pub const MAX_IMAGE_SIDE_PIXELS: u32 = 4096;
pub const VIDEO_BYTES: RangeInclusive<u32> = 1..=100 * 1024 * 1024;
pub const VIDEO_DURATION_SEC: RangeInclusive<u32> = 0..=60;

/// Permits `burst_size` requests at once, then one for each `refill_interval`.
pub struct RateLimit {
    pub burst_size: u32,
    pub refill_interval: Duration,
}

pub const SIGN_IN_RATE: RateLimit = RateLimit {
    burst_size: 30,
    refill_interval: Duration::from_secs(5),
};
pub const WRITE_RATE: RateLimit = RateLimit {
    burst_size: 120,
    refill_interval: Duration::from_millis(500),
};
pub const COMMENT_RATE: RateLimit = RateLimit {
    burst_size: 20,
    refill_interval: Duration::from_secs(10),
};
pub const REPORT_RATE: RateLimit = RateLimit {
    burst_size: 10,
    refill_interval: Duration::from_mins(3),
};
pub const UPLOAD_RATE: RateLimit = RateLimit {
    burst_size: 40,
    refill_interval: Duration::from_secs(30),
};

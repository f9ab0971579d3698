//! The timestamp type of the API.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, SecondsFormat, SubsecRound, Utc};
use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use utoipa::ToSchema;

pub const YEAR_RANGE: RangeInclusive<i32> = 1900..=9999;

/// RFC 3339 in UTC with exactly three fraction digits, so that string order is time order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, ToSchema)]
#[schema(value_type = String, format = DateTime, example = "2027-01-08T17:40:05.000Z")]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Utc::now().into()
    }

    pub fn to_date_time(self) -> DateTime<Utc> {
        self.0
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(date_time: DateTime<Utc>) -> Self {
        Self(date_time.trunc_subsecs(3))
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let date_time = DateTime::<Utc>::deserialize(deserializer)?;
        let year = date_time.year();
        if !YEAR_RANGE.contains(&year) {
            return Err(de::Error::custom(format!(
                "year must be in {YEAR_RANGE:?}, got {year}"
            )));
        }
        // chrono represents a leap second this way, and PostgreSQL rejects one with a fraction.
        if date_time.timestamp_subsec_millis() >= 1000 {
            return Err(de::Error::custom("second must be in 0..=59, got 60"));
        }
        Ok(date_time.into())
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn serializes_in_utc_with_three_fraction_digits() {
        let timestamp: Timestamp =
            serde_json::from_value(json!("2027-01-08T00:20:00+05:30")).unwrap();

        assert_eq!(json!(timestamp), json!("2027-01-07T18:50:00.000Z"));
    }

    #[test]
    fn rejects_five_digit_year() {
        let result = serde_json::from_value::<Timestamp>(json!("+10000-01-01T00:00:00Z"));

        assert_eq!(
            result.unwrap_err().to_string(),
            "year must be in 1900..=9999, got 10000"
        );
    }

    #[test]
    fn rejects_leap_second() {
        let result = serde_json::from_value::<Timestamp>(json!("2016-12-31T23:59:60.500Z"));

        assert_eq!(
            result.unwrap_err().to_string(),
            "second must be in 0..=59, got 60"
        );
    }
}

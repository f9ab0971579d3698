use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::error::BoxDynError;
use sqlx::postgres::{PgTypeInfo, PgValueRef};
use sqlx::types::Json;
use sqlx::{Decode, Postgres, Type, ValueRef};

/// Precedes the JSON text in the binary format of `jsonb`.
const JSONB_VERSION: char = '\u{1}';

/// The text of `posts.content`, which is served as stored. Decoding it as `Json<Box<RawValue>>`
/// would scan each card of a feed page twice.
#[derive(Debug, Serialize)]
#[serde(transparent)]
pub struct StoredContent(Box<RawValue>);

impl StoredContent {
    pub fn as_str(&self) -> &str {
        self.0.get()
    }
}

impl Type<Postgres> for StoredContent {
    fn type_info() -> PgTypeInfo {
        <Json<()> as Type<Postgres>>::type_info()
    }
}

impl Decode<'_, Postgres> for StoredContent {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        let type_info = value.type_info();
        if !Self::compatible(&type_info) {
            return Err(format!("StoredContent requires JSONB, got {type_info}").into());
        }
        let json = value
            .as_str()?
            .strip_prefix(JSONB_VERSION)
            .ok_or("StoredContent requires version 1 of the binary format of JSONB")?;
        // SAFETY: PostgreSQL prints a `jsonb` as one well-formed value, with no space around it.
        let raw_value = unsafe { RawValue::from_string_unchecked(json.to_owned()) };
        Ok(Self(raw_value))
    }
}

#[cfg(test)]
mod tests {
    use sqlx::{PgPool, Row};

    use super::*;

    async fn decode_column(pool: &PgPool, query: &'static str) -> sqlx::Result<StoredContent> {
        let row = sqlx::query(query).fetch_one(pool).await?;
        row.try_get_unchecked(0)
    }

    #[sqlx::test(migrations = false)]
    async fn serializes_as_the_stored_json(pool: PgPool) {
        let query = r#"select ' {"title":"Bänk \"A\"\n"} '::jsonb"#;

        let content = decode_column(&pool, query).await.unwrap();

        let json = serde_json::to_string(&content).unwrap();
        assert_eq!(json, r#"{"title": "Bänk \"A\"\n"}"#);
    }

    #[sqlx::test(migrations = false)]
    async fn rejects_text_column(pool: PgPool) {
        let result = decode_column(&pool, r"select e'\x01{'::text").await;

        let message = result.unwrap_err().to_string();
        assert!(message.ends_with("StoredContent requires JSONB, got TEXT"));
    }
}
